import { HttpError, type HttpClient } from '../services/http-client';

export type FetchFunction = (url: string, init: RequestInit) => Promise<Response>;

export function createFetchHttpClient(
  fetchUrl: FetchFunction,
  defaultHeaders: Record<string, string> = {},
): HttpClient {
  return {
    async sendRequest({ url, method = 'GET', headers, body, timeoutMs, signal }) {
      if (signal?.aborted) throw new HttpError('aborted');
      const abortController = new AbortController();
      const abortRequest = () => abortController.abort();
      const timer = setTimeout(abortRequest, timeoutMs);
      signal?.addEventListener('abort', abortRequest);
      try {
        const response = await fetchUrl(url, {
          method,
          headers: { ...defaultHeaders, ...headers },
          body,
          signal: abortController.signal,
        });
        const responseBody = new Uint8Array(await response.arrayBuffer());
        return { status: response.status, headers: response.headers, body: responseBody };
      } catch (cause) {
        // Expo's fetch does not reject with AbortError, so the signals identify the cause.
        if (signal?.aborted) throw new HttpError('aborted', { cause });
        throw new HttpError(abortController.signal.aborted ? 'timeout' : 'network', { cause });
      } finally {
        clearTimeout(timer);
        signal?.removeEventListener('abort', abortRequest);
      }
    },
  };
}
