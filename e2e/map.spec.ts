import type { Locator } from '@playwright/test';
import { computeDestination, computeDistanceM } from '../core/geo/sphere';
import { MAIN_TRAIL, TRAILHEAD } from '../dev/terrain/sample-trails';
import { expect, test } from './support/fixtures';
import { advanceWithScreenOff, setGpsSignal, walkSampleTrail, walkStraight } from './support/gps';
import { dragMap, getMap, getTiles, longPressMap, readCamera } from './support/map';
import { getButton, getVisibleText, openTab, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { startRecording } from './support/recording';
import { followRoute, importRoute, toRouteFixture } from './support/routes';

async function expectCenteredOn(phone: Locator, position: { lat: number; lon: number }) {
  await expect.poll(async () => computeDistanceM((await readCamera(phone)).center, position)).toBeLessThan(10);
}

test('opens on the position, with tiles, attribution and a scale bar', async ({ phone }) => {
  await expectCenteredOn(phone, TRAILHEAD);
  await expect(phone.getByRole('img', { name: 'Your position' })).toBeVisible();
  await expect(getMap(phone).locator('[data-polygon="accuracy"]')).toBeAttached();
  await expect(getTiles(phone, 'online').first()).toHaveAttribute('data-tile', /^14\//);
  await expect(getVisibleText(phone, /^© BKG/)).toBeVisible();
  await expect(phone.getByRole('img', { name: 'Scale: 500 m' })).toBeVisible();
});

test('the scale bar uses imperial units', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Units/);
  await phone.getByRole('radio', { name: 'Imperial' }).click();
  await openTab(phone, 'Map');

  await expect(phone.getByRole('img', { name: 'Scale: 2,000 ft' })).toBeVisible();
});

test('a drag ends follow mode, and the recenter button resumes it', async ({ phone, panel }) => {
  await expectCenteredOn(phone, TRAILHEAD);
  const initialCamera = await readCamera(phone);
  await dragMap(phone, { x: -80, y: 60 });
  await expect(getButton(phone, 'Center on my position')).toBeVisible();
  // The map reports its camera only when the movement has ended.
  await expect.poll(() => readCamera(phone)).not.toEqual(initialCamera);
  const draggedCamera = await readCamera(phone);

  await walkStraight(panel, 0, 10);
  await panel.advanceSeconds(10);
  expect(await readCamera(phone)).toEqual(draggedCamera);

  await tapButton(phone, 'Center on my position');
  await panel.advanceSeconds(5);
  await expectCenteredOn(phone, computeDestination(TRAILHEAD, 0, 150));
});

test('course-up mode turns the map with the direction of travel', async ({ phone, panel }) => {
  const readHeadingDeg = async () => Math.round((await readCamera(phone)).headingDeg);
  await tapButton(phone, 'Turn the map with my direction');
  await walkStraight(panel, 120);
  await panel.advanceSeconds(3);
  await expect.poll(readHeadingDeg).toBe(120);

  await tapButton(phone, 'Keep north up');

  await expect.poll(readHeadingDeg).toBe(0);
});

test('marks the position as last known when GPS is lost', async ({ phone, panel }) => {
  await expectCenteredOn(phone, TRAILHEAD);

  await setGpsSignal(panel, 'Lost');
  await panel.advanceSeconds(30);

  await expect(phone.getByRole('img', { name: 'Your last known position' })).toBeVisible();
});

test('a long press drops a waypoint under the finger', async ({ phone }) => {
  await expectCenteredOn(phone, TRAILHEAD);

  await longPressMap(phone, { x: -90, y: 70 });
  await phone.getByLabel('Name', { exact: true }).fill('Camp');
  await tapButton(phone, /^Save/);

  const marker = (await getMap(phone).getByRole('button', { name: 'Camp' }).boundingBox())!;
  const map = (await getMap(phone).boundingBox())!;
  expect(marker.x + marker.width / 2).toBeCloseTo(map.x + map.width / 2 - 90, -0.5);
  expect(marker.y + marker.height / 2).toBeCloseTo(map.y + map.height / 2 + 70, -0.5);
});

test('shows the blank grid and the offline bar in airplane mode', async ({ phone, panel }) => {
  await expect(getTiles(phone, 'online').first()).toBeVisible();

  await panel.selectOption('Network', 'Airplane mode');

  await expect(getVisibleText(phone, 'Offline')).toBeVisible();
  await expect(getTiles(phone, 'online')).toHaveCount(0);
});

test('hides the tab bar while the panel is expanded', async ({ phone }) => {
  await startRecording(phone);

  await tapButton(phone, 'Show more');
  await expect(phone.getByRole('tablist')).toBeHidden();

  await tapButton(phone, 'Show less');
  await expect(phone.getByRole('tablist')).toBeVisible();
});

test('frames the route when guidance starts, and follows once the user sets off', async ({ phone, panel }) => {
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await followRoute(phone);
  await expect(getMap(phone).getByRole('button', { name: 'Raven Pike' })).toBeInViewport();

  await walkSampleTrail(panel);
  await advanceWithScreenOff(panel, 60);

  await expect(getButton(phone, 'Turn the map with my direction')).toBeVisible();
  expect(computeDistanceM((await readCamera(phone)).center, TRAILHEAD)).toBeLessThan(100);
});

test('keeps every control reachable at 320x568 with banners showing', async ({ phone, panel }) => {
  await panel.selectOption('Screen size', '320 x 568');
  await panel.clickButton('Renew subscription');
  await panel.clickButton('Lapse subscription');
  await panel.selectOption('Network', 'Airplane mode');

  for (const name of [
    'Search places and routes',
    'Layers',
    'Tools',
    'Live share',
    '3D view',
    'Renew',
    'Turn the map with my direction',
    'Record',
  ]) {
    await expect(getButton(phone, name)).toBeInViewport();
    await getButton(phone, name).click({ trial: true });
  }
});

test('a build without a map key says so, and still finds GPS', async ({ phone, panel, page }) => {
  await panel.setChecked('Has a map key', false);

  await restartApp(page);

  await expect(getVisibleText(phone, 'No map in this build')).toBeVisible();
  await expect(getVisibleText(phone, 'GPS ready')).toBeVisible();
});
