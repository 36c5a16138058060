import { computeDestination } from '../../core/geo/sphere';
import { expect, test } from '../support/fixtures';
import { walkSampleTrail } from '../support/gps';
import { getButton, openTab, tapButton } from '../support/phone';
import { startRecording } from '../support/recording';
import { BIKE_SENSOR_NAME, pairSensors, POWER_METER_NAME, STRAP_NAME } from '../support/sensors';
import { closeTool, getField, openTool, pastePoints, saveWaypointWithGisTool, selectRadio } from '../support/tools';
import { captureState } from './capture-state';

const LONG_NAME = 'Upper Heron Tarn bivouac shelter below the Raven Pike saddle';
const POSITION = { lat: 46.56, lon: 8.34 };

test.use({ standInState: { gps: { position: POSITION } } });

test('hub and instruments', async ({ phone, panel }) => {
  await saveWaypointWithGisTool(phone, LONG_NAME, computeDestination(POSITION, 338, 1700));
  await expect(phone.getByText('Waypoint saved')).toBeHidden();
  await panel.advanceSeconds(2);
  await expect(getButton(phone, / UTM$/)).toBeVisible();
  await captureState(phone, 'tools', { isDense: true });
  await tapButton(phone, /^Artificial horizon/);
  await panel.setNumber('Pitch', 4);
  await panel.setNumber('Roll', 12);
  await captureState(phone, 'horizon', { isDense: true });
  await tapButton(phone, 'Back');
  await tapButton(phone, /^Compass/);
  await captureState(phone, 'compass', { isDense: true });
  await tapButton(phone, /^Point to a waypoint/);
  await captureState(phone, 'compass-waypoints');
  await tapButton(phone, new RegExp(`^${LONG_NAME}`));
  await panel.advanceSeconds(1);
  await captureState(phone, 'compass-target', { isDense: true });
  await panel.setChecked('Magnet nearby', true);
  await captureState(phone, 'compass-calibration');
});

test('GIS tool', async ({ phone, panel }) => {
  await panel.advanceSeconds(2);
  await openTool(phone, 'GIS tool');
  await captureState(phone, 'gis-empty');
  await pastePoints(phone, { A: '95', B: '46 30.5' });
  await captureState(phone, 'gis-errors');
  await pastePoints(phone, { A: '0, 0', B: '0, 1' });
  await captureState(phone, 'gis-distance', { isDense: true });
  await selectRadio(phone, 'Intersection');
  await pastePoints(phone, { A: '46.55, 8.32', B: '46.556, 8.335', C: '46.57, 8.34', D: '46.55, 8.365' });
  await getButton(phone, 'Show on map').scrollIntoViewIfNeeded();
  await captureState(phone, 'gis-lines');
  await tapButton(phone, 'Show on map');
  await captureState(phone, 'gis-map');
  await tapButton(phone, 'Done');
  await selectRadio(phone, 'Two bearings');
  await getField(phone, 'Bearing from A').fill('300');
  await getField(phone, 'Bearing from B').fill('80');
  await getButton(phone, 'Show on map').scrollIntoViewIfNeeded();
  await captureState(phone, 'gis-no-intersection');
  await selectRadio(phone, 'Project');
  await getField(phone, 'Distance').fill('850');
  await getButton(phone, 'Show on map').scrollIntoViewIfNeeded();
  await captureState(phone, 'gis-projection');
  await selectRadio(phone, 'Convert');
  await pastePoints(phone, { A: '-43.59503, 170.14184' });
  await expect(getButton(phone, / UTM$/)).toBeVisible();
  await captureState(phone, 'gis-conversion', { isDense: true });
  await pastePoints(phone, { A: '18S 640000 4350000' });
  await expect(getButton(phone, 'Read S as south')).toBeVisible();
  await captureState(phone, 'gis-band-s', { isDense: true });
  await pastePoints(phone, { A: '46.56, 8.34' });
  await tapButton(phone, 'Choose point A');
  await panel.advanceSeconds(1);
  await captureState(phone, 'position-picker');
  await tapButton(phone, /^Point on the map/);
  await captureState(phone, 'position-picker-map');
});

test('dashboard', async ({ phone, panel }) => {
  await openTool(phone, 'Dashboard');
  await panel.advanceSeconds(3);
  await captureState(phone, 'dashboard-idle');
  await tapButton(phone, 'Edit tiles');
  await captureState(phone, 'dashboard-edit', { isDense: true });
  for (const label of ['Ascent', 'Sunset']) await tapButton(phone, `Remove ${label}`);
  for (const label of ['Cadence', '3 s power', 'Vertical speed', 'Coordinates', 'Heading', 'Distance left']) {
    await tapButton(phone, `Add ${label}`);
  }
  await tapButton(phone, 'Back');
  await expect(getButton(phone, 'Edit tiles')).toBeVisible();
  await closeTool(phone);
  await pairSensors(phone, STRAP_NAME, BIKE_SENSOR_NAME, POWER_METER_NAME);
  await startRecording(phone);
  await walkSampleTrail(panel, 6);
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: /^Imperial/ }).click();
  await openTab(phone, 'Map');
  await openTool(phone, 'Dashboard');
  await panel.advanceSeconds(70);
  await captureState(phone, 'dashboard', { isDense: true });
  await phone.getByText('Distance left').scrollIntoViewIfNeeded();
  await captureState(phone, 'dashboard-scrolled', { isDense: true });
});

test.describe('without location or motion sensors', () => {
  test.use({ standInState: { motion: { hardware: 'none' }, 'location-system': { permission: 'denied' } } });

  test('hub, compass and empty dashboard', async ({ phone }) => {
    await tapButton(phone, 'Tools');
    await captureState(phone, 'tools-unavailable');
    await tapButton(phone, /^Compass/);
    await captureState(phone, 'compass-unavailable');
    await tapButton(phone, 'Back');
    await tapButton(phone, /^Dashboard/);
    await captureState(phone, 'dashboard-denied');
    await tapButton(phone, 'Edit tiles');
    for (const label of ['Speed', 'Time', 'Distance', 'Elevation', 'Ascent', 'Heart rate', 'Sunset']) {
      await tapButton(phone, `Remove ${label}`);
    }
    await tapButton(phone, 'Back');
    await captureState(phone, 'dashboard-empty');
  });
});
