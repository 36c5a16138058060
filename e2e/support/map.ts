import { expect, type Locator } from '@playwright/test';

const LONG_PRESS_DURATION_MS = 700;

export function getMap(phone: Locator) {
  return phone.getByTestId('map').filter({ visible: true });
}

export function getTiles(phone: Locator, kind: 'online' | 'pack') {
  return getMap(phone).locator(`[data-tile-kind="${kind}"]`);
}

export async function readCamera(
  phone: Locator,
): Promise<{ center: { lat: number; lon: number }; zoom: number; headingDeg: number }> {
  return JSON.parse((await getMap(phone).getAttribute('data-camera'))!);
}

export async function waitForTiles(phone: Locator) {
  await expect(getMap(phone)).toHaveAttribute('data-tiles-loading', 'false');
}

async function getMapCenter(phone: Locator) {
  const { x, y, width, height } = (await getMap(phone).boundingBox())!;
  return { x: x + width / 2, y: y + height / 2 };
}

/** Drags from the center of the map by `offset` pixels. */
export async function dragMap(phone: Locator, offset: { x: number; y: number }) {
  const { mouse } = phone.page();
  const { x, y } = await getMapCenter(phone);
  await mouse.move(x, y);
  await mouse.down();
  await mouse.move(x + offset.x, y + offset.y, { steps: 2 });
  await mouse.up();
}

/** `offset` is in pixels from the center of the map. */
export async function longPressMap(phone: Locator, offset = { x: 0, y: 0 }) {
  const { x, y } = await getMapCenter(phone);
  await phone.page().mouse.click(x + offset.x, y + offset.y, { delay: LONG_PRESS_DURATION_MS });
}
