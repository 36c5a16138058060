import { MAIN_TRAIL } from '../dev/terrain/sample-trails';
import { expect, test } from './support/fixtures';
import { startSharing } from './support/live-share';
import { getButton, getVisibleText, tapButton } from './support/phone';
import { openStopSheet, saveRecording, startRecording } from './support/recording';
import { followRoute, importRoute, toRouteFixture } from './support/routes';

test.describe('while following an unfinished route', () => {
  test.beforeEach(async ({ phone }) => {
    await importRoute(phone, toRouteFixture(MAIN_TRAIL));
    await followRoute(phone);
    await startRecording(phone);
  });

  test('saving the recording pauses the navigation', async ({ phone, panel }) => {
    await saveRecording(phone);
    await expect(panel.getLogEntries('Location request')).toHaveText(['Updates: off']);
    await tapButton(phone, 'Back');
    await expect(getButton(phone, 'Resume navigation')).toBeVisible();
  });

  test('an overnight pause can turn background GPS off', async ({ phone, panel }) => {
    await tapButton(phone, 'Pause');
    await tapButton(phone, 'Show more');
    await tapButton(phone, /^Pause navigation/);
    await tapButton(phone, 'Turn off GPS');
    await expect(panel.getLogEntries('Location request')).toHaveText(['Updates: foreground']);
  });
});

test.describe('while sharing', () => {
  test.beforeEach(async ({ phone }) => {
    await startSharing(phone);
    await tapButton(phone, 'Back');
    await startRecording(phone);
  });

  test('sharing continues after saving if its switch is off', async ({ phone }) => {
    const sheet = await openStopSheet(phone);
    await sheet.getByRole('switch', { name: 'Stop sharing my position' }).click();
    await tapButton(sheet, 'Save');
    await tapButton(phone, 'Back');
    await expect(getButton(phone, 'Sharing live')).toBeVisible();
  });

  test('discarding the recording obeys the switch too', async ({ phone }) => {
    await tapButton(await openStopSheet(phone), 'Discard');
    await tapButton(phone.getByRole('dialog', { name: 'Discard this recording?' }), 'Discard');
    await expect(getVisibleText(phone, 'Sharing stopped')).toBeVisible();
  });

  test('saving offline says that the position is not erased yet', async ({ phone, panel }) => {
    await panel.selectOption('Network', 'Airplane mode');
    await saveRecording(phone);
    await expect(getVisibleText(phone, /erased once you’re online/)).toBeVisible();
  });
});
