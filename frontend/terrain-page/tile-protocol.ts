import { fromBase64 } from '@exodus/bytes/base64.js';
import { addProtocol, AJAXError } from 'maplibre-gl';
import type { TerrainTileKind } from '../services/terrain-view';
import { emitEvent } from './bridge';

const PROTOCOL = 'tarnway';

/** By URL, which is also the request id, so that concurrent loads of one tile share one request. */
const pendingLoads = new Map<string, ((base64: string | null) => void)[]>();

export function getTileUrlTemplate(kind: TerrainTileKind): string {
  return `${PROTOCOL}://${kind}/{z}/{x}/{y}`;
}

export function resolveTile(url: string, base64: string | null): void {
  pendingLoads.get(url)?.forEach((resolve) => resolve(base64));
  pendingLoads.delete(url);
}

function requestTile(url: string): Promise<string | null> {
  const [kind, z, x, y] = url.split('/').slice(2);
  const tile = { z: Number(z), x: Number(x), y: Number(y) };
  if (!pendingLoads.has(url)) emitEvent({ type: 'tileRequested', requestId: url, kind: kind as TerrainTileKind, tile });
  return new Promise((resolve) => pendingLoads.set(url, [...(pendingLoads.get(url) ?? []), resolve]));
}

// The page has no network access: the app supplies every tile.
addProtocol(PROTOCOL, async ({ url }) => {
  const base64 = await requestTile(url);
  // Status 404 makes maplibre-gl fall back to an ancestor tile.
  if (base64 === null) throw new AJAXError(404, 'Not Found', url, new Blob());
  return { data: fromBase64(base64).slice().buffer };
});
