import { getCoordinates, runNextPoll, test } from './support/backend';
import { expect } from './support/fixtures';
import { walkStraight } from './support/gps';
import { restartAppAfter, startSharing, stopSharing } from './support/live-share';
import { getButton, getStatistic, getVisibleText, tapButton } from './support/phone';
import { restartApp } from './support/preview';

test('the link shows a new position within 60 s', { tag: '@acceptance-9' }, async ({ phone, panel, follower }) => {
  await follower.goto(await startSharing(phone));
  const firstCoordinates = await getCoordinates(follower).innerText();
  await panel.setChecked('Screen on', false);
  await walkStraight(panel, 0);
  await panel.advanceSeconds(30);
  await runNextPoll(follower);
  await expect(getCoordinates(follower)).not.toHaveText(firstCoordinates);
  await expect(follower.getByRole('status')).toHaveText('Live');
});

test('copies and sends the link', async ({ context, page, phone, panel }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const link = await startSharing(phone);
  await tapButton(phone, 'Send link');
  await expect(panel.getLogEntries('System log')).toHaveText([`Shared Follow my live position: ${link}`]);
  await tapButton(phone, 'Copy link');
  await expect.poll(() => page.evaluate(() => navigator.clipboard.readText())).toBe(link);
});

test('pauses and resumes', async ({ phone, panel }) => {
  await startSharing(phone);
  await tapButton(phone, 'Pause sharing');
  await panel.advanceSeconds(60);
  await expect(getStatistic(phone, 'Last sent')).toContainText('1 min ago');
  await tapButton(phone, 'Resume sharing');
  await panel.advanceSeconds(1);
  await expect(getStatistic(phone, 'Last sent')).toContainText('0 s ago');
});

test('can be stopped from the sign on the map after a restart', async ({ page, phone, panel, follower }) => {
  const link = await startSharing(phone);
  await restartApp(page);
  await panel.advanceSeconds(1);
  await tapButton(phone, 'Sharing live');
  await stopSharing(phone);
  await expect(getVisibleText(phone, 'Sharing stopped')).toBeVisible();
  await follower.goto(link);
  await expect(follower.getByRole('heading', { name: 'Sharing ended' })).toBeVisible();
});

test('says that a stop while offline is pending, until it is back online', async ({ phone, panel }) => {
  await startSharing(phone);
  await panel.selectOption('Network', 'Airplane mode');
  await stopSharing(phone);
  const notice = getVisibleText(phone, 'Your last position is still visible');
  await expect(notice).toBeVisible();
  await panel.selectOption('Network', 'Online');
  await expect(notice).toBeHidden();
});

test('warns before the selected duration ends', async ({ page, phone }) => {
  await startSharing(phone, '1 h');
  await expect(getStatistic(phone, 'Ends in 1 h')).toContainText('9:00');
  await restartAppAfter(page, 55 * 60);
  await tapButton(phone, 'Sharing ends in 5 min');
  await expect(getVisibleText(phone, /^Staying out longer/)).toBeVisible();
});

test('shows "Sharing ended" when the server answers 410', async ({ backend, phone, panel }) => {
  await startSharing(phone, '1 h');
  backend.clock.advanceSeconds(3600);
  await panel.advanceSeconds(30);
  await expect(phone.getByRole('alert').filter({ hasText: 'no longer shows' })).toContainText('Sharing ended');
  await expect(getButton(phone, 'Start sharing')).toBeVisible();
});

test.describe('in a build without a backend', () => {
  test.use({ standInState: { preview: { hasBackend: false } } });

  test('says that live share is not available', async ({ phone }) => {
    await tapButton(phone, 'Live share');
    await expect(getVisibleText(phone, /built without a server address/)).toBeVisible();
  });
});
