/** One outing of a new user. Each test continues on the screen where the previous one ended. */
import { expect, test, type Locator, type Page } from '@playwright/test';
import { getActivityCard } from './support/activities';
import { getCoordinates } from './support/backend';
import { ControlPanel } from './support/control-panel';
import { advanceWithScreenOff, setGpsOffset, walkStoredRoute } from './support/gps';
import { restartAppAfter, startSharing } from './support/live-share';
import { getTiles } from './support/map';
import { downloadRouteCorridor } from './support/offline-packs';
import { getButton, getStatistic, getVisibleText, openTab, tapButton } from './support/phone';
import { getPhone, openPreview } from './support/preview';
import { startRecording } from './support/recording';
import { searchNearPlace } from './support/route-search';
import { pairSensors, STRAP_NAME } from './support/sensors';
import { linkStravaFromActivity, uploadToSite } from './support/uploads';

const ROUTE_NAME = 'Heron Tarn run';
const ACTIVITY_NAME = 'Around the tarn';
const SPEED_MPS = 5;

let page: Page;
let follower: Page;
let phone: Locator;
let panel: ControlPanel;
const pageErrors: Error[] = [];

function getAlerts(type: string) {
  return panel.getLogEntries('Alert log').filter({ hasText: type });
}

test.describe.configure({ mode: 'serial' });

test.beforeAll(async ({ browser }) => {
  page = await browser.newPage();
  follower = await browser.newPage();
  phone = getPhone(page);
  panel = new ControlPanel(page);
  page.on('pageerror', (error) => pageErrors.push(error));
  await openPreview(page, { 'location-system': { permission: 'undetermined', isBackgroundGranted: false } });
});

test.afterEach(() => expect(pageErrors).toEqual([]));

test.afterAll(() => Promise.all([page.close(), follower.close()]));

test('allows location after an explanation', async () => {
  await tapButton(phone, 'Allow');
  await expect(getVisibleText(phone, 'Hear an alert when you stray')).toBeVisible();
  await tapButton(phone, 'Continue');
  await expect(getVisibleText(phone, 'GPS ready')).toBeVisible();
});

test('finds a route and opens it', async () => {
  await tapButton(phone, 'Follow route');
  await tapButton(phone, 'Find routes');
  await searchNearPlace(phone, 'Heron Tarn');
  await tapButton(phone, `Save ${ROUTE_NAME}`);
  await expect(getVisibleText(phone, 'Saved')).toBeVisible();
  await getVisibleText(phone, ROUTE_NAME).click();
  await expect(getButton(phone, 'Follow')).toBeVisible();
});

test('downloads the map along the route', async () => {
  await downloadRouteCorridor(phone);
  await expect(getButton(phone, 'Download along route')).toBeHidden();
});

test('pairs a heart rate strap', async () => {
  await tapButton(phone, 'Back');
  await phone.getByRole('heading', { name: 'Find routes' }).waitFor();
  await tapButton(phone, 'Back');
  await pairSensors(phone, STRAP_NAME);
  expect(await panel.countRows('sensors')).toBe(1);
});

test('shares the position with a follower', async () => {
  await follower.goto(await startSharing(phone));
  await expect(getCoordinates(follower)).toBeVisible();
});

test('keeps the map in airplane mode', async () => {
  await tapButton(phone, 'Back');
  await panel.selectOption('Network', 'Airplane mode');
  await expect(getButton(phone, 'Sharing: no signal')).toBeVisible();
  await expect(getTiles(phone, 'pack').first()).toBeVisible();
});

test('follows the route and records', async () => {
  await tapButton(phone, 'Follow route');
  await getVisibleText(phone, ROUTE_NAME).click();
  await tapButton(phone, 'Follow');
  await expect(getButton(phone, 'Stop navigation')).toBeVisible();
  await walkStoredRoute(panel, SPEED_MPS);
  await startRecording(phone);
  await advanceWithScreenOff(panel, 100);
  await expect(getStatistic(phone, 'Remaining')).toHaveAccessibleName('Remaining: 3.9 km');
});

