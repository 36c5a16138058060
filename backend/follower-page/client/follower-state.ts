import type { LatestResponse } from '@tarnway/core/api/live-share';

const STALE_AGE_MS = 120_000;

/** Covers the error of `clockOffsetMs` when an expiry is distinguished from a stop. */
const EXPIRY_TOLERANCE_MS = 10_000;

export type PollResult = { outcome: 'active'; latest: LatestResponse } | { outcome: 'ended' | 'unknown' | 'failed' };

export interface FollowerState {
  phase: 'loading' | 'active' | 'connectionLost' | 'expired' | 'stopped' | 'unknown';
  /** The last successful response. */
  latest: LatestResponse | null;
  /** The server's time minus the browser's. */
  clockOffsetMs: number;
}

export type FollowerStatus = Exclude<FollowerState['phase'], 'active'> | 'waiting' | 'live' | 'stale';

export const INITIAL_STATE: FollowerState = { phase: 'loading', latest: null, clockOffsetMs: 0 };

/** Returns how long ago the server's clock showed `time`. It is negative for a time in the future. */
export function computeAgeMs({ clockOffsetMs }: FollowerState, time: string, nowMs: number): number {
  return nowMs + clockOffsetMs - Date.parse(time);
}

/** The last position stays after an expiry, because the sharer may be overdue. A stop withdraws it. */
function endSession(state: FollowerState, nowMs: number): FollowerState {
  const hasExpired = state.latest && computeAgeMs(state, state.latest.expiresAt, nowMs) >= -EXPIRY_TOLERANCE_MS;
  return hasExpired ? { ...state, phase: 'expired' } : { ...state, phase: 'stopped', latest: null };
}

export function applyPollResult(state: FollowerState, result: PollResult, nowMs: number): FollowerState {
  switch (result.outcome) {
    case 'active':
      return { phase: 'active', latest: result.latest, clockOffsetMs: Date.parse(result.latest.serverTime) - nowMs };
    case 'ended':
      return endSession(state, nowMs);
    case 'unknown':
      return state.latest ? endSession(state, nowMs) : { ...state, phase: 'unknown' };
    case 'failed':
      return { ...state, phase: 'connectionLost' };
  }
}

export function isFinalState({ phase }: FollowerState): boolean {
  return phase === 'expired' || phase === 'stopped' || phase === 'unknown';
}

export function getStatus(state: FollowerState, nowMs: number): FollowerStatus {
  if (state.phase !== 'active') return state.phase;
  const position = state.latest?.position;
  if (!position) return 'waiting';
  return computeAgeMs(state, position.time, nowMs) >= STALE_AGE_MS ? 'stale' : 'live';
}
