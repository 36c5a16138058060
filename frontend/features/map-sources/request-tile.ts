import type { PackFailure } from '@tarnway/core/tiles/pack';
import { detectTileFormat } from '@tarnway/core/tiles/tile-image';
import { HttpError, type HttpClient, type HttpResponse } from '../../services/http-client';

const TILE_TIMEOUT_MS = 15_000;

/** Tile servers use each of these for a tile outside their coverage. */
const ABSENT_TILE_STATUSES = [204, 400, 404];

export type TileRequestFailure = Extract<
  PackFailure,
  'timeout' | 'network' | 'serverError' | 'rateLimited' | 'refused' | 'notAnImage'
>;

export type TileResponse =
  | { type: 'image'; bytes: Uint8Array }
  | { type: 'absent' }
  | { type: 'failure'; failure: TileRequestFailure; retryAfter?: string | null };

function classifyResponse({ status, headers, body }: HttpResponse): TileResponse {
  if (status === 200) {
    return detectTileFormat(body) ? { type: 'image', bytes: body } : { type: 'failure', failure: 'notAnImage' };
  }
  if (ABSENT_TILE_STATUSES.includes(status)) return { type: 'absent' };
  if (status === 408) return { type: 'failure', failure: 'timeout' };
  if (status !== 429 && status < 500) return { type: 'failure', failure: 'refused' };
  const failure = status === 429 ? 'rateLimited' : 'serverError';
  return { type: 'failure', failure, retryAfter: headers.get('Retry-After') };
}

/** Sends one request, without retries. Never rejects. */
export async function requestTile(httpClient: HttpClient, url: string, signal?: AbortSignal): Promise<TileResponse> {
  try {
    return classifyResponse(await httpClient.sendRequest({ url, timeoutMs: TILE_TIMEOUT_MS, signal }));
  } catch (error) {
    return {
      type: 'failure',
      failure: error instanceof HttpError && error.reason === 'timeout' ? 'timeout' : 'network',
    };
  }
}
