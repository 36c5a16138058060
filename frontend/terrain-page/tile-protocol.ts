import { fromBase64 } from '@exodus/bytes/base64.js';
import { addProtocol, AJAXError, type Map as MapLibreMap } from 'maplibre-gl';
import type { TerrainTileKind } from '../services/terrain-view';
import { emitEvent } from './bridge';

const PROTOCOL = 'tarnway';
const BATCH_TIMEOUT_MS = 500;

/** By URL, which is also the request id, so that concurrent loads of one tile share one request. */
const pendingLoads = new Map<string, ((base64: string | null) => void)[]>();

const batch = new Map<string, string | null>();
let batchTimerId: number | undefined;

export function getTileUrlTemplate(kind: TerrainTileKind): string {
  return `${PROTOCOL}://${kind}/{z}/{x}/{y}`;
}

function deliverBatch(map: MapLibreMap): void {
  clearTimeout(batchTimerId);
  for (const [url, base64] of batch) {
    pendingLoads.get(url)?.forEach((resolve) => resolve(base64));
    pendingLoads.delete(url);
  }
  batch.clear();
  // maplibre-gl fires `idle` in a frame, but it draws none after a missing tile.
  map.triggerRepaint();
}

/** Each delivery redraws the terrain's textures, so a tile waits for the other requested tiles. */
export function resolveTile(map: MapLibreMap, url: string, base64: string | null): void {
  batch.set(url, base64);
  if (batch.size === pendingLoads.size) deliverBatch(map);
  else if (batch.size === 1) batchTimerId = window.setTimeout(() => deliverBatch(map), BATCH_TIMEOUT_MS);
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
