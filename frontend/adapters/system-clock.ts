import type { Clock } from '../services/clock';

const TICK_INTERVAL_MS = 1000;

export function createSystemClock(): Clock {
  return {
    getNowMs: () => Date.now(),
    subscribeToTicks(listener) {
      const timer = setInterval(() => void listener(), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };
}
