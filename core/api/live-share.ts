/** Every time is on the server's clock. `serverTime` lets a client measure the offset of its own. */
import { z } from 'zod';
import { latLonSchema } from './common';

export const MAX_SESSION_DURATION_S = 24 * 3600;
export const DEFAULT_SESSION_DURATION_S = 4 * 3600;

const timeSchema = z.iso.datetime({ offset: true });

export const createSessionRequestSchema = z.object({
  durationS: z.int().min(1).max(MAX_SESSION_DURATION_S).optional(),
});
export type CreateSessionRequest = z.infer<typeof createSessionRequestSchema>;

export const createSessionResponseSchema = z.object({
  id: z.string(),
  token: z.string(),
  link: z.string(),
  expiresAt: timeSchema,
  serverTime: timeSchema,
});

export const positionSchema = latLonSchema.extend({
  time: timeSchema.refine((time) => Date.parse(time) >= 0, 'expected a time from 1970 on'),
});
export type Position = z.infer<typeof positionSchema>;

export const positionResponseSchema = z.object({ serverTime: timeSchema });

export const latestResponseSchema = z.object({
  /** Null until the first position arrives. */
  position: positionSchema.nullable(),
  expiresAt: timeSchema,
  serverTime: timeSchema,
});
export type LatestResponse = z.infer<typeof latestResponseSchema>;