test('allows background location from its warning', async () => {
  await tapButton(phone, 'Allow always');
  await expect(getVisibleText(phone, 'Your track may have gaps')).toBeHidden();
});

test('reads the speed and the heart rate while following', async () => {
  await expect(getVisibleText(phone, /^1\d\d bpm$/)).toBeVisible();
  await tapButton(phone, 'Show more');
  await expect(getStatistic(phone, 'Speed')).toContainText('18.0');
  await tapButton(phone, 'Show less');
});

test('gets an alert off the route, with every shortcut in reach', async () => {
  await setGpsOffset(panel, -90);
  await advanceWithScreenOff(panel, 3);
  await expect(getAlerts('offRoute')).toHaveCount(1);
  await expect(getVisibleText(phone, /^\d+ m off route$/)).toBeVisible();
  for (const name of ['Layers', 'Tools', 'Live share']) await getButton(phone, name).click({ trial: true });
});

test('clears the alert back on the route', async () => {
  await setGpsOffset(panel, 0);
  await panel.advanceSeconds(5);
  await expect(getAlerts('onRoute')).toHaveCount(1);
  await expect(getVisibleText(phone, /off route$/)).toBeHidden();
});

test('keeps the recording, the navigation and the sharing after process death', async () => {
  const distanceLabel = await getStatistic(phone, 'Distance').getAttribute('aria-label');
  await restartAppAfter(page, 60);
  await expect(getVisibleText(phone, 'Recording was interrupted')).toBeVisible();
  await expect(getStatistic(phone, 'Distance')).toHaveAccessibleName(distanceLabel!);
  await expect(getStatistic(phone, 'Remaining')).toHaveAccessibleName(/^Remaining: 3\.[89] km$/);
  await expect(getButton(phone, 'Sharing: no signal')).toBeVisible();
});

test('resumes the recording', async () => {
  await tapButton(phone, 'Resume');
  await expect(getButton(phone, 'Pause')).toBeVisible();
  await expect(getVisibleText(phone, 'Recording was interrupted')).toBeHidden();
});

test('passes the waypoint and arrives', async () => {
  // A higher speed needs fewer fixes.
  await panel.setNumber('Walking speed (m/s)', 20);
  await advanceWithScreenOff(panel, 200);
  await expect(getAlerts('waypoint')).toHaveCount(1);
  await expect(getVisibleText(phone, 'You have arrived')).toBeVisible();
});

test('sends the latest position when the signal returns', async () => {
  const firstCoordinates = await getCoordinates(follower).innerText();
  await panel.selectOption('Network', 'Online');
  await expect(getCoordinates(follower)).not.toHaveText(firstCoordinates);
});

test('saves the activity, which ends the sharing', async () => {
  await tapButton(phone, 'Stop');
  await phone.getByLabel('Name').fill(ACTIVITY_NAME);
  await phone.getByRole('radio', { name: 'Run' }).click();
  await tapButton(phone, 'Save');
  await expect(getVisibleText(phone, 'Sharing stopped')).toBeVisible();
  await follower.reload();
  await expect(follower.getByRole('heading', { name: 'Sharing ended' })).toBeVisible();
});

test('reviews the distance and the heart rate', async () => {
  await expect(getStatistic(phone, 'Distance')).toHaveAccessibleName(/^Distance: 4\.[34]\d? km/);
  await expect(getStatistic(phone, 'Avg HR')).toHaveAccessibleName(/1\d\d bpm, max 1\d\d$/);
});

test('links Strava and uploads the activity', async () => {
  await linkStravaFromActivity(phone);
  await uploadToSite(phone, 'Strava');
  await expect(panel.getLogEntries('Uploaded activities')).toHaveText([`strava: ${ACTIVITY_NAME}`]);
});

test('ends with the activity listed and GPS off', async () => {
  await tapButton(phone, 'Back');
  await expect(getButton(phone, 'Follow route')).toBeVisible();
  await openTab(phone, 'Activities');
  await expect(getActivityCard(phone, ACTIVITY_NAME)).toBeVisible();
  await expect(panel.getLogEntries('Location request')).toHaveText(['Updates: off']);
});
