import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import * as v from 'valibot';
import { HttpError, type HttpRequest } from '../../services/http-client';
import type { FeatureContext } from '../feature-context';

interface BackendRequest extends Pick<HttpRequest, 'method' | 'signal'> {
  path: string;
  token?: string;
  body?: object;
}

export class BackendError extends Error {
  /** Null if no valid response arrived. */
  readonly status: number | null;

  constructor(status: number | null, options?: ErrorOptions) {
    super(`backend request failed with status ${status}`, options);
    this.status = status;
  }
}

/** A Wi-Fi login page can answer with status 200, so only a body that matches `schema` counts as success. */
function parseBody<Schema extends v.GenericSchema>(body: Uint8Array, schema: Schema): v.InferOutput<Schema> {
  try {
    return v.parse(schema, body.length > 0 ? JSON.parse(new TextDecoder().decode(body)) : undefined);
  } catch (cause) {
    throw new BackendError(null, { cause });
  }
}

export function createBackendClient({ services, scheduler }: FeatureContext, timeoutMs: number) {
  const { configuration, httpClient, clock } = services;
  const startTimesMs = new Map<AbortController, number>();

  // The timer of `httpClient` is frozen while the screen is off.
  scheduler.addTask(function abortOverdueRequests(nowMs) {
    for (const [abortController, startTimeMs] of startTimesMs) {
      if (hasDurationElapsed(timeoutMs, startTimeMs, nowMs)) abortController.abort();
    }
  });

  /** Rejects with `BackendError` unless the response is a success that matches `responseSchema`. */
  async function sendRequest<Schema extends v.GenericSchema>(request: BackendRequest, responseSchema: Schema) {
    const { method, path, token, body, signal } = request;
    if (configuration.backendUrl === null) throw new BackendError(null);
    const abortController = new AbortController();
    signal?.addEventListener('abort', () => abortController.abort());
    startTimesMs.set(abortController, clock.getNowMs());
    try {
      const response = await httpClient.sendRequest({
        url: configuration.backendUrl + path,
        method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        timeoutMs,
        signal: abortController.signal,
      });
      if (response.status >= 300) throw new BackendError(response.status);
      return parseBody(response.body, responseSchema);
    } catch (cause) {
      throw cause instanceof HttpError ? new BackendError(null, { cause }) : cause;
    } finally {
      startTimesMs.delete(abortController);
    }
  }

  return { sendRequest };
}
