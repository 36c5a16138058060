import { convertHtmlToText } from '@tarnway/core/text/html-text';
import * as v from 'valibot';
import { UploadError } from '../../services/activity-uploader';
import type { HttpResponse } from '../../services/http-client';

export const REQUEST_TIMEOUT_MS = 20_000;
const MAX_DETAIL_LENGTH = 300;

const faultSchema = v.object({ message: v.nullish(v.string()), error: v.nullish(v.string()) });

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
  const { success, output: fault } = v.safeParse(faultSchema, parseJsonBody(response));
  return success ? (fault.error ?? fault.message ?? null) : null;
}

/** Returns the body of a successful response, and throws an `UploadError` for any other. */
export function parseResponse<Body>(response: HttpResponse, schema: v.GenericSchema<Body>): Body {
  const { status } = response;
  if (status === 429) throw new UploadError('rateLimited');
  if (status >= 400 && status < 500) throw createRefusalError(readErrorText(response) ?? `HTTP ${status}`);
  const result = v.safeParse(schema, parseJsonBody(response));
  if (status >= 300 || !result.success) throw new UploadError('siteFailure', `HTTP ${status}`);
  return result.output;
}
