import { expect, type Locator } from '@playwright/test';
import { getVisibleText } from './phone';

/** Chromium draws 3D in software here. */
const TERRAIN_TIMEOUT_MS = 120_000;

export function getPaywall(phone: Locator) {
  return phone.getByRole('dialog', { name: 'Featured maps' });
}

export function getTerrainPage(phone: Locator) {
  return phone.getByTitle('Terrain in 3D').contentFrame();
}

export async function waitForTerrain(phone: Locator) {
  await expect(getVisibleText(phone, /^Drag to move/)).toBeVisible({ timeout: TERRAIN_TIMEOUT_MS });
}
