import { convertHtmlToText } from '@tarnway/core/text/html-text';
import { z } from 'zod';
import { UploadError } from '../../services/activity-uploader';
import type { HttpResponse } from '../../services/http-client';

export const REQUEST_TIMEOUT_MS = 20_000;
const MAX_DETAIL_LENGTH = 300;

const faultSchema = z.object({ message: z.string().nullish(), error: z.string().nullish() });

/** Returns undefined for a body that is not JSON, such as the error page of a proxy. */
function parseJsonBody({ body }: HttpResponse): unknown {
  try {
    return JSON.parse(new TextDecoder().decode(body));
  } catch {
    return undefined;
  }
}

/** Strava's explanations can hold HTML. */
export function createRefusalError(explanation: string): UploadError {
  return new UploadError('refused', convertHtmlToText(explanation).slice(0, MAX_DETAIL_LENGTH));
}

export function readErrorText(response: HttpResponse): string | null {
  const fault = faultSchema.safeParse(parseJsonBody(response)).data;
  return fault?.error ?? fault?.message ?? null;
}

/** Returns the body of a successful response, and throws an `UploadError` for any other. */
export function parseResponse<Body>(response: HttpResponse, schema: z.ZodType<Body>): Body {
  const { status } = response;
  if (status === 429) throw new UploadError('rateLimited');
  if (status >= 400 && status < 500) throw createRefusalError(readErrorText(response) ?? `HTTP ${status}`);
  const result = schema.safeParse(parseJsonBody(response));
  if (status >= 300 || !result.success) throw new UploadError('siteFailure', `HTTP ${status}`);
  return result.data;
}
