import { formatWaypointsGpx } from '../../core/formats/gpx-writer';
import { MAIN_TRAIL, SAMPLE_TRAILS } from '../../dev/terrain/sample-trails';
import { formatTrackGpx, generateTrackPoints } from '../../dev/testing/generate-track';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openTab, tapButton } from '../support/phone';
import { formatGeoJson, formatRouteGpx, importRoute, pickFile, toRouteFixture } from '../support/routes';
import { captureState } from './capture-state';

const LONG_NAME = 'Grand traverse of the northern ridges by the old mule tracks';

test('routes', async ({ phone }) => {
  await openTab(phone, 'Routes');
  await captureState(phone, 'routes-empty', { isDense: true });
  await pickFile(
    phone,
    'Import',
    'Summer plans.geojson',
    formatGeoJson(SAMPLE_TRAILS.slice(0, 3).reverse().map(toRouteFixture)),
  );
  await expect(getButton(phone, 'Save 3 routes')).toBeVisible();
  await captureState(phone, 'import-preview', { isDense: true });
  await tapButton(phone, 'Save 3 routes');
  await expect(phone.getByRole('status')).toBeVisible();
  await expect(phone.getByRole('status')).toBeHidden();
  await captureState(phone, 'routes');
  await phone.getByRole('searchbox').fill('glacier');
  await captureState(phone, 'routes-no-match');
  await tapButton(phone, 'Clear');
  await tapButton(phone, new RegExp(`^${MAIN_TRAIL.name}`));
  await captureState(phone, 'route-detail');
  await getButton(phone, 'Add waypoint').scrollIntoViewIfNeeded();
  await captureState(phone, 'route-detail-waypoints');
  await tapButton(phone, 'More actions');
  await captureState(phone, 'route-actions');
  await tapButton(phone, 'Close');
  await tapButton(phone, 'Open full-screen map');
  await captureState(phone, 'route-map', { isDense: true });
  await tapButton(phone, 'Follow');
  await expect(getButton(phone, 'Follow anyway')).toBeVisible();
  await captureState(phone, 'route-shortfall', { isDense: true });
});

test('route with a long name, a gap and no elevation, in imperial units', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: /^Imperial/ }).click();
  const line = MAIN_TRAIL.geometry.map(([lon, lat]): [number, number] => [lon, lat]);
  const third = Math.floor(line.length / 3);
  await importRoute(phone, { name: LONG_NAME, segments: [line.slice(0, third), line.slice(-1.5 * third)] });
  await captureState(phone, 'route-detail-gap', { isDense: true });
  await getButton(phone, 'Add waypoint').scrollIntoViewIfNeeded();
  await captureState(phone, 'route-detail-no-elevation');
  await tapButton(phone, 'Back');
  await importRoute(phone, { ...toRouteFixture(MAIN_TRAIL), name: LONG_NAME });
  await tapButton(phone, 'Back');
  await captureState(phone, 'routes-long-name', { isDense: true });
});

test('waypoints', async ({ phone }) => {
  await openTab(phone, 'Routes');
  await tapButton(phone, 'Waypoints');
  await captureState(phone, 'waypoints-empty');
  await tapButton(phone, 'Add waypoint');
  await phone.getByLabel('Name', { exact: true }).fill('Car');
  await tapButton(phone, 'Save');
  await captureState(phone, 'waypoint-new-invalid');
  await tapButton(phone, 'Back');
  await captureState(phone, 'waypoint-discard');
  await tapButton(phone, 'Discard');
  await tapButton(phone, 'Back');
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await tapButton(phone, 'Back');
  const waypoints = [...SAMPLE_TRAILS[1].waypoints, { ...MAIN_TRAIL.start, name: LONG_NAME, kind: 'other', note: '' }];
  await pickFile(phone, 'Import', 'Springs and huts.gpx', formatWaypointsGpx(waypoints));
  await expect(phone.getByRole('status')).toBeHidden();
  await captureState(phone, 'import-waypoints-only');
  await tapButton(phone, /^Save \d+ waypoints/);
  await captureState(phone, 'waypoints', { isDense: true });
  await tapButton(phone, new RegExp(`^${MAIN_TRAIL.waypoints[0].name}`));
  await captureState(phone, 'waypoint-edit', { isDense: true });
  await tapButton(phone, /^Route/);
  await captureState(phone, 'waypoint-route');
});

test('import states', async ({ page, phone }) => {
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await tapButton(phone, 'Back');
  const gpx = formatRouteGpx(toRouteFixture(MAIN_TRAIL));
  await pickFile(phone, 'Import', `${LONG_NAME}.gpx`, gpx.slice(0, 2000));
  await expect(phone.getByRole('status')).toBeHidden();
  await captureState(phone, 'import-failed', { isDense: true });
  await pickFile(phone, 'Choose another file', 'horseshoe.gpx', gpx);
  await captureState(phone, 'import-duplicate');
  await tapButton(phone, 'Back');
  await pickFile(phone, 'Import', 'Morning run.gpx', formatTrackGpx(generateTrackPoints(1500), 'Morning run'));
  await phone.getByRole('radio', { name: 'Past activity' }).click();
  await captureState(phone, 'import-activity', { isDense: true });
  await tapButton(phone, 'Back');
  // Slows each yield of the import, so that its progress stays on the screen.
  await page.evaluate(() => {
    const { setTimeout } = window;
    window.setTimeout = (handler, delayMs) => setTimeout(handler, delayMs === 0 && handler.name === '' ? 60 : delayMs);
  });
  await pickFile(phone, 'Import', 'Week in the hills.gpx', formatTrackGpx(generateTrackPoints(100_000)));
  await expect(getVisibleText(phone, /^[1-9]\d%$/)).toBeVisible();
  await captureState(phone, 'import-progress');
});
