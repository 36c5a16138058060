import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import type { FeatureContext } from '../feature-context';
import { requestTile, type TileRequestFailure, type TileResponse } from '../map-sources/request-tile';

const RETRY_DELAYS_MS = [1000, 2000, 4000, 8000];
const MAX_RETRY_AFTER_MS = 5 * 60_000;
const PERMANENT_FAILURES: TileRequestFailure[] = ['refused', 'notAnImage'];

/** The header has a number of seconds or an HTTP date. Returns 0 if it is missing or invalid. */
function parseRetryAfterMs(header: string | null | undefined, nowMs: number): number {
  if (!header) return 0;
  const delayMs = /^\d+$/.test(header) ? Number(header) * 1000 : Date.parse(header) - nowMs;
  return delayMs > 0 ? delayMs : 0;
}

export type FetchTile = (url: string) => Promise<TileResponse>;

/** Returns a factory of retrying fetch functions. Requests through one function share its `Retry-After` delay. */
export function createTileFetcherFactory({ services: { clock, httpClient }, scheduler }: FeatureContext) {
  const delays = new Set<{ startMs: number; durationMs: number; finish(): void }>();

  scheduler.addTask(function finishRetryDelays(nowMs) {
    for (const delay of delays) if (hasDurationElapsed(delay.durationMs, delay.startMs, nowMs)) delay.finish();
  });

  /** Resolves early if `signal` aborts. */
  function waitForDelay(durationMs: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const delay = { startMs: clock.getNowMs(), durationMs, finish: finishDelay };
      function finishDelay() {
        delays.delete(delay);
        signal.removeEventListener('abort', finishDelay);
        resolve();
      }
      delays.add(delay);
      signal.addEventListener('abort', finishDelay);
    });
  }

  return function createTileFetcher(signal: AbortSignal): FetchTile {
    let serverDelay: Promise<unknown> = Promise.resolve();
    return async (url) => {
      for (let attemptIndex = 0; ; attemptIndex++) {
        await serverDelay;
        const response = await requestTile(httpClient, url, signal);
        if (response.type !== 'failure' || signal.aborted || PERMANENT_FAILURES.includes(response.failure))
          return response;
        const backoffMs = RETRY_DELAYS_MS[attemptIndex];
        const retryAfterMs = parseRetryAfterMs(response.retryAfter, clock.getNowMs());
        if (backoffMs === undefined || retryAfterMs > MAX_RETRY_AFTER_MS) return response;
        const delay = waitForDelay(Math.max(backoffMs, retryAfterMs), signal);
        if (retryAfterMs > 0) serverDelay = Promise.all([serverDelay, delay]);
        await delay;
      }
    };
  };
}
