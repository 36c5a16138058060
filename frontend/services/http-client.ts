export interface HttpRequest {
  url: string;
  method?: 'GET' | 'POST' | 'DELETE';
  headers?: Record<string, string>;
  body?: string | Uint8Array<ArrayBuffer>;
  /** Covers the response body too. It uses a JS timer, so background callers also abort through `signal`. */
  timeoutMs: number;
  signal?: AbortSignal;
}

export interface HttpResponse {
  status: number;
  headers: { get(name: string): string | null };
  body: Uint8Array;
}

export interface HttpClient {
  /** Resolves for every HTTP status. Rejects with `HttpError` if no complete response arrives. */
  sendRequest(request: HttpRequest): Promise<HttpResponse>;
}

export class HttpError extends Error {
  readonly reason: 'timeout' | 'aborted' | 'network';

  constructor(reason: HttpError['reason'], options?: ErrorOptions) {
    super(`HTTP request failed, reason: ${reason}`, options);
    this.reason = reason;
  }
}
