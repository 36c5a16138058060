import { generateWalk } from '../dev/testing/track-records';
import { getActivityCard, importActivities, shareFile } from './support/activities';
import { expect, test } from './support/fixtures';
import { getVisibleText, openTab, tapButton } from './support/phone';
import { pickFile } from './support/routes';

async function restoreArchive(phone, bytes) {
  await tapButton(phone, /^Restore a backup/);
  await pickFile(phone, 'Choose file', 'backup.zip', bytes);
}

test.beforeEach(async ({ phone }) => {
  await importActivities(phone, [{ name: 'Ridge walk', type: 'hike', points: generateWalk(600) }]);
  await tapButton(phone, 'Back');
  await openTab(phone, 'Settings');
});

test('a backup restores an activity after a wipe', async ({ phone, panel }) => {
  const { bytes } = await shareFile(phone, /^Export everything/);
  await tapButton(phone, 'Delete all data');
  await tapButton(phone, 'Delete everything');
  await expect(getVisibleText(phone, 'All data deleted')).toBeVisible();
  expect(await panel.countRows('track_points')).toBe(0);
  await restoreArchive(phone, bytes);
  await expect(getVisibleText(phone, 'Restored 1 activity')).toBeVisible();
  await openTab(phone, 'Activities');
  await expect(getActivityCard(phone, 'Ridge walk')).toBeVisible();
});

test('canceling the wipe keeps the data', async ({ phone, panel }) => {
  await tapButton(phone, 'Delete all data');
  await tapButton(phone, 'Cancel');
  expect(await panel.countRows('track_points')).toBe(600);
});

test('a truncated backup is refused with its cause', async ({ phone }) => {
  const { bytes } = await shareFile(phone, /^Export everything/);
  await restoreArchive(phone, bytes.subarray(0, 5000));
  await expect(phone.getByRole('dialog')).toContainText('damaged or incomplete');
});
