import { toPosition, toSegment } from '../dev/testing/route-fixtures';
import { expect, test } from './support/fixtures';
import { advanceWithScreenOff, setGpsOffset, setGpsSignal, walkStoredRoute, walkStraight } from './support/gps';
import { getButton, getStatistic, getVisibleText, openTab, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { startRecording } from './support/recording';
import { followRoute, importRoute } from './support/routes';

const SPEED_MPS = 10;
const ROUTE = {
  name: 'North ridge',
  segments: [
    toSegment([
      [0, 0, 1000],
      [0, 1000, 1100],
    ]),
  ],
  waypoints: [{ name: 'Spring', ...toPosition([0, 505]) }],
};

async function startFollowing(phone, panel) {
  await importRoute(phone, ROUTE);
  await followRoute(phone);
  await expect(getButton(phone, 'Stop navigation')).toBeVisible();
  await walkStoredRoute(panel, SPEED_MPS);
  await panel.advanceSeconds(2);
}

test(
  'an alert sounds after two fixes off the route, and clears',
  { tag: '@acceptance-4' },
  async ({ phone, panel }) => {
    await startFollowing(phone, panel);
    await setGpsOffset(panel, 80);
    await panel.advanceSeconds(1);
    await expect(panel.getLogEntries('Alert log')).toHaveCount(0);
    await panel.advanceSeconds(1);
    await expect(panel.getLogEntries('Alert log')).toHaveText(['offRoute, sound, vibration']);
    await expect(getVisibleText(phone, '80 m off route')).toBeVisible();
    await expect(getVisibleText(phone, 'Head west to rejoin')).toBeVisible();

    await setGpsOffset(panel, 0);
    await panel.advanceSeconds(1);
    await expect(getVisibleText(phone, /off route$/)).toBeHidden();
    await expect(panel.getLogEntries('Alert log')).toHaveText([/^offRoute/, /^onRoute/]);
  },
);

test('one alert fires on approaching a waypoint', { tag: '@acceptance-5' }, async ({ phone, panel }) => {
  await startFollowing(phone, panel);
  await advanceWithScreenOff(panel, 38);
  await expect(phone.getByRole('heading', { name: 'Spring in 105 m' })).toBeVisible();
  await expect(panel.getLogEntries('Alert log')).toHaveCount(0);
  await panel.advanceSeconds(1);
  await expect(getVisibleText(phone, 'Spring is nearby')).toBeVisible();
  await advanceWithScreenOff(panel, 30);
  await expect(panel.getLogEntries('Alert log')).toHaveText(['waypoint, sound, vibration']);
});

test('the banner mutes the repeating alert', async ({ phone, panel }) => {
  await startFollowing(phone, panel);
  await setGpsOffset(panel, 80);
  await panel.advanceSeconds(2);
  await tapButton(phone, 'Mute until back on route');
  await advanceWithScreenOff(panel, 70);
  await expect(panel.getLogEntries('Alert log').filter({ hasText: 'offRoute' })).toHaveCount(1);
});

test('the overlay sets the threshold and spoken alerts', async ({ phone, panel }) => {
  await startFollowing(phone, panel);
  await tapButton(phone, 'Alert settings');
  await tapButton(phone, 'Decrease Off-route distance');
  await phone.getByRole('switch', { name: 'Spoken alerts' }).click();
  await expect(phone.getByRole('switch', { name: 'Spoken alerts' })).toBeChecked();
  await setGpsOffset(panel, 42);
  await advanceWithScreenOff(panel, 2);
  await expect(panel.getLogEntries('Speech log')).toHaveText(['Off route, 40 meters, the route is to your left']);
});

test('Settings tests an alert with the chosen outputs', async ({ phone, panel }) => {
  await openTab(phone, 'Settings');
  await phone.getByRole('switch', { name: 'Sound' }).click();
  await expect(phone.getByRole('switch', { name: 'Sound' })).not.toBeChecked();
  await tapButton(phone, 'Test alert: Waypoint');
  await expect(panel.getLogEntries('Alert log')).toHaveText(['waypoint, vibration']);
});

test('paused navigation keeps its progress through a restart', async ({ page, phone, panel }) => {
  await startFollowing(phone, panel);
  await advanceWithScreenOff(panel, 28);
  await tapButton(phone, 'Show more');
  await tapButton(phone, /^Pause navigation/);
  await expect(panel.getLogEntries('Location request')).toHaveText(['Updates: foreground']);
  await restartApp(page);
  await tapButton(phone, 'Resume navigation');
  await expect(getStatistic(phone, 'Remaining')).toContainText('700 m');
  await expect(getStatistic(phone, 'Ascent left')).toContainText('70 m');
});

test('lost GPS is shown', async ({ phone, panel }) => {
  await startFollowing(phone, panel);
  await setGpsSignal(panel, 'Lost');
  await panel.advanceSeconds(25);
  await expect(getVisibleText(phone, 'GPS signal lost')).toBeVisible();
});

test('walking backward offers to reverse', async ({ phone, panel }) => {
  await startFollowing(phone, panel);
  await advanceWithScreenOff(panel, 33);
  await walkStraight(panel, 180, SPEED_MPS);
  await advanceWithScreenOff(panel, 15);
  await tapButton(phone, 'Reverse');
  await expect(getStatistic(phone, 'Remaining')).toContainText('200 m');
});

test('arrival is announced, and navigation ends from there', async ({ phone, panel }) => {
  await startFollowing(phone, panel);
  await advanceWithScreenOff(panel, 100);
  await expect(getVisibleText(phone, 'You have arrived')).toBeVisible();
  await tapButton(phone, 'End navigation');
  await expect(getButton(phone, 'Follow route')).toBeVisible();
});

test('Backtrack leads back to the start of the recording', async ({ phone, panel }) => {
  await startRecording(phone);
  await walkStraight(panel, 0, 5);
  await advanceWithScreenOff(panel, 60);
  await tapButton(phone, 'Show more');
  await tapButton(phone, 'Backtrack');
  await expect(getStatistic(phone, 'Remaining')).toHaveAccessibleName(/^Remaining: 29\d m$/);
  await walkStraight(panel, 180, 5);
  await advanceWithScreenOff(panel, 58);
  await expect(getVisibleText(phone, 'You have arrived')).toBeVisible();
});

test.describe('a quarter of an hour before sunset', () => {
  test.use({ standInState: { clock: { nowMs: Date.UTC(2027, 5, 12, 19, 5), speedFactor: 0 } } });

  test('a nearer destination removes the sunset warning', async ({ phone, panel }) => {
    await startFollowing(phone, panel);
    await expect(getVisibleText(phone, /^Arrival is after sunset/)).toBeVisible();
    await tapButton(phone, 'Show more');
    await tapButton(phone, /^Today’s destination/);
    await phone.getByRole('radio', { name: /^Spring/ }).click();
    await expect(getStatistic(phone, 'Remaining')).toContainText('485 m');
    await expect(getVisibleText(phone, /after sunset/i)).toBeHidden();
  });
});
