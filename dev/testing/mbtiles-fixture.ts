import type { TileAddress } from '@tarnway/core/tiles/types';
import initSqlJs from 'sql.js';
import { createTestTileImage } from './test-tile-image';

/** Returns the bytes of an MBTiles file. `tiles` use the XYZ scheme, and default to a generated image. */
export async function buildMbtiles(
  tiles: Iterable<TileAddress & { bytes?: Uint8Array }>,
  metadata: Record<string, string> = {},
  finalSql = '',
): Promise<Uint8Array> {
  const database = new (await initSqlJs()).Database();
  database.run(`
    BEGIN;
    CREATE TABLE metadata (name TEXT, value TEXT);
    CREATE TABLE tiles (zoom_level INTEGER, tile_column INTEGER, tile_row INTEGER, tile_data BLOB);
    CREATE UNIQUE INDEX tile_index ON tiles (zoom_level, tile_column, tile_row);`);
  for (const entry of Object.entries(metadata)) database.run('INSERT INTO metadata VALUES (?, ?)', entry);
  for (const { z, x, y, bytes = createTestTileImage({ z, x, y }) } of tiles) {
    database.run('INSERT INTO tiles VALUES (?, ?, ?, ?)', [z, x, 2 ** z - 1 - y, bytes]);
  }
  database.run(`COMMIT; ${finalSql}`);
  const fileBytes = database.export();
  database.close();
  return fileBytes;
}
