import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import type { FeatureContext } from '../feature-context';
import { SEND_INTERVAL_MS } from './live-share-state';

/** Allows one attempt every 30 s while the phone is online, and one at once after a reconnect. */
export function createRequestThrottle({ deviceStore }: FeatureContext) {
  let lastAttemptAtMs = -Infinity;

  function resetThrottle(): void {
    lastAttemptAtMs = -Infinity;
  }

  /** Returns whether an attempt is due, and if so counts it. A clock that moves back causes no long wait. */
  function acquireAttempt(nowMs: number): boolean {
    if (!deviceStore.getState().isOnline || !hasDurationElapsed(SEND_INTERVAL_MS, lastAttemptAtMs, nowMs)) return false;
    lastAttemptAtMs = nowMs;
    return true;
  }

  deviceStore.subscribe(({ isOnline }) => {
    if (!isOnline) resetThrottle();
  });
  return { acquireAttempt, resetThrottle };
}
