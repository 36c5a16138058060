import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { expect, it, onTestFinished, vi } from 'vitest';
import { createTileServer } from './app';
import { renderTile } from './render-tile';

const TILE_URL = '/tiles/topplus-open/14/8570/5790';

async function createServerOptions() {
  const cacheDirectory = await mkdtemp(path.join(tmpdir(), 'tarnway-tiles-'));
  onTestFinished(() => rm(cacheDirectory, { recursive: true }));
  return { cacheDirectory, renderTile: vi.fn(async (request) => renderTile(request)) };
}

it('renders a tile once for concurrent requests', async () => {
  const options = await createServerOptions();
  const server = createTileServer(options);

  const responses = await Promise.all([server.inject(TILE_URL), server.inject(TILE_URL)]);

  expect(responses.map((response) => response.headers['content-type'])).toEqual(['image/jpeg', 'image/jpeg']);
  expect(options.renderTile).toHaveBeenCalledTimes(1);
});

it('serves a tile from the disk cache after a restart', async () => {
  const options = await createServerOptions();
  const firstResponse = await createTileServer(options).inject(TILE_URL);

  const secondResponse = await createTileServer(options).inject(TILE_URL);

  expect(secondResponse.rawPayload.equals(firstResponse.rawPayload)).toBe(true);
  expect(options.renderTile).toHaveBeenCalledTimes(1);
});

it.each([
  ['/tiles/unknown/1/0/0', 404],
  ['/tiles/topplus-open/1/2/0', 404],
  ['/tiles/topplus-open/23/0/0', 400],
  ['/tiles/topplus-open/1/-1/0', 400],
])('answers %s with status %d', async (url, expectedStatus) => {
  const response = await createTileServer(await createServerOptions()).inject(url);

  expect(response.statusCode).toBe(expectedStatus);
});
