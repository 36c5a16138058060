import type { RateLimitPluginOptions } from '@fastify/rate-limit';

export const MAX_BODY_BYTE_COUNT = 1024;
export const REQUEST_TIMEOUT_MS = 15_000;

export const RATE_LIMIT_OPTIONS: RateLimitPluginOptions = {
  global: false,
  timeWindow: '1 minute',
  cache: 50_000,
  addHeadersOnExceeding: { 'x-ratelimit-limit': false, 'x-ratelimit-remaining': false, 'x-ratelimit-reset': false },
};

/** Per client address and endpoint. They admit 500 sharers and 500 followers behind one hut's or carrier's address. */
export const RATE_LIMITS = {
  createSession: { max: 600, timeWindow: '1 hour' },
  updateSession: { max: 1200 },
  readSession: { max: 2400 },
  followerPage: { max: 600 },
  followerAsset: { max: 4800 },
  searchPlaces: { max: 600 },
  searchRoutes: { max: 300 },
  readRoute: { max: 120 },
} as const;
