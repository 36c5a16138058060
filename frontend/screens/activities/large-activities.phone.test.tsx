import { copyActivity } from '@tarnway/dev/testing/copy-activity';
import { listNativeViews, renderPhoneApp, runAndSettle, startPhoneRuntime } from '@tarnway/dev/testing/phone/phone-app';
import { storeActivity } from '@tarnway/dev/testing/stored-activities';
import { generateWalk } from '@tarnway/dev/testing/track-records';
import { screen } from '@testing-library/react-native';

let runtime;

function storeWalk(pointCount) {
  return storeActivity(runtime, { name: 'Long walk', type: 'hike', points: generateWalk(pointCount) });
}

async function copyActivities(firstDayCount, endDayCount) {
  for (let dayCount = firstDayCount; dayCount < endDayCount; dayCount++) await copyActivity(runtime, dayCount);
}

/** Starts the UI, opens a screen that shows a walk, and counts the native views of the whole app. */
async function countViews(screenName, parameters) {
  const navigation = await renderPhoneApp(runtime);
  await runAndSettle(() => navigation.navigate(screenName, parameters));
  expect(screen.queryAllByText('Long walk').length).toBeGreaterThan(0);
  const viewCount = listNativeViews().length;
  screen.unmount();
  return viewCount;
}

beforeAll(async () => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  runtime = await startPhoneRuntime();
  // Storing the test data must not wait for fake timers.
  jest.spyOn(runtime.services.clock, 'yieldToEventLoop').mockResolvedValue();
});

it('lists 5,000 activities with under 1.5 times the views of 50', async () => {
  await storeWalk(5);
  await copyActivities(1, 50);
  const smallViewCount = await countViews('Tabs', { screen: 'Activities' });
  await copyActivities(50, 5000);

  const largeViewCount = await countViews('Tabs', { screen: 'Activities' });

  expect(largeViewCount / smallViewCount).toBeLessThan(1.5);
});

it('shows an activity of 100,000 points with under twice the views of one of 1,000', async () => {
  const smallViewCount = await countViews('ActivityDetail', { activityId: await storeWalk(1000) });

  const largeViewCount = await countViews('ActivityDetail', { activityId: await storeWalk(100_000) });

  expect(largeViewCount / smallViewCount).toBeLessThan(2);
});
