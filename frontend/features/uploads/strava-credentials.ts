import * as v from 'valibot';

/** Pasted values often carry surrounding whitespace. */
export const stravaCredentialsSchema = v.object({
  clientId: v.pipe(v.string(), v.trim(), v.regex(/^\d{1,20}$/)),
  clientSecret: v.pipe(v.string(), v.trim(), v.regex(/^[\w-]{20,200}$/)),
});
