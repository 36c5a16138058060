import {
  createSessionResponseSchema,
  positionResponseSchema,
  type CreateSessionRequest,
  type Position,
} from '@tarnway/core/api/live-share';
import type { Fix } from '@tarnway/core/track/types';
import * as v from 'valibot';
import { BackendError, createBackendClient } from '../backend-client/backend-client';
import type { FeatureContext } from '../feature-context';
import type { LiveSession } from './live-share-state';

const REQUEST_TIMEOUT_MS = 10_000;

export type LiveShareApi = ReturnType<typeof createLiveShareApi>;

export function isSessionEndedError(error: unknown): boolean {
  return error instanceof BackendError && (error.status === 401 || error.status === 410);
}

/** Converts between the phone's clock and the server's. Each method rejects with `BackendError`. */
export function createLiveShareApi(context: FeatureContext) {
  const { clock } = context.services;
  const { sendRequest } = createBackendClient(context, REQUEST_TIMEOUT_MS);

  function computeClockOffsetMs(serverTime: string): number {
    return Date.parse(serverTime) - clock.getNowMs();
  }

  return {
    async createSession(durationS: number): Promise<LiveSession> {
      const body: CreateSessionRequest = { durationS };
      const response = await sendRequest({ method: 'POST', path: '/live', body }, createSessionResponseSchema);
      const { id, token, link } = response;
      const clockOffsetMs = computeClockOffsetMs(response.serverTime);
      const expiresAtMs = Date.parse(response.expiresAt) - clockOffsetMs;
      const startedAtMs = clock.getNowMs();
      return { id, token, link, state: 'active', startedAtMs, expiresAtMs, lastSentAtMs: null, clockOffsetMs };
    },

    /** Resolves to the current clock offset. */
    async sendPosition({ id, token, clockOffsetMs }: LiveSession, { lat, lon, timeMs }: Fix): Promise<number> {
      const body: Position = { lat, lon, time: new Date(timeMs + clockOffsetMs).toISOString() };
      const path = `/live/${id}/position`;
      const { serverTime } = await sendRequest({ method: 'POST', path, token, body }, positionResponseSchema);
      return computeClockOffsetMs(serverTime);
    },

    async deleteSession({ id, token }: Pick<LiveSession, 'id' | 'token'>): Promise<void> {
      await sendRequest({ method: 'DELETE', path: `/live/${id}`, token }, v.undefined());
    },
  };
}
