import { estimateSharedByteCount } from '@tarnway/core/tiles/pack-storage';
import { iterateTiles } from '@tarnway/core/tiles/tile-range';
import {
  downloadTestPack,
  getPack,
  listTilePaths,
  queueTestPack,
  startPackTestApp,
  waitForPackResult,
  waitUntil,
} from '../../../dev/testing/pack-test-app';
import { describe, expect, it, vi } from 'vitest';
import { sendTile } from '../../../dev/testing/scripted-tile-server';
import { DOWNLOAD_CONCURRENCY } from './download-pack';
import { getTilePath } from './pack-tile-source';

/** A download of 100 tiles that has stored 30 and waits for requests that never finish. Later requests succeed. */
async function startStalledDownload() {
  const { app, server } = await startPackTestApp();
  server.handleTile = (response, tile, requestIndex) => requestIndex < 30 && sendTile(response, tile);
  const packId = await queueTestPack(app);
  await waitUntil(() => server.requestedPaths.length >= 30 + DOWNLOAD_CONCURRENCY);
  Object.assign(server, { handleTile: sendTile, requestedPaths: [] });
  return { app, server, packId, offlinePacks: app.runtime.offlinePacks };
}

describe('an interrupted download requests only the missing tiles', () => {
  it('after a pause', async () => {
    const { app, server, packId, offlinePacks } = await startStalledDownload();
    await offlinePacks.pausePack(packId);
    expect(getPack(app, packId)).toMatchObject({ state: 'paused', storedTileCount: 30 });

    await offlinePacks.resumePack(packId);

    expect(await waitForPackResult(app, packId)).toMatchObject({ state: 'done', storedTileCount: 100 });
    expect(server.requestedPaths).toHaveLength(70);
  });

  it('after a resume that follows the pause immediately', async () => {
    const { app, server, packId, offlinePacks } = await startStalledDownload();

    await Promise.all([offlinePacks.pausePack(packId), offlinePacks.resumePack(packId)]);

    expect(await waitForPackResult(app, packId)).toMatchObject({ state: 'done' });
    expect(server.requestedPaths).toHaveLength(70);
  });

  it('when the connection returns', async () => {
    const { app, server, packId } = await startStalledDownload();
    app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });
    await waitUntil(() => getPack(app, packId).state === 'queued');

    app.standIns.connectivityMonitor.store.setState({ mode: 'online' });

    expect(await waitForPackResult(app, packId)).toMatchObject({ state: 'done' });
    expect(server.requestedPaths).toHaveLength(70);
  });

  it('when the app returns from the background, where its connections were closed', async () => {
    const { app, server } = await startPackTestApp();
    server.handleTile = (response, tile, index) => (index < 30 ? sendTile(response, tile) : response.destroy());
    const packId = await queueTestPack(app);
    app.standIns.appLifecycle.store.setState({ isForeground: false });
    await waitUntil(() => server.requestedPaths.length >= 30 + DOWNLOAD_CONCURRENCY);
    await app.standIns.clock.advanceSeconds(600);
    Object.assign(server, { handleTile: sendTile, requestedPaths: [] });

    app.standIns.appLifecycle.store.setState({ isForeground: true });

    expect(await waitForPackResult(app, packId)).toMatchObject({ state: 'done' });
    expect(server.requestedPaths).toHaveLength(70);
  });

  it('after process death', async () => {
    const { app, server, packId } = await startStalledDownload();

    const restartedApp = await app.restartProcess();

    expect(await waitForPackResult(restartedApp, packId)).toMatchObject({ state: 'done', storedTileCount: 100 });
    expect(server.requestedPaths).toHaveLength(70);
  });
});

