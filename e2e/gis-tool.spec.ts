import { expect, test } from './support/fixtures';
import { getStatistic, getVisibleText, tapButton } from './support/phone';
import { getField, openTool, pastePoints, readClipboard, saveWaypointWithGisTool, selectRadio } from './support/tools';

const POSITION = { lat: 46.56, lon: 8.34 };

test.use({ permissions: ['clipboard-read', 'clipboard-write'], standInState: { gps: { position: POSITION } } });

test('measures 111.2 km at 90° from 0,0 to 0,1', { tag: '@acceptance-8' }, async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await getField(phone, 'Latitude A').fill('0');
  await getField(phone, 'Longitude A').fill('0');
  await getField(phone, 'Latitude B').fill('0');
  await getField(phone, 'Longitude B').fill('1');
  await expect(getStatistic(phone, 'Distance')).toContainText('111.2 km');
  await expect(getStatistic(phone, 'Bearing')).toContainText('90° east');
});

test('swaps the text of both points', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await pastePoints(phone, { A: '0, 0', B: '0, 1' });
  await tapButton(phone, 'Swap');
  await expect(getField(phone, 'Longitude A')).toHaveValue('1');
  await expect(getStatistic(phone, 'Bearing')).toContainText('270° west');
});

test('splits a typed pair only when its field loses focus', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  const longitudeField = getField(phone, 'Longitude A');
  await longitudeField.pressSequentially('-33.5, -70.25');
  await expect(longitudeField).toHaveValue('-33.5, -70.25');
  await longitudeField.blur();
  await expect(getField(phone, 'Latitude A')).toHaveValue('-33.5');
  await expect(longitudeField).toHaveValue('-70.25');
});

test('replaces the result with a message at an out-of-range field', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await pastePoints(phone, { A: '0, 0', B: '0, 1' });
  await getField(phone, 'Latitude B').fill('91');
  await expect(phone.getByRole('group', { name: 'point B' }).getByRole('alert')).toContainText('between −90 and 90');
  await expect(getStatistic(phone, 'Distance')).toBeHidden();
});

test('reports no intersection for parallel lines', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await selectRadio(phone, 'Intersection');
  await pastePoints(phone, { A: '0, 0', B: '0, 1', C: '1, 0', D: '1, 1' });
  await expect(getVisibleText(phone, 'No intersection')).toBeVisible();
});

test('shows the intersection of two bearings on the map', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await selectRadio(phone, 'Intersection');
  await selectRadio(phone, 'Two bearings');
  await pastePoints(phone, { A: '46.56, 8.33', B: '46.55, 8.34' });
  await getField(phone, 'Bearing from A').fill('90');
  await getField(phone, 'Bearing from B').fill('0');
  await expect(getStatistic(phone, 'Intersection')).toContainText('46.56, 8.34');
  await tapButton(phone, 'Show on map');
  await expect(phone.locator('[data-marker="gis-point:X"]')).toBeInViewport();
});

test('converts UTM offline and copies the DMS form', async ({ phone, panel }) => {
  await panel.selectOption('Network', 'Airplane mode');
  await openTool(phone, 'GIS tool');
  await selectRadio(phone, 'Convert');
  await pastePoints(phone, { A: '31N 500000 0' });
  await tapButton(phone, /Degrees, minutes, seconds$/);
  await expect.poll(() => readClipboard(phone)).toBe(`0°00'00.00"N 3°00'00.00"E`);
});

test('offers the southern reading of a UTM reference in band S', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await pastePoints(phone, { A: '18S 640000 4350000' });
  await expect(getField(phone, 'Latitude A')).toHaveValue(/^39\./);
  await tapButton(phone, 'Read S as south');
  await expect(getField(phone, 'Latitude A')).toHaveValue(/^-50\./);
});

test('says that UTM does not apply to a polar position from the clipboard', async ({ phone, page }) => {
  await page.evaluate(() => navigator.clipboard.writeText('85°30′N\u00A020°15′E\n'));
  await openTool(phone, 'GIS tool');
  await selectRadio(phone, 'Convert');
  await tapButton(phone, 'Choose point A');
  await tapButton(phone, /^Paste/);
  await expect(getVisibleText(phone, 'UTM does not apply here')).toBeVisible();
});

test('takes the current position and a saved waypoint as points', async ({ phone, panel }) => {
  await saveWaypointWithGisTool(phone, 'Spring', { lat: POSITION.lat + 0.01, lon: POSITION.lon });
  await tapButton(phone, /^GIS tool/);
  await tapButton(phone, 'Choose point A');
  await panel.advanceSeconds(1);
  await tapButton(phone, /^Current position/);
  await tapButton(phone, 'Choose point B');
  await tapButton(phone.getByRole('dialog'), /^Spring/);
  await expect(getField(phone, 'Latitude A')).toHaveValue('46.56');
  await expect(getStatistic(phone, 'Distance')).toContainText('1.11 km');
});

test('takes a tapped point on the map', async ({ phone }) => {
  await openTool(phone, 'GIS tool');
  await pastePoints(phone, { A: '46.56, 8.34', B: '46.56, 8.34' });
  await tapButton(phone, 'Choose point B');
  await tapButton(phone, /^Point on the map/);
  const sheet = phone.getByRole('dialog', { name: 'Point on the map' });
  await sheet.click({ position: { x: 60, y: 240 } });
  await expect(sheet).not.toContainText('46.56, 8.34');
  await tapButton(sheet, 'Use this point');
  await expect(getStatistic(phone, 'Bearing')).toContainText('northwest');
});
