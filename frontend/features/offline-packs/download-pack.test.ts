import {
  downloadTestPack,
  getPack,
  listTilePaths,
  ORIGIN_TILE,
  queueTestPack,
  startPackTestApp,
  waitForPackResult,
  waitUntil,
} from '../../../dev/testing/pack-test-app';
import { sendTile } from '../../../dev/testing/scripted-tile-server';
import { createTestTileImage } from '../../../dev/testing/test-tile-image';
import { TEST_START_TIME_MS } from '../../../dev/testing/test-time';
import { describe, expect, it, vi } from 'vitest';
import { DOWNLOAD_CONCURRENCY } from './download-pack';

const BLOCKED_IMAGE = createTestTileImage({ z: 0, x: 0, y: 0 });

it('stores every tile once and counts its bytes', async () => {
  const { app, server } = await startPackTestApp();

  const pack = await downloadTestPack(app);

  const sizes = await Promise.all(listTilePaths(app).map((path) => app.fileStorage.getByteCount(path as never)));
  expect(pack).toMatchObject({ state: 'done', storedTileCount: 100, bytes: sizes.reduce((sum, size) => sum! + size!) });
  expect(server.requestedPaths).toHaveLength(100);
});

describe('a faulty server', () => {
  it('times out when the server hangs after 30 of 100 tiles, and a resume requests 70', async () => {
    const { app, server } = await startPackTestApp();
    const { httpClient } = app.runtime.services;
    const { sendRequest } = httpClient;
    let requestCount = 0;
    const respondingPaths = new Set<string>();
    const shortTimeout = vi.spyOn(httpClient, 'sendRequest').mockImplementation((request) => {
      if (++requestCount > 30) return sendRequest({ ...request, timeoutMs: 50 });
      respondingPaths.add(new URL(request.url).pathname);
      return sendRequest(request);
    });
    server.handleTile = (response, tile) => respondingPaths.has(response.req.url!) && sendTile(response, tile);

    const pack = await downloadTestPack(app);
    expect(pack).toMatchObject({ state: 'failed', failure: 'timeout', storedTileCount: 30 });

    shortTimeout.mockClear().mockImplementation(sendRequest);
    server.handleTile = sendTile;
    await app.runtime.offlinePacks.resumePack(pack.id);
    expect(await waitForPackResult(app, pack.id)).toMatchObject({ state: 'done', failure: null });
    expect(shortTimeout).toHaveBeenCalledTimes(70);
  });

  it.each([
    ['HTML with status 200', '<html>Sign in</html>'],
    ['a truncated image', BLOCKED_IMAGE.subarray(0, 200)],
  ])('does not store %s', async (_name, body) => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response) => response.end(body);

    expect(await downloadTestPack(app)).toMatchObject({ state: 'failed', failure: 'notAnImage' });
    expect(listTilePaths(app)).toEqual([]);
  });

  it('fails and keeps no copy when a zoom level has the same image for every tile', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile) => (tile.z === 14 ? response.end(BLOCKED_IMAGE) : sendTile(response, tile));

    const pack = await downloadTestPack(app, { sideTileCount: 4, minZoom: 13 });

    expect(pack).toMatchObject({ state: 'failed', failure: 'identicalTiles', storedTileCount: 4 });
    expect(listTilePaths(app)).toHaveLength(4);
  });

  it('stops early when every request is refused', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response) => response.writeHead(403).end();

    expect(await downloadTestPack(app)).toMatchObject({ state: 'failed', failure: 'refused' });
    expect(server.requestedPaths.length).toBeLessThan(2 * DOWNLOAD_CONCURRENCY);
  });

  it('completes after transient errors', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile, index) => (index % 20 === 0 ? response.destroy() : sendTile(response, tile));

    expect(await downloadTestPack(app)).toMatchObject({ state: 'done', storedTileCount: 100 });
  });

  it.each([
    [500, 'serverError'],
    [404, 'missingTiles'],
  ])('stores the rest but is not done when one inner tile always has status %i', async (status, failure) => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile) =>
      tile.x === ORIGIN_TILE.x + 2 && tile.y === ORIGIN_TILE.y + 2
        ? response.writeHead(status).end()
        : sendTile(response, tile);

    expect(await downloadTestPack(app)).toMatchObject({ state: 'failed', failure, storedTileCount: 99 });
  });
});

