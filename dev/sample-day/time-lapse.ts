import { computeDestination } from '@tarnway/core/geo/sphere';
import type { StandIns } from '../stand-ins/stand-ins';
import { getTerrainElevationM } from '../terrain/elevation';
import { DAY_TRAIL } from './day-trail';
import { computeTrailSpeedMps } from './trail-activity';
import type { PlaybackContext } from './types';
import { waitMs } from './wait';

const FIX_INTERVAL_S = 15;
const MAX_FIX_COUNT = 1000;
const GRADIENT_DISTANCE_M = 20;
const MIN_FRAME_DURATION_MS = 180;

/** Walks for one fix interval at the speed that the terrain allows. Only its last second is simulated. */
async function advanceOneFix({ clock, locationProvider: { store } }: StandIns): Promise<void> {
  const { position, bearingDeg, distanceAlongM } = store.getState();
  const positionAhead = computeDestination(position, bearingDeg, GRADIENT_DISTANCE_M);
  const gradient = (getTerrainElevationM(positionAhead) - getTerrainElevationM(position)) / GRADIENT_DISTANCE_M;
  const speedMps = computeTrailSpeedMps(DAY_TRAIL.type, gradient);
  const skippedS = FIX_INTERVAL_S - 1;
  store.setState({ speedMps, distanceAlongM: distanceAlongM + skippedS * speedMps });
  clock.store.setState({ nowMs: clock.getNowMs() + skippedS * 1000 });
  await clock.advanceSeconds(1);
}

/** Walks the GPS simulator's line in time lapse. With the screen off, it runs as fast as the app stores fixes. */
export async function walkUntil({ standIns, signal }: PlaybackContext, isDone: () => boolean): Promise<void> {
  for (let fixCount = 0; !isDone(); fixCount++) {
    signal.throwIfAborted();
    if (fixCount === MAX_FIX_COUNT) throw new Error(`isDone was still false at fixCount ${fixCount}`);
    const { isForeground } = standIns.appLifecycle.store.getState();
    await Promise.all([advanceOneFix(standIns), isForeground && waitMs(MIN_FRAME_DURATION_MS)]);
  }
}
