import { test } from '../support/fixtures';
import { tapButton } from '../support/phone';
import { BIKE_SENSOR_NAME, openSensors, POWER_METER_NAME, scanAndPair, STRAP_NAME } from '../support/sensors';
import { captureState } from './capture-state';

test('paired sensors', async ({ phone, panel }) => {
  await scanAndPair(phone, STRAP_NAME, BIKE_SENSOR_NAME, POWER_METER_NAME);
  await panel.advanceSeconds(5);
  await panel.setChecked(`${POWER_METER_NAME} in range`, false);
  await captureState(phone, 'sensors-paired', { isDense: true });
  await tapButton(phone, /^Wheel size/);
  await captureState(phone, 'sensors-wheel-size', { isDense: true });
  await tapButton(phone, 'Close');
  await panel.selectOption('Bluetooth', 'Off');
  await panel.advanceSeconds(1);
  await captureState(phone, 'sensors-paired-bluetooth-off');
});

test.describe('with no sensor in range', () => {
  test.use({ standInState: { bluetooth: { outOfRangeIds: ['strap', 'bike', 'hub', 'pedals'] } } });

  test('empty and problem states', async ({ phone, panel }) => {
    await openSensors(phone);
    await captureState(phone, 'sensors-empty');
    await tapButton(phone, 'Scan for sensors');
    await panel.advanceSeconds(31);
    await captureState(phone, 'sensors-nothing-found');
    for (const state of ['Off', 'Denied', 'Unsupported']) {
      await panel.selectOption('Bluetooth', state);
      await panel.advanceSeconds(1);
      await captureState(phone, `sensors-bluetooth-${state.toLowerCase()}`);
    }
  });
});
