import { expect, test } from './support/fixtures';
import { getMap, longPressMap } from './support/map';
import { getButton, getVisibleText, openTab, tapButton } from './support/phone';
import { importRoute } from './support/routes';
import { getField } from './support/tools';

test('a long press drops a waypoint, whose marker opens it for deletion', async ({ phone }) => {
  await longPressMap(phone, { x: -60, y: 60 });
  await getField(phone, 'Name').fill('Spring');
  await phone.getByRole('radio', { name: 'Water' }).click();
  await getField(phone, 'Note').fill('Dry in August');
  await tapButton(phone, 'Save');
  const marker = getMap(phone).locator('[data-marker^="waypoint"][data-marker$="water"]');
  await marker.click();
  await expect(getField(phone, 'Note')).toHaveValue('Dry in August');
  await tapButton(phone, 'Delete waypoint');
  await expect(getMap(phone).locator('[data-marker^="waypoint"]')).toHaveCount(0);
});

test('a waypoint with typed coordinates joins a route', async ({ phone }) => {
  await importRoute(phone, {
    name: 'Ridge',
    segments: [
      [
        [8.34, 46.56],
        [8.34, 46.58],
      ],
    ],
  });
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Waypoints');
  await tapButton(phone, 'Add waypoint');
  await phone.getByRole('radio', { name: 'Summit' }).click();
  await getField(phone, 'Latitude').fill('46,57');
  await getField(phone, 'Longitude').fill('8.34');
  await tapButton(phone, /^Route/);
  await phone.getByRole('radio', { name: /^Ridge/ }).click();
  await tapButton(phone, 'Save');
  await expect(getVisibleText(phone, '1 waypoint')).toBeVisible();
  await tapButton(phone, 'Back');
  await tapButton(phone, /^Ridge/);
  await expect(getButton(phone, 'Summit 1.1 km')).toBeVisible();
});

test('leaving with unsaved text requires a confirmation', async ({ phone }) => {
  await openTab(phone, 'Routes');
  await tapButton(phone, 'Waypoints');
  await tapButton(phone, 'Add waypoint');
  await getField(phone, 'Name').fill('Car');
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Keep editing');
  await expect(getField(phone, 'Name')).toHaveValue('Car');
  await tapButton(phone, 'Back');
  await tapButton(phone, 'Discard');
  await expect(getVisibleText(phone, 'No waypoints yet')).toBeVisible();
});
