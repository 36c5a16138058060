/** Serves generated map and elevation tiles for every source of the catalog. */
import { createHash } from 'node:crypto';
import { readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { Piscina } from 'piscina';
import { TILE_SERVER_PORT } from '../ports';
import { createTileServer } from './app';
import type { TileRequest } from './tile-frame';

const MAX_THREAD_COUNT = 4;

/** Names the cache directory, so that an edit to the terrain or the renderer never serves stale tiles. */
function hashRendererSource(): string {
  const hash = createHash('sha256');
  for (const directory of [import.meta.dirname, path.join(import.meta.dirname, '../terrain')]) {
    const fileNames = readdirSync(directory).filter((fileName) => !fileName.endsWith('.test.ts'));
    for (const fileName of fileNames) hash.update(readFileSync(path.join(directory, fileName)));
  }
  return hash.digest('hex').slice(0, 12);
}

const threadCount = Math.min(MAX_THREAD_COUNT, availableParallelism());
const workerPool = new Piscina<TileRequest, Uint8Array>({
  filename: new URL('render-worker.js', import.meta.url).href,
  minThreads: threadCount,
  maxThreads: threadCount,
});

await createTileServer({
  cacheDirectory: path.join(import.meta.dirname, '../../.cache/tiles', hashRendererSource()),
  renderTile: (request) => workerPool.run(request),
}).listen({ port: TILE_SERVER_PORT, host: '0.0.0.0' });
