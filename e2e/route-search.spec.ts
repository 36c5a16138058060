import { MAIN_TRAIL, TRAILHEAD } from '../dev/terrain/sample-trails';
import { expect, test } from './support/fixtures';
import { setGpsSignal } from './support/gps';
import { getButton, getVisibleText, openTab, tapButton } from './support/phone';
import { openRouteSearch, searchNearPlace } from './support/route-search';
import { importRoute, toRouteFixture } from './support/routes';

test('shows "Needs connection" in airplane mode', { tag: '@acceptance-7' }, async ({ phone, panel }) => {
  await panel.selectOption('Network', 'Airplane mode');
  await openRouteSearch(phone);
  await expect(getVisibleText(phone, 'Needs connection')).toBeVisible();
  await expect(getButton(phone, 'Retry')).toBeVisible();
});

test('saves a result to Routes, with its waypoints', async ({ phone }) => {
  await openRouteSearch(phone);
  await searchNearPlace(phone, 'Raven Pike');
  await tapButton(phone, 'Save Raven Pike horseshoe');
  await expect(getButton(phone, /Raven Pike horseshoe .* Saved$/)).toBeVisible();
  await tapButton(phone, 'Back');
  await openTab(phone, 'Routes');
  await getVisibleText(phone, 'Raven Pike horseshoe').click();
  await expect(getVisibleText(phone, 'Old sheepfold')).toBeVisible();
});

test('the search key selects the best place, despite a typo', async ({ phone }) => {
  await openRouteSearch(phone);
  await phone.getByRole('searchbox').fill('stga fell');
  await phone.getByRole('searchbox').press('Enter');
  await expect(phone.getByRole('searchbox')).toHaveValue('Stag Fell');
  await expect(getButton(phone, /^Save /).first()).toHaveAccessibleName(/Stag Fell/);
});

test('a name that no saved route has can be searched as a place', async ({ phone }) => {
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await tapButton(phone, 'Back');
  await phone.getByRole('searchbox').fill('Stag Fell');
  await tapButton(phone, 'Search as a place');
  await expect(getButton(phone, 'Save Stag Fell cirque')).toBeVisible();
});

test('filters by activity type', async ({ phone }) => {
  await openRouteSearch(phone);
  await searchNearPlace(phone, 'Heron Tarn');
  await phone.getByRole('radio', { name: 'Bike' }).click();
  await expect(getVisibleText(phone, /^\d rides? nearby$/)).toBeVisible();
  await expect(getVisibleText(phone, 'Raven Pike horseshoe')).toBeHidden();
});

test('shows "No routes found" far from every route', async ({ phone }) => {
  await openRouteSearch(phone);
  await searchNearPlace(phone, 'Heather Moor');
  await expect(getVisibleText(phone, 'No routes found')).toBeVisible();
});

test('shows "Needs connection" after 8 s without a reply, and Retry recovers', async ({ phone, panel }) => {
  await openRouteSearch(phone);
  await panel.selectOption('Network', 'Hanging');
  await phone.getByRole('searchbox').fill('Heron');
  await panel.advanceSeconds(8);
  await expect(getVisibleText(phone, 'Needs connection')).toBeVisible();
  await panel.selectOption('Network', 'Online');
  await tapButton(phone, 'Retry');
  await expect(getButton(phone, /^Heron Tarn/)).toBeVisible();
});

test('a late reply never replaces newer suggestions', async ({ page, phone }) => {
  const delayedRoute = new Promise((resolve) => page.route(/places\?q=he$/, resolve));
  await openRouteSearch(phone);
  await phone.getByRole('searchbox').fill('he');
  const route = await delayedRoute;
  await phone.getByRole('searchbox').fill('raven');
  await expect(getButton(phone, /^Raven Pike/)).toBeVisible();
  await route.fulfill({ response: await route.fetch() });
  await route.request().response();
  await expect(getButton(phone, /Alder Valley/)).toHaveText([/Raven Pike/]);
});

test('sends the position of the user only for "Near me"', async ({ page, phone }) => {
  const userPosition = `${TRAILHEAD.lat.toFixed(4)},${TRAILHEAD.lon.toFixed(4)}`;
  const searchOrigins = [];
  page.on('request', (request) => searchOrigins.push(...new URL(request.url()).searchParams.getAll('near')));
  await openRouteSearch(phone);
  await searchNearPlace(phone, 'Raven Pike');
  await expect(getVisibleText(phone, /routes nearby$/)).toBeVisible();
  expect(searchOrigins).not.toContain(userPosition);
  await tapButton(phone, 'Clear');
  await tapButton(phone, 'Near me');
  await expect(getVisibleText(phone, /routes nearby$/)).toBeVisible();
  expect(searchOrigins.at(-1)).toBe(userPosition);
});

test.describe('without a GPS fix', () => {
  test.use({ standInState: { gps: { signal: 'lost' } } });

  test('"Near me" waits for the first fix', async ({ phone, panel }) => {
    await openRouteSearch(phone);
    await tapButton(phone, 'Near me');
    await expect(getButton(phone, 'Near me')).toBeDisabled();
    await setGpsSignal(panel, 'Good');
    await panel.advanceSeconds(1);
    await expect(getVisibleText(phone, /routes nearby$/)).toBeVisible();
  });
});

test.describe('in a build without a backend', () => {
  test.use({ standInState: { preview: { hasBackend: false } } });

  test('says that search is not available', async ({ phone }) => {
    await openRouteSearch(phone);
    await expect(getVisibleText(phone, /built without a server address/)).toBeVisible();
  });
});
