import { unprojectMercator } from '@tarnway/core/geo/mercator';
import type { BoundingBox } from '@tarnway/core/geo/types';
import { isPackPending, type OfflinePack } from '@tarnway/core/tiles/pack';
import { createBoxArea, planPack } from '@tarnway/core/tiles/pack-plan';
import type { TileAddress } from '@tarnway/core/tiles/types';
import { vi } from 'vitest';
import { startScriptedTileServer } from './scripted-tile-server';
import { startTestApp, type TestApp, type TestAppOptions } from './test-app';

/** A tile of the sample area, where the free and the featured sources have coverage. */
export const ORIGIN_TILE: TileAddress = { z: 14, x: 8570, y: 5790 };

const WAIT_OPTIONS = { timeout: 30_000, interval: 10 };

export async function startPackTestApp(options: TestAppOptions = {}) {
  const server = await startScriptedTileServer();
  return { server, app: await startTestApp({ tileServerUrl: server.url, fetchUrl: fetch, ...options }) };
}

/** The center of the tile that lies the given number of columns and rows from `ORIGIN_TILE`. */
export function getTileCenter(columnOffset: number, rowOffset: number) {
  const { z, x, y } = ORIGIN_TILE;
  return unprojectMercator({ x: (x + columnOffset + 0.5) / 2 ** z, y: (y + rowOffset + 0.5) / 2 ** z });
}

/** Plans a square of `sideTileCount` tiles a side at the zoom of `ORIGIN_TILE`. */
function planTestPack(
  { runtime }: TestApp,
  { sideTileCount = 10, columnOffset = 0, rowOffset = 0, sourceId = 'topplus-open', minZoom = 14, maxZoom = 14 } = {},
) {
  const source = runtime.mapSources.findSource(sourceId);
  if (!source) throw new Error(`no map source has sourceId ${sourceId}`);
  const northWest = getTileCenter(columnOffset, rowOffset);
  const southEast = getTileCenter(columnOffset + sideTileCount - 1, rowOffset + sideTileCount - 1);
  const bbox: BoundingBox = [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
  return planPack(createBoxArea(bbox), { minZoom, maxZoom }, source, runtime.services.tileCatalog.elevation);
}

export function queueTestPack(app: TestApp, options?: Parameters<typeof planTestPack>[1]): Promise<string> {
  return app.runtime.offlinePacks.createPack('Test area', planTestPack(app, options));
}

export function getPack({ runtime }: TestApp, packId: string): OfflinePack {
  const pack = runtime.offlinePacks.store.getState().packs.find(({ id }) => id === packId);
  if (!pack) throw new Error(`no pack has packId ${packId}`);
  return pack;
}

export async function waitUntil(isSatisfied: () => unknown): Promise<void> {
  await vi.waitUntil(isSatisfied, WAIT_OPTIONS);
}

/** Advances the clock, so that retries run, until the pack is no longer queued or downloading. */
export async function waitForPackResult(app: TestApp, packId: string): Promise<OfflinePack> {
  await waitUntil(async () => {
    await app.standIns.clock.advanceSeconds(1);
    return !isPackPending(getPack(app, packId));
  });
  return getPack(app, packId);
}

export async function downloadTestPack(app: TestApp, options?: Parameters<typeof planTestPack>[1]) {
  return waitForPackResult(app, await queueTestPack(app, options));
}

export function listTilePaths(app: TestApp): string[] {
  return app.fileStorage.listAllPaths().filter((path) => path.startsWith('documents/tiles/'));
}

/** The layers of a map that is centered on `ORIGIN_TILE`. */
export function getOriginLayers({ runtime }: TestApp) {
  const center = getTileCenter(0, 0);
  return runtime.offlinePacks.getTileLayers({ center, bounds: [center.lon, center.lat, center.lon, center.lat] });
}

export async function setEntitlement({ standIns, runtime }: TestApp, isActive: boolean) {
  standIns.billing.reportEntitlement(isActive);
  await waitUntil(() => runtime.settings.store.getState().subscriptionActive === isActive);
}
