import { fromBase64 } from '@exodus/bytes/base64.js';
import { addProtocol, AJAXError } from 'maplibre-gl';
import type { TerrainTileKind } from '../services/terrain-view';
import { emitEvent } from './bridge';

const PROTOCOL = 'tarnway';

const pendingRequests = new Map<number, (base64: string | null) => void>();
let nextRequestId = 0;

export function getTileUrlTemplate(kind: TerrainTileKind): string {
  return `${PROTOCOL}://${kind}/{z}/{x}/{y}`;
}

export function resolveTile(requestId: number, base64: string | null): void {
  pendingRequests.get(requestId)?.(base64);
  pendingRequests.delete(requestId);
}

// The page has no network access: the app supplies every tile.
addProtocol(PROTOCOL, async ({ url }) => {
  const [kind, z, x, y] = url.split('/').slice(2);
  const requestId = nextRequestId++;
  const base64 = await new Promise<string | null>((resolve) => {
    pendingRequests.set(requestId, resolve);
    emitEvent({
      type: 'tileRequested',
      requestId,
      kind: kind as TerrainTileKind,
      tile: { z: Number(z), x: Number(x), y: Number(y) },
    });
  });
  // Status 404 makes maplibre-gl fall back to an ancestor tile.
  if (base64 === null) throw new AJAXError(404, 'Not Found', url, new Blob());
  return { data: fromBase64(base64).slice().buffer };
});
