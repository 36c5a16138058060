import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, tapButton } from './support/phone';
import { startRecording } from './support/recording';

test.describe('on first use', () => {
  test.use({ standInState: { 'location-system': { permission: 'undetermined' } } });

  test('explains location before the system asks, then records', async ({ phone, panel }) => {
    await tapButton(phone, 'Record');
    await expect(phone.getByRole('dialog', { name: 'Use your location' })).toBeVisible();
    await expect(panel.getControl('Location permission')).toHaveValue('undetermined');

    await tapButton(phone, 'Continue');
    await expect(getButton(phone, 'Pause')).toBeVisible();
  });
});

const BLOCKED_STATES = [
  { state: { permission: 'denied' }, title: 'Location access is off', logEntry: 'Opened app settings' },
  { state: { permission: 'approximate' }, title: 'Precise location is off', logEntry: 'Opened app settings' },
  { state: { isServiceEnabled: false }, title: 'Location services are off', logEntry: 'Opened location settings' },
];

for (const { state, title, logEntry } of BLOCKED_STATES) {
  test.describe(title, () => {
    test.use({ standInState: { 'location-system': state } });

    test('disables recording and navigation, and opens the settings', async ({ phone, panel }) => {
      await expect(getVisibleText(phone, title)).toBeVisible();
      await expect(getButton(phone, 'Record')).toBeDisabled();
      await expect(getButton(phone, 'Follow route')).toBeDisabled();

      await tapButton(phone, 'Open settings');
      await expect(panel.getControl('System log')).toHaveText(logEntry);
    });
  });
}

test.describe('without background location', () => {
  test.use({ standInState: { 'location-system': { isBackgroundGranted: false } } });

  test('warns about gaps until it is allowed', async ({ phone }) => {
    await startRecording(phone);
    await expect(getVisibleText(phone, 'Your track may have gaps')).toBeVisible();

    await tapButton(phone, 'Allow always');
    await expect(getVisibleText(phone, 'Your track may have gaps')).toBeHidden();
  });

  test('offers help with battery optimization on Android', async ({ phone, panel }) => {
    await startRecording(phone);
    await tapButton(phone, 'Battery help');
    await tapButton(phone, 'Open battery settings');

    await expect(panel.getControl('System log')).toHaveText('Opened battery settings');
  });
});
