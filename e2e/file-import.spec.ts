import { zipSync } from 'fflate';
import { MAIN_TRAIL, SAMPLE_TRAILS } from '../dev/terrain/sample-trails';
import { formatTrackGpx, generateTrackPoints } from '../dev/testing/generate-track';
import { expect, test } from './support/fixtures';
import { getButton, getStatistic, getVisibleText, openTab, tapButton } from './support/phone';
import { formatGeoJson, formatRouteGpx, importRoute, pickFile, toRouteFixture } from './support/routes';

const ROUTE = toRouteFixture(MAIN_TRAIL);

test('opens a KMZ file from another app, whatever its name', async ({ phone, panel }) => {
  const kml =
    '<kml><Placemark><name>Ridge</name><LineString><coordinates>8.34,46.56 8.34,46.58</coordinates></LineString></Placemark></kml>';
  const buffer = Buffer.from(zipSync({ 'doc.kml': Buffer.from(kml) }));
  await panel.getControl('Open with Tarnway').setInputFiles({ name: 'attachment.bin', mimeType: '', buffer });
  await expect(getVisibleText(phone, 'KMZ')).toBeVisible();
  await tapButton(phone, 'Save route');
  await expect(getStatistic(phone, 'Length')).toContainText('2.2 km');
});

test('saves only the selected tracks of a file', async ({ phone }) => {
  const routes = SAMPLE_TRAILS.slice(0, 3).map(toRouteFixture);
  await openTab(phone, 'Routes');
  await pickFile(phone, 'Import', 'plans.geojson', formatGeoJson(routes));
  await phone.getByRole('checkbox', { name: routes[0].name }).click();
  await tapButton(phone, 'Save 2 routes');
  await expect(getVisibleText(phone, 'Imported')).toHaveCount(2);
  await expect(getVisibleText(phone, routes[0].name)).toBeHidden();
});

test('imports a timed track as an activity, and uses it as a route', async ({ phone }) => {
  await openTab(phone, 'Routes');
  await pickFile(phone, 'Import', 'run.gpx', formatTrackGpx(generateTrackPoints(501), 'Morning run'));
  await phone.getByRole('radio', { name: 'Past activity' }).click();
  await tapButton(phone, 'Save activity');
  await tapButton(phone, 'Use as route');
  await expect(getStatistic(phone, 'Length')).toContainText('1.5 km');
});

test('detects a second import of the same file', async ({ phone }) => {
  await importRoute(phone, ROUTE);
  await tapButton(phone, 'Back');
  await pickFile(phone, 'Import', 'copy.gpx', formatRouteGpx(ROUTE));
  await expect(getButton(phone, 'Save')).toBeDisabled();
  await tapButton(phone, 'Open saved copy');
  await expect(phone.getByRole('heading', { name: ROUTE.name })).toBeVisible();
});

test('names the cause for a truncated file, and takes another one', async ({ phone }) => {
  await openTab(phone, 'Routes');
  await pickFile(phone, 'Import', 'route.gpx', formatRouteGpx(ROUTE).slice(0, 2000));
  await expect(getVisibleText(phone, /The file is cut off/)).toBeVisible();
  await pickFile(phone, 'Choose another file', 'route.gpx', formatRouteGpx(ROUTE));
  await expect(getButton(phone, 'Save route')).toBeEnabled();
});

test('shows the progress of a long import, and stores nothing when it is canceled', async ({ phone, panel }) => {
  await openTab(phone, 'Routes');
  await pickFile(phone, 'Import', 'week.gpx', formatTrackGpx(generateTrackPoints(100_000)));
  await phone.getByRole('radio', { name: 'Past activity' }).click();
  await tapButton(phone, 'Save activity');
  await expect(phone.getByRole('progressbar', { name: 'Saving' })).toBeVisible();
  await tapButton(phone, 'Cancel');
  await expect(getButton(phone, 'Save activity')).toBeVisible();
  await expect.poll(() => panel.countRows('activities')).toBe(0);
});