describe('the queue', () => {
  it('keeps a paused pack paused after a restart', async () => {
    const { app, packId, offlinePacks } = await startStalledDownload();
    await offlinePacks.pausePack(packId);

    expect(getPack(await app.restartProcess(), packId)).toMatchObject({ state: 'paused', storedTileCount: 30 });
  });

  it('starts the next pack when the running one is canceled', async () => {
    const { app, packId, offlinePacks } = await startStalledDownload();
    const nextPackId = await queueTestPack(app, { sideTileCount: 2, columnOffset: 20 });
    expect(getPack(app, nextPackId).state).toBe('queued');

    await offlinePacks.deletePack(packId);

    expect(await waitForPackResult(app, nextPackId)).toMatchObject({ state: 'done' });
    expect(listTilePaths(app)).toHaveLength(4);
  });

  it.each([
    [{ sideTileCount: 224 }, 'Over the limit of 50,000 tiles'],
    [{ sourceId: 'openstreetmap' }, 'OpenStreetMap is for viewing only'],
    [{ sourceId: 'ign-france' }, 'Subscribe to download'],
  ])('refuses %j', async (options, expectedMessage) => {
    const { app } = await startPackTestApp();

    await expect(queueTestPack(app, options)).rejects.toThrow(expectedMessage);
    expect(app.runtime.offlinePacks.store.getState().packs).toEqual([]);
  });

  it('refuses a pack that does not fit beside the queued ones', async () => {
    const { app } = await startPackTestApp();
    app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });
    vi.spyOn(app.runtime.services.fileStorage, 'getFreeByteCount').mockResolvedValue(500_000_000);
    await queueTestPack(app, { sideTileCount: 100 });

    await expect(queueTestPack(app, { sideTileCount: 100, columnOffset: 100 })).rejects.toThrow(
      'Not enough free space',
    );
  });
});

it('downloads and counts the tiles of overlapping packs once', async () => {
  const { app, server } = await startPackTestApp();

  const packs = [await downloadTestPack(app, { sideTileCount: 4 }), await downloadTestPack(app, { sideTileCount: 2 })];

  expect(server.requestedPaths).toHaveLength(16);
  expect(estimateSharedByteCount(packs)).toBe(packs[1]!.bytes);
});

describe('deletion', () => {
  it('leaves exactly the tiles of an overlapping pack', async () => {
    const { app } = await startPackTestApp();
    const deletedPack = await downloadTestPack(app, { sideTileCount: 4, minZoom: 12 });
    const keptPack = await downloadTestPack(app, { sideTileCount: 4, minZoom: 12, columnOffset: 2, rowOffset: 2 });

    await app.runtime.offlinePacks.deletePack(deletedPack.id);

    const expectedPaths = [...iterateTiles(keptPack.tileRanges)].map((tile) => getTilePath(keptPack.sourceId, tile));
    expect(listTilePaths(app).sort()).toEqual(expectedPaths.sort());
  });

  it('works on a full disk', async () => {
    const { app } = await startPackTestApp();
    const pack = await downloadTestPack(app, { sideTileCount: 2 });
    app.standIns.disk.store.setState({ mode: 'full' });

    await app.runtime.offlinePacks.deletePack(pack.id);

    expect(listTilePaths(app)).toEqual([]);
  });

  it('finishes after process death', async () => {
    const { app } = await startPackTestApp();
    const pack = await downloadTestPack(app, { sideTileCount: 2 });
    const deleteDirectory = vi
      .spyOn(app.runtime.services.fileStorage, 'deleteDirectory')
      .mockReturnValue(new Promise(() => {}));
    void app.runtime.offlinePacks.deletePack(pack.id);
    await waitUntil(() => deleteDirectory.mock.calls.length > 0);

    const restartedApp = await app.restartProcess();

    expect(restartedApp.runtime.offlinePacks.store.getState().packs).toEqual([]);
    await waitUntil(() => listTilePaths(restartedApp).length === 0);
  });

  it('by wipeData ends a running download and leaves no pack or file', async () => {
    const { app, offlinePacks } = await startStalledDownload();

    await offlinePacks.wipeData();

    expect(listTilePaths(app)).toEqual([]);
    expect((await app.restartProcess()).runtime.offlinePacks.store.getState().packs).toEqual([]);
  });
});
