/** Every time is on the server's clock. `serverTime` lets a client measure the offset of its own. */
import * as v from 'valibot';
import { parseTimeMs } from '../formats/parse-value';
import { createIntegerSchema, latLonSchema } from '../validation/schemas';

export const MAX_SESSION_DURATION_S = 24 * 3600;
export const DEFAULT_SESSION_DURATION_S = 4 * 3600;

const timeSchema = v.pipe(
  v.string(),
  v.regex(/^[\d-]{10}T[\d:.]+(Z|[+-]\d\d:\d\d)$/, 'expected an ISO 8601 time with a time zone'),
  // `Date.parse` alone reads February 30 as March 2.
  v.check((time) => parseTimeMs(time) !== null && Date.parse(time) >= 0, 'expected an existing time from 1970 on'),
);

export const createSessionRequestSchema = v.object({
  durationS: v.optional(createIntegerSchema(1, MAX_SESSION_DURATION_S)),
});
export type CreateSessionRequest = v.InferOutput<typeof createSessionRequestSchema>;

export const createSessionResponseSchema = v.object({
  id: v.string(),
  token: v.string(),
  link: v.string(),
  expiresAt: timeSchema,
  serverTime: timeSchema,
});

export const positionSchema = v.object({ ...latLonSchema.entries, time: timeSchema });
export type Position = v.InferOutput<typeof positionSchema>;

export const positionResponseSchema = v.object({ serverTime: timeSchema });

export const latestResponseSchema = v.object({
  /** Null until the first position arrives. */
  position: v.nullable(positionSchema),
  expiresAt: timeSchema,
  serverTime: timeSchema,
});
export type LatestResponse = v.InferOutput<typeof latestResponseSchema>;
