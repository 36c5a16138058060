import type { Fix } from '@tarnway/core/track/types';
import pLimit from 'p-limit';
import type { Clock } from '../../services/clock';

/** A fix time within this range of the system time is current. */
const CLOCK_TOLERANCE_MS = 5000;

/** Returns a function that passes fixes to `handleFix` one at a time and in order, without repeats or late arrivals. */
export function createFixQueue(clock: Clock, handleFix: (fix: Fix) => Promise<void>) {
  const enqueueTask = pLimit(1);
  let lastTimeMs = -Infinity;

  function isNewFix({ timeMs }: Fix): boolean {
    if (timeMs > lastTimeMs) return true;
    // After the system clock moves back, current fixes are older than the last one.
    const nowMs = clock.getNowMs();
    return lastTimeMs > nowMs + CLOCK_TOLERANCE_MS && Math.abs(nowMs - timeMs) <= CLOCK_TOLERANCE_MS;
  }

  return function enqueueFixes(fixes: readonly Fix[]): Promise<void> {
    return enqueueTask(async () => {
      for (const fix of [...fixes].sort((first, second) => first.timeMs - second.timeMs)) {
        if (!isNewFix(fix)) continue;
        lastTimeMs = fix.timeMs;
        await handleFix(fix);
      }
    });
  };
}
