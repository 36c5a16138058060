import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import { test } from '../support/fixtures';
import { advanceWithScreenOff, setGpsOffset, walkSampleTrail } from '../support/gps';
import { tapButton } from '../support/phone';
import { restartApp } from '../support/preview';
import { startRecording } from '../support/recording';
import { followRoute, importRoute, toRouteFixture } from '../support/routes';
import { captureState } from './capture-state';

test('home map', async ({ phone, panel }) => {
  await captureState(phone, 'map-home', { isDense: true });
  await panel.selectOption('Network', 'Airplane mode');
  await captureState(phone, 'map-offline');
  await panel.selectOption('Network', 'Online');

  await startRecording(phone);
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await followRoute(phone);
  await captureState(phone, 'map-route-overview', { isDense: true });
  await walkSampleTrail(panel);
  await advanceWithScreenOff(panel, 900);
  await tapButton(phone, 'Turn the map with my direction');
  await captureState(phone, 'map-course-up', { isDense: true });
  await setGpsOffset(panel, 300);
  await panel.advanceSeconds(15);
  await panel.selectOption('Network', 'Airplane mode');
  await captureState(phone, 'map-banners', { isDense: true });
});

test('a build without a map key', async ({ phone, panel, page }) => {
  await panel.setChecked('Has a map key', false);
  await restartApp(page);
  await captureState(phone, 'map-no-key', { isDense: true });
});
