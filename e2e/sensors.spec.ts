import { expect, test } from './support/fixtures';
import { getButton, getStatistic, getVisibleText, tapButton } from './support/phone';
import { recordActivity, startRecording } from './support/recording';
import {
  BIKE_SENSOR_NAME,
  openSensors,
  pairSensors,
  POWER_METER_NAME,
  scanAndPair,
  STRAP_NAME,
} from './support/sensors';

test('shows average and maximum heart rate and its chart', { tag: '@acceptance-3' }, async ({ phone, panel }) => {
  await pairSensors(phone, STRAP_NAME);

  await recordActivity(phone, panel, { durationS: 120 });

  await expect(getStatistic(phone, 'Avg HR')).toHaveAccessibleName(/^Avg HR: 14\d bpm, max 15\d$/);
  await expect(phone.getByRole('img', { name: /^Heart rate chart/ })).toBeVisible();
});

test('shows the fields of paired sensors while recording', async ({ phone, panel }) => {
  await pairSensors(phone, STRAP_NAME, POWER_METER_NAME);
  await startRecording(phone);

  await tapButton(phone, 'Show more');
  await panel.advanceSeconds(5);

  for (const label of ['Heart rate', 'Cadence', 'Power']) {
    await expect(getStatistic(phone, label)).toHaveAccessibleName(/: \d+ /);
  }
});

test('reconnects a sensor that returns into range', async ({ phone, panel }) => {
  await scanAndPair(phone, STRAP_NAME);
  await panel.setChecked(`${STRAP_NAME} in range`, false);
  await expect(getVisibleText(phone, 'Reconnecting')).toBeVisible();

  await panel.setChecked(`${STRAP_NAME} in range`, true);
  await panel.advanceSeconds(10);

  await expect(getVisibleText(phone, 'Connected')).toBeVisible();
});

test('offers a forgotten sensor for pairing again', async ({ phone }) => {
  await scanAndPair(phone, STRAP_NAME);

  await tapButton(phone, `Forget ${STRAP_NAME}`);

  await expect(getButton(phone, `Pair ${STRAP_NAME}`)).toBeVisible();
});

test('stores the selected wheel size', async ({ phone }) => {
  await scanAndPair(phone, BIKE_SENSOR_NAME);

  await tapButton(phone, /^Wheel size/);
  await phone.getByRole('radio', { name: '29 × 2.3' }).click();
  await tapButton(phone, 'Save');

  await expect(getButton(phone, /^Wheel size/)).toContainText('2326 mm');
});

test('opens the system settings when Bluetooth is denied', async ({ phone, panel }) => {
  await panel.selectOption('Bluetooth', 'Denied');
  await openSensors(phone);
  await tapButton(phone, 'Scan for sensors');

  await tapButton(phone, 'Open settings');

  await expect(panel.getLogEntries('System log')).toHaveText(['Opened app settings']);
});
