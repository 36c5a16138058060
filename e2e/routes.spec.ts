import { readFile } from 'node:fs/promises';
import { toCoordinate } from '../core/geo/coordinate';
import { generateTrackPoints } from '../dev/testing/generate-track';
import { expect, test } from './support/fixtures';
import { getMap } from './support/map';
import { getButton, getStatistic, getVisibleText, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { importRoute } from './support/routes';

const ROUTE = {
  name: 'Höhenweg & back <1>',
  segments: [
    [
      [8.34, 46.56, 1000],
      [8.34, 46.58, 1400],
      [8.34, 46.59, 1300],
    ],
  ],
  waypoints: [
    { name: 'Cairn', lat: 46.58, lon: 8.34 },
    { name: 'Spring', lat: 46.565, lon: 8.34 },
  ],
};

async function runRouteAction(phone, name) {
  await tapButton(phone, 'More actions');
  await tapButton(phone.getByRole('dialog'), new RegExp(`^${name}`));
}

test.describe('a saved route', () => {
  test.beforeEach(({ phone }) => importRoute(phone, ROUTE));

  test('shows its figures and waypoints in the direction of travel', async ({ phone }) => {
    const waypointRows = getButton(phone, /^(Spring|Cairn) \d/);
    await expect(getStatistic(phone, 'Length')).toContainText('3.3 km');
    await expect(getStatistic(phone, 'Ascent')).toContainText('400 m');
    await expect(waypointRows).toHaveText([/Spring556 m/, /Cairn2.2 km/]);
    await runRouteAction(phone, 'Reverse');
    await expect(getStatistic(phone, 'Ascent')).toContainText('100 m');
    await expect(waypointRows).toHaveText([/Cairn1.1 km/, /Spring2.8 km/]);
  });

  test('is found by its new name after a restart', async ({ page, phone }) => {
    await runRouteAction(phone, 'Rename');
    await phone.getByLabel('Name', { exact: true }).fill('Südgrat');
    await tapButton(phone, 'Save');
    await expect(phone.getByRole('heading', { name: 'Südgrat' })).toBeVisible();
    await restartApp(page);
    await importRoute(phone, { name: 'Valley', segments: [ROUTE.segments[0].slice(1)] });
    await tapButton(phone, 'Back');
    await phone.getByRole('searchbox').fill('sudg');
    await expect(getButton(phone, /Imported/)).toHaveText([/Südgrat/]);
  });

  test('is exported as GPX', async ({ page, phone }) => {
    const download = page.waitForEvent('download');
    await runRouteAction(phone, 'Export GPX');
    expect(await readFile(await (await download).path(), 'utf8')).toContain(
      '<name>Höhenweg &amp; back &lt;1&gt;</name>',
    );
  });

  test('is deleted, with Undo', async ({ phone }) => {
    await runRouteAction(phone, 'Delete');
    await expect(getVisibleText(phone, 'No routes yet')).toBeVisible();
    await tapButton(phone, 'Undo');
    await expect(getVisibleText(phone, ROUTE.name)).toBeVisible();
  });

  test('is followed on the Map tab, after a mention of its missing offline map', async ({ phone }) => {
    await tapButton(phone, 'Follow');
    await tapButton(phone.getByRole('dialog', { name: 'This route has no offline map' }), 'Follow anyway');
    await expect(phone.getByRole('tab', { name: 'Map', selected: true })).toBeVisible();
    await expect(getStatistic(phone, 'Remaining')).toContainText('3.3 km');
  });
});

test('a route of 250,000 points is stored, drawn and listed', async ({ phone }) => {
  await importRoute(phone, { name: 'Long trail', segments: [generateTrackPoints(250_000).map(toCoordinate)] });
  await tapButton(phone, 'Open full-screen map');
  await expect(getMap(phone).locator('[data-line^="route"]').first()).toBeVisible();
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Back');
  await expect(getButton(phone, /^Long trail/)).toContainText('750.0 km');
});
