import { expect, type Locator } from '@playwright/test';
import { getButton, openTab, tapButton } from './phone';

/** The tile server renders each tile on first use. */
const DOWNLOAD_TIMEOUT_MS = 150_000;

export async function openLayers(phone: Locator) {
  await openTab(phone, 'Map');
  await tapButton(phone, 'Layers');
}

export function getSourceOption(phone: Locator, name: string) {
  return phone.getByRole('radio', { name: `${name},` });
}

export function getPackRow(phone: Locator, name: string) {
  return getButton(phone, new RegExp(`^${name}`)).filter({ hasText: 'Zoom' });
}

/** Drags from the center of `handle` by `offset` pixels. */
export async function dragHandle(handle: Locator, offset: { x: number; y: number }) {
  const { mouse } = handle.page();
  await handle.hover();
  const { x, y, width, height } = (await handle.boundingBox())!;
  await mouse.down();
  await mouse.move(x + width / 2 + offset.x, y + height / 2 + offset.y, { steps: 4 });
  await mouse.up();
}

/** Starts and ends on Layers. The area is the default one, around the center of the map. */
export async function startAreaDownload(phone: Locator, name: string, maxZoom: 13 | 14 | 15 = 13) {
  await tapButton(phone, 'Download area');
  await phone.getByLabel('Area name').fill(name);
  await tapButton(phone, `Zoom ${maxZoom}`);
  await tapButton(phone, 'Start download');
}

export async function waitUntilPackReady(phone: Locator, name: string) {
  await expect(getPackRow(phone, name)).toContainText('Ready', { timeout: DOWNLOAD_TIMEOUT_MS });
}

export async function downloadArea(phone: Locator, name: string, maxZoom?: 13 | 14 | 15) {
  await startAreaDownload(phone, name, maxZoom);
  await waitUntilPackReady(phone, name);
}

/** Starts and ends on Route detail. Downloads zooms 10-14. */
export async function downloadRouteCorridor(phone: Locator) {
  await tapButton(phone, 'Download along route');
  await tapButton(phone, 'Zoom 14');
  await tapButton(phone, 'Start download');
  await expect(phone.getByText('The whole route is on this phone')).toBeVisible({ timeout: DOWNLOAD_TIMEOUT_MS });
}
