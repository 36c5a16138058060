import { computeDestination } from '../core/geo/sphere';
import { expect, test } from './support/fixtures';
import { walkStraight } from './support/gps';
import { getButton, getStatistic, getVisibleText, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { startRecording } from './support/recording';
import { pairSensors, POWER_METER_NAME } from './support/sensors';
import { openTool, readClipboard, saveWaypointWithGisTool, selectRadio } from './support/tools';

const POSITION = { lat: 46.56, lon: 8.34 };

test.use({ permissions: ['clipboard-read', 'clipboard-write'], standInState: { gps: { position: POSITION } } });

test('copies the current position from the hub', async ({ phone, panel }) => {
  await tapButton(phone, 'Tools');
  await panel.advanceSeconds(1);
  await tapButton(phone, /Decimal degrees$/);
  await expect.poll(() => readClipboard(phone)).toBe('46.56, 8.34');
});

test.describe('dashboard', () => {
  test('keeps added, removed and reordered tiles after a restart', async ({ phone }) => {
    const expectedTiles = ['Time', 'Speed', 'Distance', 'Elevation', 'Heart rate', 'Sunset', 'Pace'];
    await openTool(phone, 'Dashboard');
    await tapButton(phone, 'Edit tiles');
    await tapButton(phone, 'Add Pace');
    await tapButton(phone, 'Remove Ascent');
    await tapButton(phone, 'Move Time up');
    await tapButton(phone, 'Back');
    await expect(phone.getByRole('group')).toContainText(expectedTiles);
    await restartApp(phone.page());
    await openTool(phone, 'Dashboard');
    await expect(phone.getByRole('group')).toHaveText(expectedTiles.map((label) => new RegExp(label)));
  });

  test('shows live values, and the reason for a missing one', async ({ phone, panel }) => {
    await pairSensors(phone, POWER_METER_NAME);
    await startRecording(phone);
    await openTool(phone, 'Dashboard');
    await tapButton(phone, 'Edit tiles');
    await tapButton(phone, 'Add 3 s power');
    await tapButton(phone, 'Back');
    await walkStraight(panel, 0, 2);
    await panel.advanceSeconds(12);
    await expect(getStatistic(phone, 'Time')).toContainText('0:12');
    await expect(getStatistic(phone, 'Speed')).toContainText('7.2 km/h');
    await expect(getStatistic(phone, '3 s power')).toContainText(/\d+\sW/);
    await expect(getStatistic(phone, 'Heart rate')).toHaveAccessibleName('Heart rate: –, No sensor');
  });
});

test.describe('compass', () => {
  test('removes the declination for magnetic north', async ({ phone, panel }) => {
    await panel.setNumber('Magnetic heading', 90);
    await openTool(phone, 'Compass');
    await panel.advanceSeconds(1);
    await expect(getVisibleText(phone, 'Declination 3.6° east')).toBeVisible();
    await expect(getStatistic(phone, 'Heading')).toHaveText('94° E');
    await selectRadio(phone, 'Magnetic north');
    await expect(getStatistic(phone, 'Heading')).toHaveText('90° E');
  });

  test('turns the dial the short way across north', async ({ phone, panel }) => {
    await panel.setNumber('Magnetic heading', 2);
    await openTool(phone, 'Compass');
    await selectRadio(phone, 'Magnetic north');
    const readRotationDeg = () =>
      phone.getByTestId('compass-dial').evaluate((dial) => parseFloat(dial.style.transform.replace('rotate(', '')));
    await expect.poll(readRotationDeg).toBeCloseTo(-2);
    await panel.setNumber('Magnetic heading', 358);
    await expect.poll(readRotationDeg).toBeCloseTo(2);
  });

  test('points to a chosen waypoint', async ({ phone, panel }) => {
    await panel.setNumber('Magnetic heading', 56);
    await saveWaypointWithGisTool(phone, 'Raven Pike', computeDestination(POSITION, 90, 1700));
    await tapButton(phone, /^Compass/);
    await panel.advanceSeconds(1);
    await tapButton(phone, /^Point to a waypoint/);
    await tapButton(phone.getByRole('dialog'), /^Raven Pike/);
    await expect(getStatistic(phone, 'Distance')).toContainText('1.7 km');
    await expect(getStatistic(phone, 'Turn')).toContainText('30° right');
  });

  test('stops the sensors when the screen closes', async ({ phone, panel }) => {
    await openTool(phone, 'Compass');
    await expect(panel.getLogEntries('Motion sensors')).toHaveText('Sensors running');
    await tapButton(phone, 'Back');
    await expect(panel.getLogEntries('Motion sensors')).toHaveText('Sensors stopped');
  });
});

test('measures pitch and roll from the level that was set', async ({ phone, panel }) => {
  await openTool(phone, 'Artificial horizon');
  await panel.setNumber('Pitch', 30);
  await expect(getStatistic(phone, 'Pitch')).toContainText('30° up');
  await tapButton(phone, 'Set level');
  await expect(getButton(phone, 'Reset')).toBeEnabled();
  await panel.setNumber('Pitch', 25);
  await expect(getStatistic(phone, 'Pitch')).toContainText('5° down');
  await expect(getStatistic(phone, 'Roll')).toContainText('0° level');
});

test.describe('without motion sensors', () => {
  test.use({ standInState: { motion: { hardware: 'none' } } });

  test('hides the artificial horizon', async ({ phone }) => {
    await tapButton(phone, 'Tools');
    await expect(getButton(phone, /^Compass/)).toBeVisible();
    await expect(getButton(phone, /^Artificial horizon/)).toBeHidden();
  });

  test('shows the GPS course on the compass', async ({ phone, panel }) => {
    await openTool(phone, 'Compass');
    await walkStraight(panel, 135);
    await panel.advanceSeconds(3);
    await expect(getStatistic(phone, 'Heading')).toHaveText('135° SE');
  });
});
