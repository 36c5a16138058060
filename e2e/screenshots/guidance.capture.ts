import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import { expect, test } from '../support/fixtures';
import { advanceWithScreenOff, setGpsOffset, setGpsSignal, walkSampleTrail } from '../support/gps';
import { getButton, openTab, tapButton } from '../support/phone';
import { startRecording } from '../support/recording';
import { followRoute, importRoute } from '../support/routes';
import { captureState } from './capture-state';

const LONG_NAME = 'Alder Bridge to Raven Pike by the old drovers’ road and tarn';
const { name, geometry, waypoints } = MAIN_TRAIL;

async function startFollowing(phone, route) {
  await importRoute(phone, route);
  await followRoute(phone);
  await expect(getButton(phone, 'Stop navigation')).toBeVisible();
  await expect(phone.getByText('Route saved')).toBeHidden({ timeout: 20_000 });
}

test('following a route', async ({ phone, panel }) => {
  await startFollowing(phone, { name, segments: [geometry], waypoints });
  await startRecording(phone);
  await walkSampleTrail(panel, 4);
  await advanceWithScreenOff(panel, 270);
  await panel.advanceSeconds(1);
  await captureState(phone, 'guidance-waypoint');
  await advanceWithScreenOff(panel, 100);
  await captureState(phone, 'guidance-following', { isDense: true });
  await setGpsOffset(panel, 160);
  await panel.advanceSeconds(3);
  await captureState(phone, 'guidance-off-route', { isDense: true });
});

test('guidance options', async ({ phone, panel }) => {
  await startFollowing(phone, { name, segments: [geometry], waypoints });
  await startRecording(phone);
  await panel.advanceSeconds(2);
  await tapButton(phone, 'Alert settings');
  await captureState(phone, 'guidance-alert-settings', { isDense: true });
  await tapButton(phone, 'Close');
  await tapButton(phone, 'Show more');
  await captureState(phone, 'guidance-expanded', { isDense: true });
  await tapButton(phone, /^Today’s destination/);
  await captureState(phone, 'guidance-destination');
  await tapButton(phone, 'Close');
  await tapButton(phone, /^Pause navigation/);
  await captureState(phone, 'guidance-paused', { isDense: true });
  await tapButton(phone, 'Stop navigation');
  await captureState(phone, 'guidance-stop');
});

test('a route with a gap and no elevation', async ({ phone, panel }) => {
  const flatGeometry = geometry.map(([lon, lat]) => [lon, lat]);
  const getPart = (start, end) => flatGeometry.slice(start * geometry.length, end * geometry.length);
  await startFollowing(phone, { name, segments: [getPart(0.03, 0.06), getPart(0.1, 0.13)] });
  await panel.advanceSeconds(2);
  await captureState(phone, 'guidance-join');
  await walkSampleTrail(panel, 10);
  await advanceWithScreenOff(panel, 122);
  await captureState(phone, 'guidance-gap', { isDense: true });
  await advanceWithScreenOff(panel, 65);
  await captureState(phone, 'guidance-arrived');
  await setGpsSignal(panel, 'Lost');
  await panel.advanceSeconds(25);
  await captureState(phone, 'guidance-gps-lost');
  await panel.selectOption('Location permission', 'Denied');
  await captureState(phone, 'guidance-location-denied');
});

test.describe('in the evening', () => {
  test.use({ standInState: { clock: { nowMs: Date.UTC(2027, 5, 12, 19, 15), speedFactor: 0 } } });

  test('long names and imperial units', async ({ phone, panel }) => {
    await openTab(phone, 'Settings');
    await tapButton(phone, /^Units/);
    await phone.getByRole('radio', { name: /^Imperial/ }).click();
    await getButton(phone, 'Test alert: Waypoint').scrollIntoViewIfNeeded();
    await captureState(phone, 'settings-alerts');
    await startFollowing(phone, {
      name: LONG_NAME,
      segments: [geometry],
      waypoints: [{ ...waypoints[2], name: LONG_NAME }],
    });
    await tapButton(phone, 'Show more');
    await tapButton(phone, 'Reverse direction');
    await walkSampleTrail(panel, 10);
    await advanceWithScreenOff(panel, 40);
    await captureState(phone, 'guidance-reverse-offer');
    await tapButton(phone, 'Reverse');
    await tapButton(phone, 'Show more');
    await tapButton(phone, /^Today’s destination/);
    await phone.getByRole('radio', { name: LONG_NAME }).click();
    await tapButton(phone, 'Show less');
    await captureState(phone, 'guidance-sunset', { isDense: true });
  });
});
