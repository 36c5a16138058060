import type { PlaybackContext } from './types';
import { waitMs } from './wait';

const MIN_FRAME_DURATION_MS = 33;
const MAX_DURATION_S = 6 * 3600;

/** Walks until `isDone`, with one fix per `frameDurationS` of simulated time. */
export async function runTimeLapse(
  { standIns: { clock, locationProvider }, signal }: PlaybackContext,
  frameDurationS: number,
  isDone: (elapsedS: number) => boolean,
): Promise<void> {
  const skippedS = frameDurationS - 1;
  for (let elapsedS = 0; !isDone(elapsedS); elapsedS += frameDurationS) {
    signal.throwIfAborted();
    if (elapsedS > MAX_DURATION_S) throw new Error(`isDone was still false after elapsedS ${elapsedS}`);
    clock.store.setState(({ nowMs }) => ({ nowMs: nowMs + skippedS * 1000 }));
    locationProvider.store.setState((gps) => ({ distanceAlongM: gps.distanceAlongM + skippedS * gps.speedMps }));
    await Promise.all([clock.advanceSeconds(1), waitMs(MIN_FRAME_DURATION_MS)]);
  }
}
