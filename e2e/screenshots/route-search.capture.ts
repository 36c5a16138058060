import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, openTab, tapButton } from '../support/phone';
import { restartApp } from '../support/preview';
import { openRouteSearch, searchNearPlace } from '../support/route-search';
import { captureState } from './capture-state';

const LONG_NAME = 'Via Alpina stage 12: Raven Pike horseshoe over the Grey Crag';

test('route search', async ({ page, phone }) => {
  await openRouteSearch(phone);
  await captureState(phone, 'route-search', { isDense: true });
  await phone.getByRole('searchbox').fill('tarn');
  await expect(getButton(phone, /^Heron Tarn/)).toBeVisible();
  await captureState(phone, 'route-search-suggestions');
  await tapButton(phone, /^Heron Tarn/);
  await tapButton(phone, 'Save Raven Pike horseshoe');
  await page.waitForLoadState('networkidle');
  await expect(getVisibleText(phone, 'Saved')).toBeVisible();
  await captureState(phone, 'route-search-results', { isDense: true });
  await phone.getByRole('radio', { name: 'Hike' }).click();
  await searchNearPlace(phone, 'Heather Moor');
  await captureState(phone, 'route-search-empty');
  await phone.getByRole('searchbox').fill('Atlantis');
  await captureState(phone, 'route-search-no-places');
});

test('route search with a long name and imperial units', async ({ page, phone }) => {
  await page.route(/routes\?/, async (route) => {
    const response = await route.fetch();
    const [first, ...others] = await response.json();
    const longRoute = { ...first, name: LONG_NAME, lengthM: 818_586, ascentM: 41_200, distanceM: 24_000 };
    await route.fulfill({ response, json: [longRoute, ...others] });
  });
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: /Imperial/ }).click();
  await openTab(phone, 'Map');
  await openRouteSearch(phone);
  await searchNearPlace(phone, 'Heron Tarn');
  await expect(getVisibleText(phone, LONG_NAME)).toBeVisible();
  await captureState(phone, 'route-search-long-name', { isDense: true });
});

test('route search problems', async ({ page, phone, panel }) => {
  await openRouteSearch(phone);
  await panel.selectOption('Network', 'Hanging');
  await phone.getByRole('searchbox').fill('Heron Tarn');
  await captureState(phone, 'route-search-loading');
  await panel.selectOption('Network', 'Airplane mode');
  await captureState(phone, 'route-search-offline', { isDense: true });
  await page.route(/places\?/, (route) => route.fulfill({ status: 503 }));
  await panel.selectOption('Network', 'Online');
  await captureState(phone, 'route-search-server-problem');
  await panel.setChecked('Has a backend', false);
  await restartApp(page);
  await openRouteSearch(phone);
  await captureState(phone, 'route-search-no-backend');
});
