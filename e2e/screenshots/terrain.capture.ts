import { TILE_SERVER_PORT } from '../../dev/ports';
import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import { expect, test } from '../support/fixtures';
import { downloadRouteCorridor } from '../support/offline-packs';
import { getButton, tapButton } from '../support/phone';
import { importRoute, toRouteFixture } from '../support/routes';
import { disableWebGl, selectFeaturedMap, waitForTerrain } from '../support/subscription';
import { captureState } from './capture-state';

test('a route in 3D while the tile server is unreachable', async ({ phone, panel, page }) => {
  test.slow();
  await selectFeaturedMap(phone, panel);
  await tapButton(phone, 'Back');
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await downloadRouteCorridor(phone);
  await panel.selectOption('Network', 'Airplane mode');
  await page.route(
    (url) => url.port === String(TILE_SERVER_PORT),
    (route) => route.abort(),
  );

  await tapButton(phone, /3D/);
  await waitForTerrain(phone);
  await captureState(phone, 'terrain-route-offline', { isDense: true });
  await tapButton(phone, 'Fly along');
  await captureState(phone, 'terrain-flight');
});

test('3D problems', async ({ phone, panel, page }) => {
  await panel.clickButton('Renew subscription');
  await panel.selectOption('Network', 'Airplane mode');
  await tapButton(phone, '3D view');
  await captureState(phone, 'terrain-no-elevation', { isDense: true });

  await disableWebGl(page);
  await panel.selectOption('Network', 'Online');
  await tapButton(phone, 'Retry');
  await expect(getButton(phone, 'Go back')).toBeVisible();
  await captureState(phone, 'terrain-no-webgl');
});
