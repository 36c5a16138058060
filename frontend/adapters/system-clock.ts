import type { Clock } from '../services/clock';

const TICK_INTERVAL_MS = 1000;
/** Android runs a timer only on a frame, so a timer after each small chunk would spend most of the time waiting. */
export const WORK_SLICE_MS = 40;

export function createSystemClock(): Clock {
  let sliceStartMs = -Infinity;
  return {
    getNowMs: () => Date.now(),
    subscribeToTicks(listener) {
      const timer = setInterval(() => void listener(), TICK_INTERVAL_MS);
      return () => clearInterval(timer);
    },
    async yieldToEventLoop() {
      if (performance.now() - sliceStartMs < WORK_SLICE_MS) return;
      await new Promise((resolve) => setTimeout(resolve, 0));
      sliceStartMs = performance.now();
    },
  };
}
