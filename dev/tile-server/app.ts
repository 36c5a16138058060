import { randomUUID } from 'node:crypto';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import cors from '@fastify/cors';
import { TILE_CATALOG } from '@tarnway/core/tiles/catalog';
import { detectTileFormat } from '@tarnway/core/tiles/tile-image';
import Fastify from 'fastify';
import type { TileRequest } from './tile-frame';
import { TILE_STYLES } from './tile-styles';

const MAX_ZOOM = 22;

const PARAMS_SCHEMA = {
  type: 'object',
  properties: {
    sourceId: { type: 'string' },
    z: { type: 'integer', minimum: 0, maximum: MAX_ZOOM },
    x: { type: 'integer', minimum: 0 },
    y: { type: 'integer', minimum: 0 },
  },
};

interface TileServerOptions {
  cacheDirectory: string;
  renderTile(request: TileRequest): Promise<Uint8Array>;
}

function isExistingTile({ sourceId, z, x, y }: TileRequest): boolean {
  return (TILE_STYLES.has(sourceId) || sourceId === TILE_CATALOG.elevation.id) && Math.max(x, y) < 2 ** z;
}

export function createTileServer({ cacheDirectory, renderTile }: TileServerOptions) {
  const pendingTiles = new Map<string, Promise<Uint8Array>>();

  async function renderToCache(request: TileRequest, filePath: string): Promise<Uint8Array> {
    const bytes = await renderTile(request);
    const temporaryPath = `${filePath}.${randomUUID()}`;
    await mkdir(path.dirname(filePath), { recursive: true });
    await writeFile(temporaryPath, bytes);
    await rename(temporaryPath, filePath);
    return bytes;
  }

  /** Concurrent requests for one tile share one rendering. */
  function loadTile({ sourceId, z, x, y }: TileRequest): Promise<Uint8Array> {
    const filePath = path.join(cacheDirectory, sourceId, `${z}-${x}-${y}.png`);
    const pendingTile =
      pendingTiles.get(filePath) ??
      readFile(filePath)
        .catch(() => renderToCache({ sourceId, z, x, y }, filePath))
        .finally(() => pendingTiles.delete(filePath));
    pendingTiles.set(filePath, pendingTile);
    return pendingTile;
  }

  const server = Fastify();
  void server.register(cors);
  server.get<{ Params: TileRequest }>(
    '/tiles/:sourceId/:z/:x/:y',
    { schema: { params: PARAMS_SCHEMA } },
    async ({ params }, reply) => {
      if (!isExistingTile(params)) return reply.callNotFound();
      const bytes = await loadTile(params);
      return reply.type(`image/${detectTileFormat(bytes)}`).send(bytes);
    },
  );
  return server;
}
