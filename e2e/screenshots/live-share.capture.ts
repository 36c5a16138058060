import { expect, test } from '../support/fixtures';
import { restartAppAfter, startSharing, stopSharing } from '../support/live-share';
import { getVisibleText, tapButton } from '../support/phone';
import { restartApp } from '../support/preview';
import { captureState } from './capture-state';

test('live share', async ({ phone, panel }) => {
  await tapButton(phone, 'Live share');
  await captureState(phone, 'live-share', { isDense: true });
  await tapButton(phone, 'Back');
  await startSharing(phone);
  await panel.advanceSeconds(12);
  await captureState(phone, 'live-share-active', { isDense: true });
  await tapButton(phone, 'Back');
  await captureState(phone, 'live-share-badge', { isDense: true });
  await tapButton(phone, 'Sharing live');
  await tapButton(phone, 'Pause sharing');
  await captureState(phone, 'live-share-paused');
  await tapButton(phone, 'Stop sharing');
  await captureState(phone, 'live-share-stop');
});

test('live share without a connection', async ({ page, phone, panel }) => {
  await startSharing(phone);
  await page.route(/position$/, (route) => route.abort());
  await panel.advanceSeconds(45);
  await captureState(phone, 'live-share-failed');
  await panel.selectOption('Network', 'Airplane mode');
  await captureState(phone, 'live-share-offline');
  await stopSharing(phone);
  await captureState(phone, 'live-share-pending-stop');
  await panel.setChecked('Has a backend', false);
  await restartApp(page);
  await tapButton(phone, 'Live share');
  await captureState(phone, 'live-share-no-backend');
});

test('the end of a live share', async ({ page, phone, panel }) => {
  await startSharing(phone, '1 h');
  await restartAppAfter(page, 58 * 60);
  await panel.advanceSeconds(1);
  await captureState(phone, 'live-share-ending-badge', { isDense: true });
  await tapButton(phone, /^Sharing ends/);
  await captureState(phone, 'live-share-ending');
  await panel.advanceSeconds(120);
  await expect(getVisibleText(phone, /no longer shows/)).toBeVisible();
  await captureState(phone, 'live-share-ended');
});
