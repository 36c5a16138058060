import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { afterAll, afterEach, beforeAll, beforeEach, expect, it } from 'vitest';
import { runScript } from '../../dev/testing/server-process';
import { createMigratedDatabase } from '../../dev/testing/test-database';
import { importCatalog } from './import-catalog';

const LINE = [
  [-8.75, -46.5],
  [-8.25, -46.5],
];
const DISTANT_LINE = [
  [-8.75, -46.9],
  [-8.25, -46.9],
];

let database, directory;

function formatGeoJson(lines, properties = { name: 'Ridge path' }) {
  return JSON.stringify({ type: 'Feature', properties, geometry: { type: 'MultiLineString', coordinates: lines } });
}

/** A 3 x 3 tile with three equal rows. */
function createSrtmTile(row) {
  return Buffer.from(Int16Array.from([...row, ...row, ...row]).buffer).swap16();
}

async function writeFiles(contentsByName) {
  for (const [name, content] of Object.entries(contentsByName)) await writeFile(path.join(directory, name), content);
}

async function importFiles(contentsByName) {
  await writeFiles(contentsByName);
  await importCatalog(database, { inputPaths: [directory], defaultType: 'hike', logProgress() {} });
  return database.runQuery({ text: 'SELECT * FROM routes ORDER BY name' });
}

beforeAll(async () => {
  database = await createMigratedDatabase();
});
afterAll(() => database?.dropDatabase());

beforeEach(async () => {
  directory = await mkdtemp(path.join(tmpdir(), 'tarnway-import-'));
  await database.runQuery({ text: 'DELETE FROM routes' });
});
afterEach(() => rm(directory, { recursive: true }));

it('takes the name and the activity from the file', async () => {
  const routes = await importFiles({ 'a.geojson': formatGeoJson([LINE], { name: `L'Étape "1"\0`, activity: 'bike' }) });
  expect(routes).toMatchObject([{ name: `L'Étape "1"`, type: 'bike', ascent_m: null }]);
});

it('creates no duplicate when a file is imported again, also under another name', async () => {
  await importFiles({ 'a.geojson': formatGeoJson([LINE]) });
  expect(await importFiles({ 'copy.geojson': formatGeoJson([LINE]) })).toHaveLength(1);
});

it('keeps different routes that share a name', async () => {
  expect(
    await importFiles({ 'a.geojson': formatGeoJson([LINE]), 'b.geojson': formatGeoJson([DISTANT_LINE]) }),
  ).toHaveLength(2);
});

it('splits a route at a gap', async () => {
  expect(await importFiles({ 'a.geojson': formatGeoJson([LINE, DISTANT_LINE]) })).toMatchObject([
    { name: 'Ridge path (part 1 of 2)', geometry: LINE },
    { name: 'Ridge path (part 2 of 2)', geometry: DISTANT_LINE },
  ]);
});

it('interpolates elevation from an SRTM tile', async () => {
  const routes = await importFiles({
    'a.geojson': formatGeoJson([LINE]),
    'S47W009.hgt': createSrtmTile([100, 200, 400]),
  });
  expect(routes).toMatchObject([
    {
      geometry: [
        [...LINE[0], 150],
        [...LINE[1], 300],
      ],
      ascent_m: 150,
    },
  ]);
});

it('gives no elevation beside an SRTM void', async () => {
  const [route] = await importFiles({
    'a.geojson': formatGeoJson([LINE]),
    'S47W009.hgt': createSrtmTile([100, 200, -32_768]),
  });
  expect(route.geometry).toEqual([[...LINE[0], 150], LINE[1]]);
});

it.each([
  ['S47W009.hgt', 'truncated', 'not a square grid'],
  ['elevation.hgt', createSrtmTile([1, 2, 3]), 'must start with its corner'],
  ['page.osm.pbf', '<html>Not found</html>', 'not a complete OpenStreetMap PBF file'],
  ['zeros.osm.pbf', Buffer.alloc(64), 'not a complete OpenStreetMap PBF file'],
])('refuses %s and names the cause', async (name, content, expectedMessage) => {
  await expect(importFiles({ [name]: content })).rejects.toThrow(expectedMessage);
});

it('prints progress, and a summary of what it skipped and why', async () => {
  const shortLine = [
    [9, 47],
    [9.001, 47],
  ];
  await writeFiles({
    'a.geojson': formatGeoJson([LINE]),
    'b.geojson': formatGeoJson([shortLine], { name: 'Stub' }),
    'c.txt': 'notes',
  });
  const { stdout, stderr } = await runScript(['backend/scripts/import-routes.ts', directory], {
    DATABASE_URL: database.url,
  });
  expect(stderr).toContain('File 3 of 3');
  expect(stdout.trim().split('\n')).toEqual([
    'Imported 1 routes and 0 places',
    'Skipped 1, a part shorter than 300 m: Stub',
    `Skipped 1, unreadable file (unknownFormat): ${path.join(directory, 'c.txt')}`,
  ]);
});
