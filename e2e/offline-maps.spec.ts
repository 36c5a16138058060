import type { Locator, Page } from '@playwright/test';
import { computeBoxRanges, iterateTiles } from '../core/tiles/tile-range';
import { TILE_SERVER_PORT } from '../dev/ports';
import { buildMbtiles } from '../dev/testing/mbtiles-fixture';
import type { ControlPanel } from './support/control-panel';
import { expect, test } from './support/fixtures';
import { dragMap, getMap, getTiles, readCamera, waitForTiles } from './support/map';
import {
  downloadArea,
  downloadRouteCorridor,
  dragHandle,
  getPackRow,
  getSourceOption,
  openLayers,
  startAreaDownload,
  waitUntilPackReady,
} from './support/offline-packs';
import { getButton, getStatistic, getVisibleText, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { importRoute, pickFile } from './support/routes';

const TILE_SERVER_URL = `http://localhost:${TILE_SERVER_PORT}`;

async function disableNetwork(page: Page, panel: ControlPanel) {
  await panel.selectOption('Network', 'Airplane mode');
  await page.route(`${TILE_SERVER_URL}/**`, (route) => route.abort());
}

/** The share of the map's area that decoded pack tiles cover. */
function measurePackTileCoverage(phone: Locator) {
  return getMap(phone).evaluate((map) => {
    const frame = map.getBoundingClientRect();
    const tiles = [...map.querySelectorAll<HTMLImageElement>('[data-tile-kind="pack"]')];
    const areas = tiles
      .filter((tile) => tile.naturalWidth > 0)
      .map((tile) => tile.getBoundingClientRect())
      .map(({ left, top, right, bottom }) => {
        const width = Math.min(right, frame.right) - Math.max(left, frame.left);
        const height = Math.min(bottom, frame.bottom) - Math.max(top, frame.top);
        return Math.max(0, width) * Math.max(0, height);
      });
    return areas.reduce((sum, area) => sum + area, 0) / (frame.width * frame.height);
  });
}

async function readTileCount(phone: Locator) {
  const label = await getStatistic(phone, 'Tiles').getAttribute('aria-label');
  return Number(/[\d,]+/.exec(label!)![0].replaceAll(',', ''));
}

test('draws a pack in airplane mode after a restart', { tag: '@acceptance-6' }, async ({ page, phone, panel }) => {
  await openLayers(phone);
  await downloadArea(phone, 'Alder valley', 14);
  await expect(getPackRow(phone, 'Alder valley')).toContainText('Zoom 10–14');

  await disableNetwork(page, panel);
  await restartApp(page);
  await waitForTiles(phone);
  await dragMap(phone, { x: 150, y: -120 });

  await expect(getVisibleText(phone, 'Offline')).toBeVisible();
  await expect.poll(() => measurePackTileCoverage(phone)).toBeGreaterThan(0.99);
  await expect(getTiles(phone, 'pack').first()).toHaveAttribute('data-tile', /^14\//);
  await expect(getTiles(phone, 'online')).toHaveCount(0);
});

test('scales the tiles of a pack of another style while the connection hangs', async ({ page, phone, panel }) => {
  await openLayers(phone);
  await downloadArea(phone, 'Alder valley', 13);
  await getSourceOption(phone, 'CyclOSM').click();
  await expect(getSourceOption(phone, 'CyclOSM')).toBeChecked();

  await panel.selectOption('Network', 'Hanging');
  await restartApp(page);

  await expect.poll(async () => (await readCamera(phone)).zoom).toBeGreaterThan(13);
  await expect.poll(() => measurePackTileCoverage(phone)).toBeGreaterThan(0.99);
});

test('updates the estimate while the rectangle and the zoom range are dragged', async ({ phone }) => {
  await openLayers(phone);
  await tapButton(phone, 'Download area');
  await expect.poll(() => readTileCount(phone)).toBeGreaterThan(300);
  const initialTileCount = await readTileCount(phone);

  await dragHandle(phone.getByRole('slider', { name: 'Top left corner' }), { x: 120, y: 120 });
  const resizedTileCount = await readTileCount(phone);
  expect(resizedTileCount).toBeLessThan(initialTileCount / 2);

  const area = phone.getByRole('img', { name: /^Download area/ });
  const box = (await area.boundingBox())!;
  await dragHandle(area, { x: -80, y: -60 });
  expect(await area.boundingBox()).toEqual({ ...box, x: box.x - 80, y: box.y - 60 });

  await dragHandle(phone.getByRole('slider', { name: 'Highest zoom' }), { x: -110, y: 0 });
  await expect(getVisibleText(phone, '10–14')).toBeVisible();
  expect(await readTileCount(phone)).toBeLessThan(resizedTileCount / 4);
});

test('refuses an area over the tile limit until the zoom is lowered', async ({ phone, panel }) => {
  await panel.selectOption('Network', 'Airplane mode');
  await openLayers(phone);
  await tapButton(phone, 'Download area');
  for (const zoom of [11, 10, 9, 8]) {
    await tapButton(phone, 'Zoom out');
    await expect.poll(async () => (await readCamera(phone)).zoom).toBe(zoom);
  }

  await expect(phone.getByRole('alert')).toContainText('Over the limit of 50,000 tiles');
  await expect(getButton(phone, 'Start download')).toBeDisabled();

  await tapButton(phone, 'Zoom 14');
  await expect(getButton(phone, 'Start download')).toBeEnabled();
});

test('pauses, queues, cancels and resumes downloads', async ({ phone, panel }) => {
  await panel.selectOption('Network', 'Hanging');
  await openLayers(phone);
  await startAreaDownload(phone, 'First');
  await startAreaDownload(phone, 'Second');
  await expect(getPackRow(phone, 'Second')).toContainText('In queue');

  await tapButton(phone, 'Pause First');
  await expect(getPackRow(phone, 'First')).toContainText('Paused');
  await expect(getPackRow(phone, 'Second')).toContainText('Downloading');

  await tapButton(phone, 'Cancel Second');
  await tapButton(phone, 'Delete');
  await expect(getPackRow(phone, 'Second')).toHaveCount(0);

  await panel.selectOption('Network', 'Online');
  await tapButton(phone, 'Resume First');
  await waitUntilPackReady(phone, 'First');
});

test('renames a pack, outlines it on the map, and leaves the blank grid after deleting it', async ({
  page,
  phone,
  panel,
}) => {
  await openLayers(phone);
  await downloadArea(phone, 'Alder valley');
  await disableNetwork(page, panel);

  await getPackRow(phone, 'Alder valley').click();
  await tapButton(phone, 'Rename');
  await phone.getByRole('textbox', { name: 'Name' }).fill('Raven Pike');
  await tapButton(phone, 'Save');
  await getPackRow(phone, 'Raven Pike').click();
  await tapButton(phone, 'Show on map');
  await expect(getMap(phone).locator('[data-polygon^="pack:"]')).toBeVisible();
  await expect(getTiles(phone, 'pack').first()).toBeVisible();

  await openLayers(phone);
  await getPackRow(phone, 'Raven Pike').click();
  await tapButton(phone, 'Delete');
  await tapButton(phone.getByRole('dialog', { name: 'Delete this offline map?' }), 'Delete');
  await expect(phone.getByText(/^None yet/)).toBeVisible();
  await tapButton(phone, 'Back');
  await waitForTiles(phone);
  await expect(getTiles(phone, 'pack')).toHaveCount(0);
});

test('offers a style that permits packs when the selected one is view-only', async ({ phone }) => {
  await openLayers(phone);
  await getSourceOption(phone, 'OpenStreetMap').click();
  await expect(phone.getByText('Its provider doesn’t allow offline maps')).toBeVisible();

  await tapButton(phone, 'Download area');

  await expect(getButton(phone, 'Map style: TopPlusOpen')).toBeVisible();
  await expect(phone.getByText('so this download uses TopPlusOpen')).toBeVisible();
});

test('adds a custom source after a preview, and downloads from it', async ({ phone }) => {
  await openLayers(phone);
  await tapButton(phone, /^Add source/);
  await phone.getByRole('textbox', { name: 'Name' }).fill('Club map');
  await phone.getByLabel('Tile address').fill(`${TILE_SERVER_URL}/tiles/cyclosm/1/2/3`);
  await tapButton(phone, 'Check address');
  await expect(phone.getByRole('alert')).toContainText('needs {z}, {x} and {y}');

  await phone.getByLabel('Tile address').fill(`${TILE_SERVER_URL}/tiles/topplus-open/{z}/{x}/{y}`);
  await tapButton(phone, 'Check address');
  await expect(phone.getByRole('img', { name: 'Preview tile' })).toBeAttached();
  await tapButton(phone, 'Add source');
  await expect(getSourceOption(phone, 'Club map')).toBeChecked();

  await downloadArea(phone, 'Alder valley');
  await expect(getPackRow(phone, 'Alder valley')).toContainText('Club map');
});

test('locks a featured pack on lapse and shows it again on renewal', async ({ page, phone, panel }) => {
  await panel.clickButton('Renew subscription');
  await openLayers(phone);
  await getSourceOption(phone, 'IGN Aerial').click();
  await downloadArea(phone, 'Aerial area');
  await disableNetwork(page, panel);

  await panel.clickButton('Lapse subscription');
  await expect(getPackRow(phone, 'Aerial area')).toContainText('Locked');
  await expect(getSourceOption(phone, 'TopPlusOpen')).toBeChecked();
  await tapButton(phone, 'Back');
  await waitForTiles(phone);
  await expect(getTiles(phone, 'pack')).toHaveCount(0);

  await panel.clickButton('Renew subscription');
  await expect(getTiles(phone, 'pack').first()).toBeVisible();
});

test('says that a featured map does not cover the current area', async ({ phone, panel }) => {
  await panel.clickButton('Renew subscription');
  await openLayers(phone);

  await getSourceOption(phone, 'IGN Spain').click();

  await expect(phone.getByText('IGN Spain covers Spain only. Here the map shows TopPlusOpen.')).toBeVisible();
});

test('marks the uncovered part of a route until its corridor is downloaded', async ({ phone }) => {
  await openLayers(phone);
  await downloadArea(phone, 'Alder valley', 14);
  await tapButton(phone, 'Back');
  await importRoute(phone, {
    name: 'Valley traverse',
    segments: [
      [
        [8.34, 46.56],
        [8.47, 46.56],
      ],
    ],
  });
  const uncoveredLines = getMap(phone).locator('[data-line^="uncovered:"]');
  await expect(phone.getByText(/^[345]\d% of the route is on this phone/)).toBeVisible();
  await expect(uncoveredLines.first()).toBeAttached();

  await downloadRouteCorridor(phone);

  await expect(uncoveredLines).toHaveCount(0);
  await tapButton(phone, 'Back');
  await expect(getVisibleText(phone, 'Offline ready')).toBeVisible();
});

test('refuses a vector MBTiles file, and draws an imported raster one offline', async ({ page, phone, panel }) => {
  const tiles = [...iterateTiles(computeBoxRanges([8.31, 46.54, 8.37, 46.58], 14))];
  await disableNetwork(page, panel);
  await openLayers(phone);

  await pickFile(phone, 'Import MBTiles file', 'streets.mbtiles', await buildMbtiles(tiles, { format: 'pbf' }));
  await expect(phone.getByText('This file has vector tiles')).toBeVisible();

  await pickFile(phone, 'Import MBTiles file', 'Survey sheet.mbtiles', await buildMbtiles(tiles));
  await waitUntilPackReady(phone, 'Survey sheet');
  await tapButton(phone, 'Back');
  await expect.poll(() => measurePackTileCoverage(phone)).toBeGreaterThan(0.99);
});
