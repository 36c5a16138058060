import {
  createSessionRequestSchema,
  createSessionResponseSchema,
  DEFAULT_SESSION_DURATION_S,
  latestResponseSchema,
  positionResponseSchema,
  positionSchema,
} from '@tarnway/core/api/live-share';
import type { FastifyInstance } from 'fastify';
import * as v from 'valibot';
import { ApiError } from '../http/errors';
import { RATE_LIMITS } from '../http/limits';
import type { SchemaTypeProvider } from '../http/validation';
import { generateSessionId, generateToken, hashToken, isSessionId, parseBearerToken } from '../live-share/credentials';
import type { LiveSessionRepository, SessionCredentials } from '../repositories/types';

interface LiveRouteOptions {
  liveSessions: LiveSessionRepository;
  getNowMs(): number;
  publicUrl?: string;
}

/** A stop sets the expiry this far back, so that a write in flight or an instance with a slow clock sees it too. */
const STOP_BACKDATE_MS = 3_600_000;

const UNAUTHORIZED_MESSAGE = 'the bearer token is missing, or is not valid for this id';
const ENDED_MESSAGE = 'the session has ended';

const paramsSchema = v.object({ id: v.string() });

function formatTime(timeMs: number): string {
  return new Date(timeMs).toISOString();
}

function parseCredentials(id: string, authorizationHeader: string | undefined): SessionCredentials {
  const token = parseBearerToken(authorizationHeader);
  if (!token || !isSessionId(id)) throw new ApiError(401, UNAUTHORIZED_MESSAGE);
  return { id, tokenHash: hashToken(token) };
}

export function registerLiveRoutes(app: FastifyInstance, { liveSessions, getNowMs, publicUrl }: LiveRouteOptions) {
  const api = app.withTypeProvider<SchemaTypeProvider>();

  api.post('/live', {
    config: { rateLimit: RATE_LIMITS.createSession },
    schema: { body: v.nullish(createSessionRequestSchema), response: { 201: createSessionResponseSchema } },
    async handler(request, reply) {
      const id = generateSessionId();
      const token = generateToken();
      const nowMs = getNowMs();
      const expiresAtMs = nowMs + (request.body?.durationS ?? DEFAULT_SESSION_DURATION_S) * 1000;
      await liveSessions.createSession({ id, tokenHash: hashToken(token) }, expiresAtMs);
      const link = `${publicUrl ?? `${request.protocol}://${request.host}`}/s/${id}`;
      void reply.code(201);
      return { id, token, link, expiresAt: formatTime(expiresAtMs), serverTime: formatTime(nowMs) };
    },
  });

  api.post('/live/:id/position', {
    config: { rateLimit: RATE_LIMITS.updateSession },
    schema: { params: paramsSchema, body: positionSchema, response: { 200: positionResponseSchema } },
    async handler({ params, headers, body }) {
      const nowMs = getNowMs();
      const position = { lat: body.lat, lon: body.lon, timeMs: Math.min(Date.parse(body.time), nowMs) };
      const state = await liveSessions.writePosition(
        parseCredentials(params.id, headers.authorization),
        position,
        nowMs,
      );
      if (state === 'unauthorized') throw new ApiError(401, UNAUTHORIZED_MESSAGE);
      if (state === 'ended') throw new ApiError(410, ENDED_MESSAGE);
      return { serverTime: formatTime(nowMs) };
    },
  });

  api.delete('/live/:id', {
    config: { rateLimit: RATE_LIMITS.updateSession },
    schema: { params: paramsSchema },
    async handler({ params, headers }, reply) {
      const credentials = parseCredentials(params.id, headers.authorization);
      const isAuthorized = await liveSessions.endSession(credentials, getNowMs() - STOP_BACKDATE_MS);
      if (!isAuthorized) throw new ApiError(401, UNAUTHORIZED_MESSAGE);
      return reply.code(204).send();
    },
  });

  api.get('/live/:id/latest', {
    config: { rateLimit: RATE_LIMITS.readSession },
    schema: { params: paramsSchema, response: { 200: latestResponseSchema } },
    async handler({ params }) {
      const session = isSessionId(params.id) ? await liveSessions.readSession(params.id) : null;
      if (!session) throw new ApiError(404, 'no session has this id');
      const { position, expiresAtMs } = session;
      const nowMs = getNowMs();
      if (expiresAtMs <= nowMs) throw new ApiError(410, ENDED_MESSAGE);
      return {
        position: position && { lat: position.lat, lon: position.lon, time: formatTime(position.timeMs) },
        expiresAt: formatTime(expiresAtMs),
        serverTime: formatTime(nowMs),
      };
    },
  });
}
