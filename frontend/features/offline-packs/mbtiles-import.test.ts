import { iterateTiles } from '@tarnway/core/tiles/tile-range';
import { createMemoryFile } from '../../../dev/stand-ins/fake-file-picker';
import { buildMbtiles } from '../../../dev/testing/mbtiles-fixture';
import { getOriginLayers, listTilePaths, ORIGIN_TILE, waitUntil } from '../../../dev/testing/pack-test-app';
import { scaleRunCount } from '../../../dev/testing/run-count';
import { startTestApp, type TestApp } from '../../../dev/testing/test-app';
import { createTestTileImage } from '../../../dev/testing/test-tile-image';
import fc from 'fast-check';
import { expect, it, vi } from 'vitest';
import { UserError } from '../errors/user-error';

const { z, x, y } = ORIGIN_TILE;
const TILES = [...iterateTiles([{ z, minX: x, maxX: x + 1, minY: y, maxY: y + 1 }])];
const GZIP_HEADER = Uint8Array.of(0x1f, 0x8b, 8, 0);

function importBytes({ runtime }: TestApp, content: Uint8Array | string) {
  return runtime.offlinePacks.mbtilesImport.importFile(createMemoryFile('Survey sheet.mbtiles', content));
}

function expectNoPack(app: TestApp) {
  expect(app.runtime.offlinePacks.store.getState().packs).toEqual([]);
  expect(listTilePaths(app)).toEqual([]);
}

it('draws an imported tile at its XYZ address after a restart', async () => {
  const app = await startTestApp();
  await importBytes(app, await buildMbtiles(TILES));

  const [packLayer] = getOriginLayers(await app.restartProcess());

  expect(await packLayer!.source.getTile(z, x, y)).toEqual(createTestTileImage(ORIGIN_TILE));
});

it('takes the name and the plain-text attribution from the metadata', async () => {
  const bytes = await buildMbtiles(TILES, { name: 'Sheet <12>', attribution: '<a href="/about">&copy; Survey</a>' });
  expect(await importBytes(await startTestApp(), bytes)).toMatchObject({ name: 'Sheet <12>', attribution: '© Survey' });
});

it('names a pack without metadata after its file', async () => {
  expect(await importBytes(await startTestApp(), await buildMbtiles(TILES))).toMatchObject({ name: 'Survey sheet' });
});

it('reads tileSize from the images', async () => {
  const bytes = await buildMbtiles([{ ...ORIGIN_TILE, bytes: createTestTileImage(ORIGIN_TILE, 512) }]);
  expect(await importBytes(await startTestApp(), bytes)).toMatchObject({ tileSize: 512 });
});

it.each([
  ['without an index', 'DROP INDEX tile_index'],
  [
    'whose tiles are a view that joins addresses and images',
    `CREATE TABLE images AS SELECT rowid AS tile_id, tile_data FROM tiles;
    CREATE TABLE map AS SELECT rowid AS tile_id, zoom_level, tile_column, tile_row FROM tiles;
    DROP TABLE tiles;
    CREATE VIEW tiles AS SELECT zoom_level, tile_column, tile_row, tile_data FROM map JOIN images USING (tile_id)`,
  ],
])('imports a file %s', async (_name, finalSql) => {
  const bytes = await buildMbtiles(TILES, {}, finalSql);
  expect(await importBytes(await startTestApp(), bytes)).toMatchObject({ storedTileCount: TILES.length });
});

/** Replaces a table with a view of it that never ends. */
function buildEndlessView(name) {
  return buildMbtiles(
    TILES,
    { name: 'Sheet' },
    `ALTER TABLE ${name} RENAME TO source;
    CREATE VIEW ${name} AS WITH counter(n) AS (SELECT 1 UNION ALL SELECT n + 1 FROM counter)
      SELECT source.* FROM counter, source WHERE n = 0`,
  );
}

it.each([
  ['an endless view of tiles', () => buildEndlessView('tiles'), 'is damaged'],
  ['an endless view of metadata', () => buildEndlessView('metadata'), 'is damaged'],
  ['another file type', async () => '<gpx/>', 'isn’t an MBTiles file'],
  ['format pbf', () => buildMbtiles(TILES, { format: 'pbf' }), 'vector tiles'],
  ['vector tiles without metadata', () => buildMbtiles([{ z, x, y, bytes: GZIP_HEADER }]), 'vector tiles'],
  ['no tiles', () => buildMbtiles([]), 'has no tiles'],
  ['a truncated file', async () => (await buildMbtiles(TILES)).subarray(0, 9000), 'is damaged'],
  ['a damaged last tile', () => buildMbtiles([...TILES, { z, x: x + 2, y, bytes: new Uint8Array(9) }]), 'is damaged'],
  ['a column outside its zoom', () => buildMbtiles([{ z: 2, x: 4, y: 0 }]), 'is damaged'],
  [
    'tiles of 100 pixels',
    () => buildMbtiles([{ z, x, y, bytes: createTestTileImage(ORIGIN_TILE, 100) }]),
    'must be squares',
  ],
  [
    '50,001 tiles',
    () => buildMbtiles(Array.from({ length: 50_001 }, (_, index) => ({ z: 16, x: index, y: 0, bytes: GZIP_HEADER }))),
    'more than 50,000 tiles',
  ],
])('refuses %s and keeps nothing', async (_name, buildContent, expectedMessage) => {
  const app = await startTestApp();

  await expect(importBytes(app, await buildContent())).rejects.toThrow(expectedMessage);
  expectNoPack(app);
});

it('refuses a file over 2 GB', async () => {
  const { mbtilesImport } = (await startTestApp()).runtime.offlinePacks;
  const file = { ...createMemoryFile('alps.mbtiles', ''), byteCount: 2_000_000_001 };

  await expect(mbtilesImport.importFile(file)).rejects.toThrow('larger than 2 GB');
});

it('keeps nothing after a cancellation', async () => {
  const app = await startTestApp();
  vi.spyOn(app.runtime.services.fileStorage, 'writeFile').mockImplementation((path, bytes) => {
    void app.runtime.offlinePacks.mbtilesImport.cancelImport();
    return app.fileStorage.writeFile(path, bytes);
  });

  expect(await importBytes(app, await buildMbtiles(TILES))).toBeNull();
  expectNoPack(app);
});

it('keeps nothing after process death during the import', async () => {
  const app = await startTestApp();
  vi.spyOn(app.runtime.services.fileStorage, 'writeFile')
    .mockImplementationOnce(app.fileStorage.writeFile)
    .mockReturnValue(new Promise(() => {}));
  void importBytes(app, await buildMbtiles(TILES));
  await waitUntil(() => listTilePaths(app).length === 1);

  const restartedApp = await app.restartProcess();

  await waitUntil(() => listTilePaths(restartedApp).length === 0);
  expectNoPack(restartedApp);
});

it('imports or clearly refuses a file with random damage', async () => {
  const app = await startTestApp();
  const bytes = await buildMbtiles(TILES, { name: 'Sheet', format: 'png' });
  const contentOffsets = [...bytes.keys()].filter((offset) => bytes[offset] !== 0);
  const property = fc.asyncProperty(fc.constantFrom(...contentOffsets), fc.nat(255), async (offset, byte) => {
    const outcome = await importBytes(app, bytes.slice().fill(byte, offset, offset + 4)).catch((error) => error);
    expect(outcome instanceof UserError || outcome.state === 'done').toBe(true);
  });
  await fc.assert(property, { seed: 9, numRuns: scaleRunCount(200) });
});
