import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import type { FeatureContext } from '../feature-context';

const OUTPUT_TIMEOUT_MS = 5000;

export function logOutputFailure(error: unknown): void {
  console.warn('alert output failed', error);
}

/** Returns a function that runs a native call, and resolves when the call succeeds, fails or times out. */
export function createOutputRunner({ services: { clock }, scheduler }: FeatureContext) {
  const runningCalls = new Set<{ startedAtMs: number; finishCall(): void }>();

  scheduler.addTask(function timeOutPendingOutputs(nowMs) {
    for (const { startedAtMs, finishCall } of runningCalls) {
      if (hasDurationElapsed(OUTPUT_TIMEOUT_MS, startedAtMs, nowMs)) finishCall();
    }
  });

  return function runOutput(callOutput: () => Promise<void>): Promise<void> {
    return new Promise((resolve) => {
      const call = { startedAtMs: clock.getNowMs(), finishCall };
      function finishCall(): void {
        runningCalls.delete(call);
        resolve();
      }
      runningCalls.add(call);
      void callOutput().catch(logOutputFailure).then(finishCall);
    });
  };
}
