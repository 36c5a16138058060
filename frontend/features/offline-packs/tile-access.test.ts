import { countTiles, getTileAt } from '@tarnway/core/tiles/tile-range';
import {
  downloadTestPack,
  getOriginLayers,
  getTileCenter,
  listTilePaths,
  ORIGIN_TILE,
  setEntitlement,
  startPackTestApp,
} from '../../../dev/testing/pack-test-app';
import { createTestTileImage } from '../../../dev/testing/test-tile-image';
import { describe, expect, it } from 'vitest';

describe('a featured pack', () => {
  async function downloadFeaturedPack() {
    const { app } = await startPackTestApp();
    await setEntitlement(app, true);
    await app.runtime.mapSources.selectSource('ign-france');
    return { app, pack: await downloadTestPack(app, { sideTileCount: 2, sourceId: 'ign-france' }) };
  }

  it('supplies elevation tiles while offline', async () => {
    const { app, pack } = await downloadFeaturedPack();
    app.standIns.connectivityMonitor.store.setState({ mode: 'offline' });
    const tile = getTileAt(getTileCenter(0, 0), 12);

    expect(await app.runtime.offlinePacks.elevationSource.getTile(tile.z, tile.x, tile.y)).toEqual(
      createTestTileImage(tile),
    );
    expect(pack.tileCount).toBe(4 + countTiles(pack.elevationRanges));
  });

  it('stays on disk after a lapse, while the map falls back to the default source', async () => {
    const { app, pack } = await downloadFeaturedPack();

    await setEntitlement(app, false);

    expect(getOriginLayers(app)).toMatchObject([{ kind: 'online', sourceId: 'topplus-open' }]);
    expect(listTilePaths(app)).toHaveLength(pack.tileCount);
  });

  it('is drawn again after a lapse, a restart and a renewal', async () => {
    const { app } = await downloadFeaturedPack();
    await setEntitlement(app, false);
    const restartedApp = await app.restartProcess();

    await setEntitlement(restartedApp, true);

    const [packLayer, onlineLayer] = getOriginLayers(restartedApp);
    expect(await packLayer!.source.getTile(ORIGIN_TILE.z, ORIGIN_TILE.x, ORIGIN_TILE.y)).toEqual(
      createTestTileImage(ORIGIN_TILE),
    );
    expect(onlineLayer!.sourceId).toBe('ign-france');
  });
});
