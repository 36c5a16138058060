import type { Locator } from '@playwright/test';
import { expect, test } from './support/fixtures';
import { advanceWithScreenOff, setGpsSignal, walkStraight } from './support/gps';
import { getButton, getStatistic, getVisibleText, openTab, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { openStopSheet, saveRecording, startRecording } from './support/recording';
import { pairSensors, STRAP_NAME } from './support/sensors';

function getBanner(phone: Locator, title: string) {
  return phone.getByRole('alert').filter({ hasText: title });
}

test.describe('while recording a walk at 2 m/s', () => {
  test.beforeEach(async ({ phone, panel }) => {
    await startRecording(phone);
    await walkStraight(panel, 30, 2);
  });

  test('saves 200 m without the paused minute', { tag: '@acceptance-2' }, async ({ phone, panel }) => {
    await panel.advanceSeconds(101);
    await tapButton(phone, 'Pause');
    await panel.advanceSeconds(60);
    await tapButton(phone, 'Resume');
    await tapButton(phone, 'Show more');
    await saveRecording(phone, { name: 'Valley walk' });

    await expect(getVisibleText(phone, 'Valley walk')).toBeVisible();
    await expect(getStatistic(phone, 'Distance')).toHaveAccessibleName(/^Distance: 200 m/);
    await expect(getStatistic(phone, 'Moving')).toHaveAccessibleName(/^Moving: 1:(3[6-9]|40), total 1:41/);
  });

  test('draws the track and shows the live values', async ({ phone, panel }) => {
    await advanceWithScreenOff(panel, 60);
    await tapButton(phone, 'Show more');

    await expect(getStatistic(phone, 'Time')).toHaveAccessibleName(/^Time: 1:00/);
    await expect(getStatistic(phone, 'Distance')).toHaveAccessibleName(/^Distance: 11\d m/);
    await expect(getStatistic(phone, 'Speed')).toHaveAccessibleName(/^Speed: 7.2 km\/h/);
    await expect(phone.locator('[data-line^="recording"]').first()).toBeVisible();
  });

  test('offers a default name for the chosen type', async ({ phone }) => {
    await saveRecording(phone, { type: 'Bike' });

    await expect(getVisibleText(phone, 'Morning ride')).toBeVisible();
  });

  test('continues when the stop sheet is closed', async ({ phone, panel }) => {
    await tapButton(phone, 'Show more');
    await tapButton(await openStopSheet(phone), 'Close');
    await panel.advanceSeconds(5);

    await expect(getStatistic(phone, 'Time')).toHaveAccessibleName(/^Time: 0:05/);
  });

  test('discards the points after a confirmation', async ({ phone, panel }) => {
    await panel.advanceSeconds(5);
    await tapButton(await openStopSheet(phone), 'Discard');
    await tapButton(phone.getByRole('dialog', { name: 'Discard this recording?' }), 'Discard');

    await expect(getButton(phone, 'Record')).toBeVisible();
    expect(await panel.countRows('track_points')).toBe(0);
  });

  test('is restored as paused after process death', async ({ page, phone, panel }) => {
    await advanceWithScreenOff(panel, 100);
    await restartApp(page);

    await expect(getBanner(phone, 'Recording was interrupted')).toContainText('8:01');
    await expect(getButton(phone, 'Resume')).toBeVisible();
    expect(await panel.countRows('track_points')).toBe(100);
  });

  test('offers battery help after an interruption on Android', async ({ page, phone, panel }) => {
    await restartApp(page);
    await tapButton(phone, 'Battery help');
    await tapButton(phone, 'Open battery settings');

    await expect(panel.getControl('System log')).toHaveText('Opened battery settings');
  });

  test('has the system notify the user when no fix reaches the app', async ({ panel }) => {
    await panel.setChecked('Screen on', false);
    await setGpsSignal(panel, 'Lost');
    await panel.advanceSeconds(6 * 60);

    await expect(panel.getControl('Notifications')).toContainText('Your recording may have stopped');
  });

  test('reports a full disk until space is free', async ({ phone, panel }) => {
    await panel.selectOption('Storage', 'Full');
    await panel.advanceSeconds(3);
    await expect(getBanner(phone, 'Storage is full')).toBeVisible();

    await panel.selectOption('Storage', 'Normal');
    await panel.advanceSeconds(1);
    await expect(getBanner(phone, 'Storage is full')).toBeHidden();
  });

  test('warns about lost GPS, then names the gap', async ({ phone, panel }) => {
    await setGpsSignal(panel, 'Lost');
    await advanceWithScreenOff(panel, 300);
    await expect(getBanner(phone, 'No GPS since')).toBeVisible();
    await expect(panel.getControl('Notifications')).toContainText('Your recording may have stopped');

    await setGpsSignal(panel, 'Good');
    await panel.advanceSeconds(1);
    await expect(getBanner(phone, 'No GPS for 5 min')).toContainText(/8:00.* to 8:05/);
  });

  test('warns a user who walks on during a pause', async ({ phone, panel }) => {
    await tapButton(phone, 'Pause');
    await advanceWithScreenOff(panel, 60);

    await expect(panel.getControl('Notifications')).toContainText('Recording is still paused');
    await expect(getBanner(phone, 'Recording is still paused')).toBeVisible();
  });

  test('turns GPS off for an overnight pause', async ({ phone, panel }) => {
    await tapButton(phone, 'Pause');
    await tapButton(phone, 'Show more');
    await tapButton(phone, 'Turn off GPS');
    await panel.setChecked('Screen on', false);

    await expect(panel.getControl('Location request')).toHaveText('Updates: off');
  });

  test('lowers the location request with the battery saver', async ({ phone, panel }) => {
    await openTab(phone, 'Settings');
    await phone.getByRole('switch', { name: 'Battery saver' }).click();

    await expect(panel.getControl('Location request')).toHaveText('Updates: background, battery saver');
  });

  test('speaks a split in the chosen units', async ({ phone, panel }) => {
    await openTab(phone, 'Settings');
    await phone.getByRole('switch', { name: /^Spoken/ }).click();
    await tapButton(phone, /^Units/);
    await phone.getByRole('radio', { name: 'Imperial' }).click();
    await walkStraight(panel, 30, 20);
    await advanceWithScreenOff(panel, 90);

    await expect(panel.getControl('Speech log')).toContainText('Mile 1, 1 minute');
  });
});

test('shows the field of a paired sensor', async ({ phone, panel }) => {
  await pairSensors(phone, STRAP_NAME);
  await startRecording(phone);
  await tapButton(phone, 'Show more');
  await panel.advanceSeconds(3);

  await expect(getStatistic(phone, 'Heart rate')).toHaveAccessibleName(/^Heart rate: 1\d\d bpm/);
  await expect(getStatistic(phone, 'Power')).toBeHidden();
});
