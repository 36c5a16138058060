import { toCoordinate } from '@tarnway/core/geo/coordinate';
import {
  downloadTestPack,
  getTileCenter,
  ORIGIN_TILE,
  setEntitlement,
  startPackTestApp,
} from '../../../dev/testing/pack-test-app';
import { sendTile } from '../../../dev/testing/scripted-tile-server';
import type { TestApp } from '../../../dev/testing/test-app';
import { expect, it } from 'vitest';

/** The route crosses the 10 columns that start at `ORIGIN_TILE`. */
async function readCoveredFraction({ runtime }: TestApp) {
  const geometry = [getTileCenter(-0.49, 1), getTileCenter(9.49, 1)].map(toCoordinate);
  const routeId = await runtime.routes.createRoute({
    name: 'Traverse',
    source: 'import',
    geometry,
    segmentStartIndexes: [0],
  });
  return (await runtime.offlinePacks.readRouteCoverage(routeId))?.fraction ?? 0;
}

it('adds up adjacent packs', async () => {
  const { app } = await startPackTestApp();
  await downloadTestPack(app, { sideTileCount: 5 });
  expect(await readCoveredFraction(app)).toBeCloseTo(0.5, 1);

  await downloadTestPack(app, { sideTileCount: 5, columnOffset: 5 });
  expect(await readCoveredFraction(app)).toBe(1);
});

it('counts only the stored tiles of an unfinished pack', async () => {
  const { app, server } = await startPackTestApp();
  server.handleTile = (response, tile) =>
    tile.x < ORIGIN_TILE.x + 3 ? sendTile(response, tile) : response.writeHead(403).end();
  await downloadTestPack(app);

  expect(await readCoveredFraction(app)).toBeCloseTo(0.3, 1);
});

it('ignores tiles below zoom 14', async () => {
  const { app } = await startPackTestApp();
  await downloadTestPack(app, { minZoom: 10, maxZoom: 13 });

  expect(await readCoveredFraction(app)).toBe(0);
});

it('ignores a locked pack', async () => {
  const { app } = await startPackTestApp();
  await setEntitlement(app, true);
  await downloadTestPack(app, { sourceId: 'ign-france' });
  expect(await readCoveredFraction(app)).toBe(1);

  await setEntitlement(app, false);
  expect(await readCoveredFraction(app)).toBe(0);
});
