import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import pLimit from 'p-limit';
import { shallow } from 'zustand/vanilla/shallow';
import type { LocationRequest } from '../../services/location-provider';
import type { FeatureContext } from '../feature-context';

const RETRY_INTERVAL_MS = 5000;

/** Keeps the provider's one subscription equal to `getRequiredRequest()`, where null means off. */
export function createUpdateSwitch(
  { services, deviceStore, scheduler }: FeatureContext,
  getRequiredRequest: () => LocationRequest | null,
) {
  const { locationProvider, clock } = services;
  const enqueueTask = pLimit(1);
  // The system can restore the updates of an earlier process.
  let appliedRequest: LocationRequest | null | 'unknown' = 'unknown';
  let failedAtMs: number | null = null;

  async function applyRequiredRequest(): Promise<void> {
    const request = getRequiredRequest();
    if (shallow(request, appliedRequest)) return;
    // Android cannot start or change updates from the background. The return to the foreground syncs again.
    if (request && !deviceStore.getState().isForeground) return;
    appliedRequest = 'unknown';
    await (request ? locationProvider.startUpdates(request) : locationProvider.stopUpdates());
    appliedRequest = request;
  }

  /** Never rejects: a failure is retried. */
  function syncUpdates(): Promise<void> {
    failedAtMs = null;
    return enqueueTask(applyRequiredRequest).catch((error: unknown) => {
      console.error('changing the location request failed', error);
      failedAtMs = clock.getNowMs();
    });
  }

  /** Android ignores a request made while location is unavailable, and never retries it. */
  function restartUpdates(): Promise<void> {
    void enqueueTask(() => (appliedRequest = 'unknown'));
    return syncUpdates();
  }

  scheduler.addTask(async function retryLocationRequest(nowMs) {
    if (failedAtMs !== null && hasDurationElapsed(RETRY_INTERVAL_MS, failedAtMs, nowMs)) await syncUpdates();
  });

  return { syncUpdates, restartUpdates };
}
