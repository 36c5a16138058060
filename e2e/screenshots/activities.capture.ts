import { writeFileSync } from 'node:fs';
import { createTrailActivity } from '../../dev/sample-day/trail-activity';
import { MAIN_TRAIL, SAMPLE_TRAILS } from '../../dev/terrain/sample-trails';
import { createPoint, generateWalk } from '../../dev/testing/track-records';
import { TEST_START_TIME_MS } from '../../dev/testing/test-time';
import { dragAcross, getActivityCard, importActivities, shareFile } from '../support/activities';
import { expect, test } from '../support/fixtures';
import { setGpsSignal } from '../support/gps';
import { getButton, getVisibleText, openTab, tapButton } from '../support/phone';
import { recordActivity } from '../support/recording';
import { pickFile } from '../support/routes';
import { captureState } from './capture-state';

const HOUR_MS = 3_600_000;
const LONG_NAME = 'Alder valley gravel loop by the old sheepfold and Larch Wood';

function scrollToTop(locator) {
  return locator.evaluate((element) => {
    let scroller = element;
    while (getComputedStyle(scroller).overflowY !== 'auto') scroller = scroller.parentElement;
    scroller.scrollTop += element.getBoundingClientRect().top - scroller.getBoundingClientRect().top - 36;
  });
}

async function importAndSettle(phone, activities) {
  await importActivities(phone, activities);
  await expect(phone.getByText(/activit\w+ saved$/i)).toBeHidden();
}

test('activity list', async ({ phone }) => {
  await openTab(phone, 'Activities');
  await captureState(phone, 'activities-empty', { isDense: true });
  await importAndSettle(
    phone,
    SAMPLE_TRAILS.map((trail, index) =>
      createTrailActivity(trail, TEST_START_TIME_MS - (25 + 20 * index * index) * HOUR_MS),
    ),
  );
  await openTab(phone, 'Activities');
  await captureState(phone, 'activities', { isDense: true });
  await dragAcross(getActivityCard(phone, SAMPLE_TRAILS[2].name), 0.8, 0.3);
  await captureState(phone, 'activities-swiped');
  await tapButton(phone, `Delete ${SAMPLE_TRAILS[2].name}`);
  await captureState(phone, 'activities-deleted');
});

test('activity detail', async ({ phone }) => {
  await importAndSettle(phone, [createTrailActivity(MAIN_TRAIL, TEST_START_TIME_MS - 25 * HOUR_MS)]);
  await captureState(phone, 'activity-detail', { isDense: true });
  await dragAcross(phone.getByRole('img', { name: /^Elevation chart/ }), 0.1, 0.3);
  await scrollToTop(getVisibleText(phone, 'Along the way'));
  await captureState(phone, 'activity-charts', { isDense: true });
  await scrollToTop(getVisibleText(phone, 'Heart rate zones'));
  await captureState(phone, 'activity-zones', { isDense: true });
  await tapButton(phone, 'Open full-screen map');
  await dragAcross(phone.getByRole('img', { name: /^Elevation chart/ }), 0.1, 0.3);
  await captureState(phone, 'activity-map', { isDense: true });
});

test('activity trim and share', async ({ phone }) => {
  await importAndSettle(phone, [createTrailActivity(MAIN_TRAIL, TEST_START_TIME_MS - 25 * HOUR_MS)]);
  await tapButton(phone, 'Trim start or end');
  await dragAcross(phone.getByRole('slider', { name: 'End of the kept part' }), 0.5, -3);
  await captureState(phone, 'activity-trim', { isDense: true });
  await tapButton(phone, 'Trim activity');
  await captureState(phone, 'activity-trim-confirm');
  await tapButton(phone, 'Cancel');
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Share image');
  await captureState(phone, 'activity-share', { isDense: true });
  writeFileSync('screenshots/activity-shared-image.png', (await shareFile(phone, 'Share image')).bytes);
});

test('long name, imperial units and every sensor', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: /Imperial/ }).click();
  await importAndSettle(phone, [{ ...createTrailActivity(SAMPLE_TRAILS[2], TEST_START_TIME_MS), name: LONG_NAME }]);
  await captureState(phone, 'activity-imperial', { isDense: true });
  await scrollToTop(phone.getByRole('img', { name: /^Cadence chart/ }));
  await captureState(phone, 'activity-imperial-splits', { isDense: true });
  await tapButton(phone, 'Open full-screen map');
  await captureState(phone, 'activity-imperial-map', { isDense: true });
});

test('activity without distance', async ({ phone }) => {
  const points = generateWalk(1800).map(({ hr, powerW }, timeS) =>
    createPoint(timeS, 0, { hr: timeS > 700 && timeS < 850 ? null : hr, powerW }),
  );
  await importAndSettle(phone, [{ name: 'Indoor trainer', type: 'bike', points }]);
  await captureState(phone, 'activity-indoor');
  await scrollToTop(getVisibleText(phone, 'Along the way'));
  await captureState(phone, 'activity-indoor-charts');
});

test('activity without GPS', async ({ phone, panel }) => {
  await setGpsSignal(panel, 'Lost');
  await recordActivity(phone, panel, { name: 'Climbing gym', type: 'Other', durationS: 40 });
  await captureState(phone, 'activity-no-gps');
});

test('user data', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await scrollToTop(getVisibleText(phone, 'Your data'));
  await captureState(phone, 'user-data', { isDense: true });
  await tapButton(phone, /^Restore a backup/);
  await captureState(phone, 'user-data-restore');
  await pickFile(phone, 'Choose file', 'notes.txt', 'text');
  await expect(getVisibleText(phone, 'Couldn’t restore')).toBeVisible();
  await captureState(phone, 'user-data-restore-error');
  // A read that never ends keeps the progress row on screen.
  await phone.page().evaluate(() => (Blob.prototype.arrayBuffer = () => new Promise(() => {})));
  await pickFile(phone, 'Choose file', 'backup.zip', 'text');
  await expect(getVisibleText(phone, 'Restoring')).toBeVisible();
  await captureState(phone, 'user-data-progress', { isDense: true });
  await getButton(phone, 'Delete all data').click();
  await captureState(phone, 'user-data-wipe', { isDense: true });
});
