import { z } from 'zod';

/** Pasted values often carry surrounding whitespace. */
export const stravaCredentialsSchema = z.object({
  clientId: z
    .string()
    .trim()
    .regex(/^\d{1,20}$/),
  clientSecret: z
    .string()
    .trim()
    .regex(/^[\w-]{20,200}$/),
});
