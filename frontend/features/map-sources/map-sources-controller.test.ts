import { randomUUID } from 'node:crypto';
import { startPackTestApp } from '../../../dev/testing/pack-test-app';
import { startTestApp } from '../../../dev/testing/test-app';
import { createTestTileImage } from '../../../dev/testing/test-tile-image';
import { expect, it } from 'vitest';

const FIELDS = {
  name: 'Club map',
  urlTemplate: 'https://tiles.invalid/{z}/{x}/{y}.png',
  attribution: '',
  maxZoom: 16,
  tileSize: 256,
  averageTileByteCount: 20_000,
  samplePosition: { lat: 46.5, lon: 8.3 },
};

it('keeps a selected custom source after a restart', async () => {
  const app = await startTestApp();
  await app.runtime.mapSources.selectSource(await app.runtime.mapSources.addCustomSource(FIELDS));

  const { mapSources } = (await app.restartProcess()).runtime;

  expect(mapSources.getSelectedSource()).toMatchObject({ name: 'Club map', kind: 'custom', allowsPacks: true });
});

it('keeps a custom source on a view-only domain view-only', async () => {
  const { mapSources } = (await startTestApp()).runtime;

  const sourceId = await mapSources.addCustomSource({
    ...FIELDS,
    urlTemplate: 'https://b.tile.osm.org/{z}/{x}/{y}.png',
  });

  expect(mapSources.findSource(sourceId)!.allowsPacks).toBe(false);
});

it('falls back to the default source when the selected source is deleted', async () => {
  const { mapSources } = (await startTestApp()).runtime;
  const sourceId = await mapSources.addCustomSource(FIELDS);
  await mapSources.selectSource(sourceId);

  await mapSources.deleteCustomSource(sourceId);

  expect(mapSources.getSelectedSource().id).toBe('topplus-open');
});

it('restores a source only once', async () => {
  const { mapSources } = (await startTestApp()).runtime;
  const source = { ...FIELDS, id: randomUUID() };

  await mapSources.restoreCustomSources([source]);
  await mapSources.restoreCustomSources([source]);

  expect(mapSources.listCustomSources()).toEqual([source]);
});

it('restores no source whose id is not a UUID, because the id becomes a directory name', async () => {
  const { mapSources } = (await startTestApp()).runtime;

  await expect(mapSources.restoreCustomSources([{ ...FIELDS, id: '../SQLite' }])).rejects.toThrow('Invalid UUID');
});

it('reads tileSize from the preview tile', async () => {
  const { app, server } = await startPackTestApp();
  server.handleTile = (response, tile) => response.end(createTestTileImage(tile, 512));

  const preview = await app.runtime.mapSources.fetchPreview(`${server.url}/{z}/{x}/{y}`, FIELDS.samplePosition, 16);

  expect(preview.fields.tileSize).toBe(512);
});

it.each([
  [200, 'didn’t send a PNG, JPEG or WebP image'],
  [401, 'Check the key'],
  [404, 'no tile at the center of your map'],
])('names the cause when the preview is a page with status %i', async (status, expectedMessage) => {
  const { app, server } = await startPackTestApp();
  server.handleTile = (response) => response.writeHead(status).end('<html></html>');

  const preview = app.runtime.mapSources.fetchPreview(`${server.url}/{z}/{x}/{y}`, FIELDS.samplePosition, 16);

  await expect(preview).rejects.toThrow(expectedMessage);
});

it('shows a thumbnail offline once it has loaded', async () => {
  const { app } = await startPackTestApp();
  const { loadThumbnailUri, defaultSource } = app.runtime.mapSources;
  await loadThumbnailUri(defaultSource);

  app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });

  expect(await loadThumbnailUri(defaultSource)).toMatch(/^data:image\/png;base64,/);
});
