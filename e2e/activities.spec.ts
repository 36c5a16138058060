import { createPoint, generateWalk } from '../dev/testing/track-records';
import { TEST_START_TIME_MS } from '../dev/testing/test-time';
import { dragAcross, getActivityCard, importActivities, shareFile } from './support/activities';
import { expect, test } from './support/fixtures';
import { getButton, getStatistic, getVisibleText, openTab, tapButton } from './support/phone';
import { recordActivity } from './support/recording';

/** 5.5 km north at 5:00 /km, with a heart rate of 151. */
const RUN = {
  name: 'Tempo run',
  type: 'run' as const,
  points: Array.from({ length: 166 }, (_, index) =>
    createPoint(10 * index, (100 * index) / 3, { ele: 1000 + index, hr: 151 }),
  ),
};

async function swipeAndDelete(phone, name) {
  await dragAcross(getActivityCard(phone, name), 0.8, 0.3);
  await tapButton(phone, `Delete ${name}`);
}

async function returnToList(phone) {
  await tapButton(phone, 'Back');
  await openTab(phone, 'Activities');
}

test('a fresh install has no activities', { tag: '@acceptance-1' }, async ({ phone }) => {
  await openTab(phone, 'Activities');
  await expect(getVisibleText(phone, 'No activities yet')).toBeVisible();
  await expect(getButton(phone, 'Record')).toBeVisible();
});

test('a swipe deletes an activity and its points', { tag: '@acceptance-12' }, async ({ phone, panel }) => {
  await recordActivity(phone, panel, { name: 'Stroll', durationS: 30 });
  await returnToList(phone);
  expect(await panel.countRows('track_points')).toBeGreaterThan(0);
  await swipeAndDelete(phone, 'Stroll');
  await expect(getVisibleText(phone, 'No activities yet')).toBeVisible();
  await expect.poll(() => panel.countRows('track_points'), { timeout: 30_000 }).toBe(0);
});

test('scrolling loads older activities under their month', async ({ phone }) => {
  const walks = Array.from({ length: 33 }, (_, dayCount) => ({
    name: `Walk ${dayCount}`,
    type: 'hike' as const,
    points: generateWalk(3, TEST_START_TIME_MS - dayCount * 86_400_000),
  }));
  await importActivities(phone, walks);
  await openTab(phone, 'Activities');
  await expect(getVisibleText(phone, '12 activities')).toBeVisible();
  await getActivityCard(phone, 'Walk 1').hover();
  await expect(async () => {
    await phone.page().mouse.wheel(0, 2000);
    await expect(getActivityCard(phone, 'Walk 32')).toBeInViewport({ timeout: 500 });
  }).toPass();
});

test.describe('with a run', () => {
  test.beforeEach(({ phone }) => importActivities(phone, [RUN]));

  test('Undo restores an activity that was deleted from its detail screen', async ({ phone }) => {
    await returnToList(phone);
    await getActivityCard(phone, RUN.name).click();
    await tapButton(phone, 'Delete');
    await expect(getVisibleText(phone, 'No activities yet')).toBeVisible();
    await tapButton(phone, 'Undo');
    await expect(getActivityCard(phone, RUN.name)).toBeVisible();
    await expect(phone.getByRole('group', { name: 'This week' })).toContainText('5.5 km');
  });

  test('the list shows a new name and type', async ({ phone }) => {
    await tapButton(phone, 'Rename');
    await phone.getByRole('textbox', { name: 'Name' }).fill('A & B <1>');
    await tapButton(phone, 'Save');
    await tapButton(phone, /^Activity type/);
    await phone.getByRole('radio', { name: 'Bike' }).click();
    await returnToList(phone);
    await expect(getActivityCard(phone, 'A & B <1>')).toContainText('Bike · Today');
  });

  test('the detail screen shows pace and splits', async ({ phone }) => {
    await expect(getStatistic(phone, 'Avg pace')).toContainText('5:00 /km');
    await tapButton(phone, 'Show all 6');
    await expect(getStatistic(phone, 'Split 0.50')).toContainText('5:00');
  });

  test('scrubbing moves the chart values and the marker on the map', async ({ phone }) => {
    await tapButton(phone, 'Open full-screen map');
    const chart = phone.getByRole('img', { name: /^Elevation chart/ });
    const readMarkerY = async () => (await phone.locator('[data-marker^="cursor"]').boundingBox()).y;
    await dragAcross(chart, 0.5, 0.1);
    const southernY = await readMarkerY();
    await dragAcross(chart, 0.5, 0.99);
    await expect(getVisibleText(phone, '1,165 m')).toBeVisible();
    await expect(phone.getByRole('slider')).toHaveAttribute('aria-valuetext', '5.5 km');
    await expect.poll(readMarkerY).toBeLessThan(southernY - 100);
  });

  test('a lower maximum heart rate moves the time into a higher zone', async ({ phone }) => {
    await expect(phone.getByRole('group', { name: /^Zone 3/ })).toContainText('27:30');
    await tapButton(phone, 'Decrease maximum heart rate');
    await expect(getVisibleText(phone, '189 bpm')).toBeVisible();
    await tapButton(phone, 'Decrease maximum heart rate');
    await expect(phone.getByRole('group', { name: /^Zone 4/ })).toContainText('27:30');
  });

  test('Export GPX shares every point with its heart rate', async ({ phone }) => {
    const { name, bytes } = await shareFile(phone, 'Export GPX');
    expect(name).toBe('Tempo run.gpx');
    expect(String(bytes).match(/<gpxtpx:hr>151</g)).toHaveLength(RUN.points.length);
  });

  test('Use as route opens a route of the same length', async ({ phone }) => {
    await tapButton(phone, 'Use as route');
    await expect(getButton(phone, 'Follow')).toBeVisible();
    await expect(phone.getByRole('group', { name: /: 5\.5 km/ })).toBeVisible();
  });

  test('a trim gives the distance that its preview showed', async ({ phone }) => {
    await tapButton(phone, 'Trim start or end');
    await tapButton(phone, 'Increase Start');
    await dragAcross(phone.getByRole('slider', { name: 'End of the kept part' }), 0.5, -6);
    await expect(getStatistic(phone, 'Distance kept')).toContainText('2.8 km');
    await tapButton(phone, 'Trim activity');
    await tapButton(phone.getByRole('dialog'), 'Trim');
    await expect(getStatistic(phone, 'Distance')).toContainText('2.8 km');
  });

  test('Share image shares a PNG file', async ({ phone }) => {
    await tapButton(phone, 'Share image');
    await phone.getByRole('radio', { name: 'Night' }).click();
    const { name, bytes } = await shareFile(phone, 'Share image');
    expect([name, bytes.toString('latin1', 1, 4)]).toEqual(['Tempo run.png', 'PNG']);
  });
});
