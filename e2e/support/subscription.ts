import { expect, type Locator, type Page } from '@playwright/test';
import type { ControlPanel } from './control-panel';
import { getSourceOption, openLayers } from './offline-packs';
import { getVisibleText, openTab, tapButton } from './phone';

/** Headless Chromium draws 3D in software, and each frame blocks the page for seconds. */
export const TERRAIN_TIMEOUT_MS = 240_000;

export function getPaywall(phone: Locator) {
  return phone.getByRole('dialog', { name: 'Featured maps' });
}

export async function openPaywall(phone: Locator) {
  await openTab(phone, 'Settings');
  await tapButton(phone, 'Subscribe');
  return getPaywall(phone);
}

/** Subscribes through the control panel, and ends on Layers. */
export async function selectFeaturedMap(phone: Locator, panel: ControlPanel) {
  await panel.clickButton('Renew subscription');
  await openLayers(phone);
  await getSourceOption(phone, 'IGN Aerial').click();
  await expect(getSourceOption(phone, 'IGN Aerial')).toBeChecked();
}

export function getTerrainPage(phone: Locator) {
  return phone.getByTitle('Terrain in 3D').contentFrame();
}

export async function waitForTerrain(phone: Locator) {
  await expect(getVisibleText(phone, /^Drag to move/)).toBeVisible({ timeout: TERRAIN_TIMEOUT_MS });
}

/** Applies to frames that load afterwards. */
export async function disableWebGl(page: Page) {
  await page.addInitScript(() => (HTMLCanvasElement.prototype.getContext = () => null));
}
