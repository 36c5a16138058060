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

  function convertSystemTime(systemTimeMs: number): number {
    getNowMs();
    return systemTimeMs + offsetMs;
  }

  return { getNowMs, convertSystemTime };
}
