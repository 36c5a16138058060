import type { Fix } from '@tarnway/core/track/types';

/** A fix time within this range of the system time is current. */
export const CLOCK_TOLERANCE_MS = 5000;
const MAX_JITTER_MS = 500;

/** The newest fix of a batch. `lagMs` is the system time of its arrival minus its own time. */
interface Arrival {
  fix: Fix;
  lagMs: number;
}

/** A clock offset keeps the lag constant. With a cached fix or a delayed batch, it changes. */
function isLagConstant(previous: Arrival, current: Arrival): boolean {
  const intervalMs = current.fix.timeMs - previous.fix.timeMs;
  return Math.abs(current.lagMs - previous.lagMs) < Math.min(MAX_JITTER_MS, intervalMs / 2);
}

/**
 * Returns a function that sorts a batch and converts its times to the system clock. A fix can have satellite time,
 * from which a phone without a network can differ by hours. No converted time is later than `nowMs`.
 */
export function createFixTimeConverter() {
  let offsetMs = 0;
  /** An arrival whose lag is either a delay or a new offset. The next one decides. */
  let lateArrival: Arrival | null = null;

  function isLate(lagMs: number): boolean {
    return lagMs > offsetMs + CLOCK_TOLERANCE_MS;
  }

  return function convertFixTimes(batch: readonly Fix[], nowMs: number): Fix[] {
    const fixes = [...batch].sort((first, second) => first.timeMs - second.timeMs);
    const fix = fixes.at(-1);
    if (!fix) return [];
    const lagMs = nowMs - fix.timeMs;
    if (lagMs < offsetMs) {
      // No delay explains a fix from the future.
      offsetMs = lagMs;
    } else if (isLate(lagMs) && Math.abs(lagMs) <= CLOCK_TOLERANCE_MS) {
      // The fixes have system time again.
      offsetMs = lagMs;
    } else if (lateArrival && isLagConstant(lateArrival, { fix, lagMs })) {
      offsetMs = lagMs;
      // That fix was classified as outdated, so it is repeated with its converted time.
      fixes.unshift(lateArrival.fix);
    }
    lateArrival = isLate(lagMs) ? { fix, lagMs } : null;
    return fixes.map((batchFix) => ({ ...batchFix, timeMs: batchFix.timeMs + offsetMs }));
  };
}