describe('tiles outside the coverage', () => {
  it('do not fail the pack', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile) =>
      tile.x < ORIGIN_TILE.x + 4 ? response.writeHead(404).end() : sendTile(response, tile);

    expect(await downloadTestPack(app)).toMatchObject({ state: 'done', storedTileCount: 60, absentTileCount: 40 });
  });

  it('fail a pack that has no other tiles', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response) => response.writeHead(404).end();

    expect(await downloadTestPack(app)).toMatchObject({ state: 'failed', failure: 'noTiles' });
  });

  it('do not include a single absent tile at the edge of the area', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile, index) =>
      index === 0 ? response.writeHead(404).end() : sendTile(response, tile);

    expect(await downloadTestPack(app, { sideTileCount: 4 })).toMatchObject({ failure: 'missingTiles' });
  });

  it('do not include an enclosed absent tile', async () => {
    const { app, server } = await startPackTestApp();
    const { x, y } = ORIGIN_TILE;
    server.handleTile = (response, tile) =>
      tile.x === x || (tile.x === x + 2 && tile.y === y + 2) ? response.writeHead(404).end() : sendTile(response, tile);

    expect(await downloadTestPack(app, { sideTileCount: 4 })).toMatchObject({ failure: 'missingTiles' });
  });

  it('do not exist at a zoom that the source has worldwide', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile, index) =>
      index > 9 ? response.writeHead(404).end() : sendTile(response, tile);

    expect(await downloadTestPack(app, { minZoom: 13, maxZoom: 13 })).toMatchObject({ failure: 'missingTiles' });
  });

  it('lower maxZoom to the last zoom with tiles, so that the map scales those', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile) => (tile.z > 14 ? response.writeHead(400).end() : sendTile(response, tile));

    expect(await downloadTestPack(app, { sideTileCount: 2, maxZoom: 16 })).toMatchObject({
      state: 'done',
      maxZoom: 14,
    });
  });
});

describe('retries', () => {
  /** Returns the simulated time of each request for a single tile, in seconds. */
  async function recordRequestTimesS(status: number, headers: Record<string, string>, durationS: number) {
    const { app, server } = await startPackTestApp();
    const { clock, httpClient } = app.standIns;
    const sendRequest = vi.spyOn(httpClient, 'sendRequest');
    const requestTimesS: number[] = [];
    server.handleTile = (response) => {
      requestTimesS.push((clock.getNowMs() - TEST_START_TIME_MS) / 1000);
      response.writeHead(status, headers).end();
    };
    await queueTestPack(app, { sideTileCount: 1 });
    await waitUntil(() => requestTimesS.length > 0);
    for (let elapsedS = 0; elapsedS <= durationS; elapsedS++) {
      await sendRequest.mock.results.at(-1)!.value;
      await clock.yieldToEventLoop();
      await clock.advanceSeconds(1);
      await clock.yieldToEventLoop();
    }
    return requestTimesS;
  }

  it('back off exponentially and then end', async () => {
    expect(await recordRequestTimesS(500, {}, 40)).toEqual([0, 1, 3, 7, 15]);
  });

  it.each(['30', new Date(TEST_START_TIME_MS + 30_000).toUTCString()])(
    'wait for Retry-After: %s',
    async (retryAfter) => {
      expect(await recordRequestTimesS(429, { 'Retry-After': retryAfter }, 30)).toEqual([0, 30]);
    },
  );

  it('end at once when Retry-After is an hour', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response) => response.writeHead(429, { 'Retry-After': '3600' }).end();

    expect(await downloadTestPack(app)).toMatchObject({ state: 'failed', failure: 'rateLimited' });
    expect(server.requestedPaths.length).toBeLessThanOrEqual(DOWNLOAD_CONCURRENCY);
  });
});

describe('storage faults', () => {
  it.each([
    ['EIO: i/o error', 'writeFailed'],
    ['ENOSPC: no space left on device', 'diskFull'],
  ])('%s on tile 50 fails the pack with %s', async (message, failure) => {
    const { app } = await startPackTestApp();
    let writeCount = 0;
    vi.spyOn(app.runtime.services.fileStorage, 'writeFile').mockImplementation((path, bytes) =>
      ++writeCount >= 50 ? Promise.reject(new Error(message)) : app.fileStorage.writeFile(path, bytes),
    );

    expect(await downloadTestPack(app)).toMatchObject({ state: 'failed', failure, storedTileCount: 49 });
  });

  it.each(['low', 'full'] as const)('a disk that becomes %s fails the pack with diskFull', async (mode) => {
    const { app } = await startPackTestApp();
    const packId = await queueTestPack(app, { sideTileCount: 12 });

    app.standIns.disk.store.setState({ mode });

    expect(await waitForPackResult(app, packId)).toMatchObject({ state: 'failed', failure: 'diskFull' });
    expect(getPack(app, packId).storedTileCount).toBeLessThan(144);
  });
});
