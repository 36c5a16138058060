import { MAIN_TRAIL } from '../dev/terrain/sample-trails';
import { expect, test } from './support/fixtures';
import { downloadRouteCorridor } from './support/offline-packs';
import { getButton, getVisibleText, tapButton } from './support/phone';
import { recordActivity } from './support/recording';
import { importRoute } from './support/routes';
import {
  disableWebGl,
  getPaywall,
  getTerrainPage,
  selectFeaturedMap,
  TERRAIN_TIMEOUT_MS,
  waitForTerrain,
} from './support/subscription';

test('the 3D view leads to the paywall, and back to the map if it is dismissed', async ({ phone }) => {
  await tapButton(phone, '3D view');
  await tapButton(getPaywall(phone), 'Not now');

  await expect(getButton(phone, 'Record')).toBeVisible();
});

test('draws a route, orbits it and flies along it in airplane mode, with no request', async ({
  phone,
  panel,
  page,
}) => {
  test.slow();
  page.setDefaultTimeout(TERRAIN_TIMEOUT_MS);
  const slowExpect = expect.configure({ timeout: TERRAIN_TIMEOUT_MS });
  const waypoint = { ...MAIN_TRAIL.waypoints[0], name: '<b>Spring</b>' };
  await selectFeaturedMap(phone, panel);
  await tapButton(phone, 'Back');
  await importRoute(phone, {
    name: 'Spring path',
    segments: [MAIN_TRAIL.geometry.slice(0, 80)],
    waypoints: [waypoint],
  });
  await downloadRouteCorridor(phone);
  await panel.selectOption('Network', 'Airplane mode');
  await panel.selectOption('Screen size', '320 x 568');
  const requestOrigins = new Set();
  page.on(
    'request',
    (request) => request.url().startsWith('http') && requestOrigins.add(new URL(request.url()).origin),
  );

  await tapButton(phone, /3D/);
  await waitForTerrain(phone);
  const pin = getTerrainPage(phone).getByText(waypoint.name);
  await slowExpect(pin).toBeInViewport();

  const initialBox = await pin.boundingBox();
  await tapButton(phone, 'Orbit left');
  await slowExpect.poll(() => pin.boundingBox()).not.toEqual(initialBox);

  await tapButton(phone, 'Fly along');
  await slowExpect(phone.getByRole('progressbar', { name: 'Flight progress' })).toBeVisible();
  await slowExpect(getButton(phone, 'Fly along')).toBeVisible();
  expect([...requestOrigins]).toEqual([new URL(page.url()).origin]);
});

test('opens from an activity after a purchase', async ({ phone, panel }) => {
  await recordActivity(phone, panel, { name: 'Morning walk' });

  await tapButton(phone, /3D/);
  await tapButton(getPaywall(phone), 'Subscribe');

  await expect(getButton(phone, 'Fly along')).toBeEnabled();
  await expect(getVisibleText(phone, 'Morning walk')).toBeVisible();
});

test('explains missing elevation offline, and opens on a retry online', async ({ phone, panel }) => {
  await panel.clickButton('Renew subscription');
  await panel.selectOption('Network', 'Airplane mode');
  await tapButton(phone, '3D view');
  await expect(getVisibleText(phone, 'No terrain for this area')).toBeVisible();

  await panel.selectOption('Network', 'Online');
  await tapButton(phone, 'Retry');

  await expect(getButton(phone, 'Reset view')).toBeVisible();
});

test('explains missing WebGL', async ({ phone, panel, page }) => {
  await disableWebGl(page);
  await panel.clickButton('Renew subscription');

  await tapButton(phone, '3D view');

  await expect(getVisibleText(phone, 'This phone can’t show 3D')).toBeVisible();
});
