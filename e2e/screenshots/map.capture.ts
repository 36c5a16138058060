import { test } from '../support/fixtures';
import { captureState } from './capture-state';

test('home map', async ({ phone, panel }) => {
  await captureState(phone, 'map-home', { isDense: true });
  await panel.selectOption('Network', 'Airplane mode');
  await captureState(phone, 'map-offline', { isDense: true });
});
