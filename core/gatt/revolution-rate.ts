import type { RevolutionEvent } from './decoders';

const TICK_MODULUS = 2 ** 16;

/** A sensor repeats its last event between revolutions. After this long without a new one, it has stopped. */
const STOP_TIMEOUT_MS = 3000;

interface RevolutionCounter {
  countModulus: number;
  /** A higher rate is a counter reset or reverse motion. */
  maxRateHz: number;
}

export const CRANK_COUNTER: RevolutionCounter = { countModulus: 2 ** 16, maxRateHz: 250 / 60 };
export const WHEEL_COUNTER: RevolutionCounter = { countModulus: 2 ** 32, maxRateHz: 20 };

function subtractModulo(minuend: number, subtrahend: number, modulus: number): number {
  return (minuend - subtrahend + modulus) % modulus;
}

/** Returns a function that converts each event into revolutions per second, or null while the rate is unknown. */
export function createRevolutionRateTracker({ countModulus, maxRateHz }: RevolutionCounter) {
  let baseline: { event: RevolutionEvent; timeMs: number } | null = null;
  let rateHz: number | null = null;

  function computeRateHz(event: RevolutionEvent, nowMs: number): number | null {
    const tickPeriodMs = (1000 * TICK_MODULUS) / event.ticksPerSecond;
    if (!baseline || nowMs - baseline.timeMs > tickPeriodMs - STOP_TIMEOUT_MS) return null;
    const revolutionCount = subtractModulo(event.count, baseline.event.count, countModulus);
    const durationS = subtractModulo(event.ticks, baseline.event.ticks, TICK_MODULUS) / event.ticksPerSecond;
    return revolutionCount / durationS <= maxRateHz ? revolutionCount / durationS : null;
  }

  return function addEvent(event: RevolutionEvent, nowMs: number): number | null {
    if (baseline?.event.count === event.count) return nowMs - baseline.timeMs > STOP_TIMEOUT_MS ? 0 : rateHz;
    rateHz = computeRateHz(event, nowMs);
    baseline = { event, timeMs: nowMs };
    return rateHz;
  };
}
