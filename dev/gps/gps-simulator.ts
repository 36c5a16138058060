import { computeDestination } from '@tarnway/core/geo/sphere';
import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import type { Fix } from '@tarnway/core/track/types';
import type { StandInContext } from '../stand-ins/stand-in-context';
import { createStandInStore } from '../stand-ins/stand-in-store';
import { getTerrainElevationM } from '../terrain/elevation';
import { TRAILHEAD } from '../terrain/sample-trails';
import { createFixNoise } from './fix-noise';
import { createLineWalker } from './line-walker';

const ACCURACY_M_BY_SIGNAL = { good: 4, weak: 80 };
const NOISE_SEED = 1;

interface GpsState {
  movement: 'still' | 'bearing' | 'line' | 'replay';
  position: LatLon;
  bearingDeg: number;
  speedMps: number;
  distanceAlongM: number;
  /** Moves each fix to the right of the direction of travel; to the left if negative. */
  offsetM: number;
  signal: 'good' | 'weak' | 'lost';
  hasNoise: boolean;
}

const DEFAULT_STATE: GpsState = {
  movement: 'still',
  position: TRAILHEAD,
  bearingDeg: 0,
  speedMps: 1.25,
  distanceAlongM: 0,
  offsetM: 0,
  signal: 'good',
  hasNoise: false,
};

/** A user with a receiver on the generated terrain. Everything but a replay continues after an app restart. */
export function createGpsSimulator({ stateStorage, clock }: StandInContext) {
  const store = createStandInStore(stateStorage, 'gps', DEFAULT_STATE);
  // Stored apart, because `store` is written every second.
  const lineStore = createStandInStore<{ line: readonly Coordinate[] }>(stateStorage, 'gps-line', { line: [] });
  const addNoise = createFixNoise(NOISE_SEED);
  let lineWalker = createLineWalker(lineStore.getState().line);
  /** The next fix is last. */
  let pendingReplayFixes: Fix[] = [];

  function moveOneSecond(): void {
    const { movement, position, bearingDeg, speedMps, distanceAlongM } = store.getState();
    if (movement === 'bearing') store.setState({ position: computeDestination(position, bearingDeg, speedMps) });
    if (movement !== 'line') return;
    if (distanceAlongM >= lineWalker.lengthM) store.setState({ movement: 'still' });
    else moveAlongLine(distanceAlongM + speedMps);
  }

  function moveAlongLine(distanceAlongM: number): void {
    const { position, bearingDeg } = lineWalker.locateDistance(distanceAlongM);
    store.setState({ position, bearingDeg, distanceAlongM });
  }

  function takeReplayFixes(nowMs: number): Fix[] {
    const firstDueIndex = pendingReplayFixes.findLastIndex((fix) => fix.timeMs > nowMs) + 1;
    const dueFixes = pendingReplayFixes.splice(firstDueIndex).reverse();
    const lastFix = dueFixes.at(-1);
    if (lastFix) store.setState({ position: { lat: lastFix.lat, lon: lastFix.lon } });
    if (pendingReplayFixes.length === 0) store.setState({ movement: 'still' });
    return dueFixes;
  }

  /** What the receiver reports at `nowMs`. */
  function measureFixes(nowMs: number): Fix[] {
    const { movement, position, bearingDeg, speedMps, offsetM, signal, hasNoise } = store.getState();
    const replayedFixes = movement === 'replay' ? takeReplayFixes(nowMs) : null;
    if (signal === 'lost') return [];
    if (replayedFixes) return replayedFixes;
    const { lat, lon } = offsetM === 0 ? position : computeDestination(position, bearingDeg + 90, offsetM);
    const fix: Fix = {
      lat,
      lon,
      timeMs: nowMs,
      ele: getTerrainElevationM({ lat, lon }),
      accuracyM: ACCURACY_M_BY_SIGNAL[signal],
      speedMps: movement === 'still' ? 0 : speedMps,
      courseDeg: movement === 'still' ? null : bearingDeg,
    };
    return [hasNoise ? addNoise(fix) : fix];
  }

  const controls = {
    store,
    /** Jumps to `startDistanceM` on `line`, walks it and stands still at its end. */
    walkLine(line: readonly Coordinate[], speedMps = store.getState().speedMps, startDistanceM = 0): void {
      lineStore.setState({ line });
      lineWalker = createLineWalker(line);
      moveAlongLine(startDistanceM);
      store.setState({ movement: 'line', speedMps });
    },
    walkBearing(bearingDeg: number, speedMps = store.getState().speedMps): void {
      store.setState({ movement: 'bearing', bearingDeg, speedMps });
    },
    standStill(): void {
      store.setState({ movement: 'still' });
    },
    /** Continues along the line if part of it is left, and otherwise straight ahead. */
    continueWalking(): void {
      store.setState(({ distanceAlongM }) => ({ movement: distanceAlongM < lineWalker.lengthM ? 'line' : 'bearing' }));
    },
    teleportTo({ lat, lon }: LatLon): void {
      store.setState({ movement: 'still', position: { lat, lon }, distanceAlongM: lineWalker.lengthM });
    },
    /** Reports `fixes` at their own pace, starting in 1 s. */
    replayFixes(fixes: readonly Fix[]): void {
      const shiftMs = clock.getNowMs() + 1000 - (fixes[0]?.timeMs ?? 0);
      pendingReplayFixes = fixes.map((fix) => ({ ...fix, timeMs: fix.timeMs + shiftMs })).reverse();
      store.setState({ movement: 'replay' });
    },
  };

  return { controls, moveOneSecond, measureFixes };
}
