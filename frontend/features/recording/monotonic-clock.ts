import type { Clock } from '../../services/clock';

export type MonotonicClock = ReturnType<typeof createMonotonicClock>;

/** The time base of a track. When the system clock moves back, track time continues from where it was. */
export function createMonotonicClock(clock: Clock, minimumTimeMs: number) {
  let offsetMs = 0;
  let latestMs = minimumTimeMs;

  function getNowMs(): number {
    const systemTimeMs = clock.getNowMs();
    offsetMs = Math.max(offsetMs, latestMs - systemTimeMs);
    latestMs = systemTimeMs + offsetMs;
    return latestMs;
  }

  /** A time from before the clock moved back would lie in the future, and block every later fix. */
  function convertSystemTime(systemTimeMs: number): number {
    const nowMs = getNowMs();
    return Math.min(systemTimeMs + offsetMs, nowMs);
  }

  return { getNowMs, convertSystemTime };
}
