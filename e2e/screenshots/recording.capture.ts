import { expect, test } from '../support/fixtures';
import { advanceWithScreenOff, setGpsSignal, walkSampleTrail, walkStraight } from '../support/gps';
import { getVisibleText, openTab, tapButton } from '../support/phone';
import { restartApp } from '../support/preview';
import { openStopSheet, startRecording } from '../support/recording';
import { BIKE_SENSOR_NAME, pairSensors, POWER_METER_NAME, STRAP_NAME } from '../support/sensors';
import { captureState } from './capture-state';

const LONG_NAME = 'Raven Pike horseshoe by Grey Crag and the Heron Tarn outflow';

test('recording a hike', async ({ phone, panel }) => {
  await expect(getVisibleText(phone, 'GPS ready')).toBeVisible();
  await captureState(phone, 'recording-idle', { isDense: true });
  await startRecording(phone);
  await tapButton(phone, 'Show more');
  await captureState(phone, 'recording-started');
  await tapButton(phone, 'Show less');
  await walkSampleTrail(panel, 1.8);
  await advanceWithScreenOff(panel, 900);
  await captureState(phone, 'recording-collapsed', { isDense: true });
  await tapButton(phone, 'Pause');
  await captureState(phone, 'recording-paused', { isDense: true });
  await tapButton(phone, 'Show more');
  await captureState(phone, 'recording-paused-expanded');
  await tapButton(phone, 'Turn off GPS');
  await captureState(phone, 'recording-overnight');
  const sheet = await openStopSheet(phone);
  await captureState(phone, 'recording-stop');
  await tapButton(sheet, 'Discard');
  await captureState(phone, 'recording-discard');
});

test('recording a ride with sensors in imperial units', async ({ phone, panel }) => {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^GPS interval/);
  await captureState(phone, 'recording-settings-interval');
  await tapButton(phone, 'Close');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: 'Imperial' }).click();
  await pairSensors(phone, STRAP_NAME, BIKE_SENSOR_NAME, POWER_METER_NAME);
  await startRecording(phone);
  await walkSampleTrail(panel, 6);
  await advanceWithScreenOff(panel, 300);
  await tapButton(phone, 'Show more');
  await captureState(phone, 'recording-expanded', { isDense: true });
  const sheet = await openStopSheet(phone);
  await sheet.getByLabel('Name').fill(LONG_NAME);
  await captureState(phone, 'recording-stop-long-name', { isDense: true });
});

test('recording faults', async ({ page, phone, panel }) => {
  await startRecording(phone);
  await walkSampleTrail(panel, 2);
  await advanceWithScreenOff(panel, 60);
  await setGpsSignal(panel, 'Lost');
  await advanceWithScreenOff(panel, 300);
  await captureState(phone, 'recording-signal-lost');
  await setGpsSignal(panel, 'Good');
  await panel.advanceSeconds(2);
  await captureState(phone, 'recording-gap');
  await tapButton(phone, 'Dismiss');
  await panel.selectOption('Storage', 'Full');
  await panel.advanceSeconds(2);
  await captureState(phone, 'recording-disk-full');
  await panel.selectOption('Storage', 'Normal');
  await restartApp(page);
  await captureState(phone, 'recording-interrupted', { isDense: true });
  await tapButton(phone, 'Dismiss');
  await walkStraight(panel, 330, 2);
  await advanceWithScreenOff(panel, 90);
  await expect(getVisibleText(phone, 'Recording is still paused')).toBeVisible();
  await captureState(phone, 'recording-moving-while-paused');
});

test.describe('first use', () => {
  test.use({ standInState: { 'location-system': { permission: 'undetermined', isBackgroundGranted: false } } });

  test('location permission', async ({ phone, panel }) => {
    await captureState(phone, 'location-not-asked');
    await tapButton(phone, 'Record');
    await captureState(phone, 'location-explanation', { isDense: true });
    await panel.selectOption('Answer to the location prompt', 'Deny');
    await tapButton(phone, 'Continue');
    await captureState(phone, 'location-denied', { isDense: true });
    await panel.selectOption('Location permission', 'Approximate');
    await captureState(phone, 'location-approximate');
    await panel.selectOption('Location permission', 'Precise');
    await setGpsSignal(panel, 'Weak');
    await panel.advanceSeconds(1);
    await captureState(phone, 'location-weak');
    await setGpsSignal(panel, 'Good');
    await startRecording(phone);
    await panel.advanceSeconds(1);
    await captureState(phone, 'location-background-denied', { isDense: true });
    await tapButton(phone, 'Battery help');
    await captureState(phone, 'location-battery-help', { isDense: true });
    await tapButton(phone, 'Close');
    await panel.setChecked('Location services', false);
    await captureState(phone, 'location-services-off', { isDense: true });
    await tapButton(phone, 'Pause');
    await tapButton(phone, 'Resume');
    await expect(phone.getByRole('dialog', { name: 'Location services are off' })).toBeVisible();
    await captureState(phone, 'location-settings-dialog');
  });
});
