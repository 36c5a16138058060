import type { Fix } from '@tarnway/core/track/types';
import pLimit from 'p-limit';
import type { Clock } from '../../services/clock';
import { CLOCK_TOLERANCE_MS, createFixTimeConverter } from './fix-time';

/**
 * Returns a function that passes fixes to `handleFix` one at a time and in order, without repeats or late arrivals,
 * and with times on the system clock.
 */
export function createFixQueue(clock: Clock, handleFix: (fix: Fix) => Promise<void>) {
  const enqueueTask = pLimit(1);
  const convertFixTimes = createFixTimeConverter();
  let lastTimeMs = -Infinity;

  function isNewFix({ timeMs }: Fix): boolean {
    if (timeMs > lastTimeMs) return true;
    // After the system clock moves back, current fixes are older than the last one.
    const nowMs = clock.getNowMs();
    return lastTimeMs > nowMs && Math.abs(nowMs - timeMs) <= CLOCK_TOLERANCE_MS;
  }

  return function enqueueFixes(batch: readonly Fix[]): Promise<void> {
    const fixes = convertFixTimes(batch, clock.getNowMs());
    return enqueueTask(async () => {
      for (const fix of fixes) {
        if (!isNewFix(fix)) continue;
        lastTimeMs = fix.timeMs;
        await handleFix(fix);
      }
    });
  };
}
