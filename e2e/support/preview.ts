import { expect, type Page } from '@playwright/test';
import { getStateKey } from '../../dev/stand-ins/stand-in-store';
import { TEST_START_TIME_MS } from '../../dev/testing/test-time';

/** Initial values of stand-in stores, by store name. */
export type StandInState = Record<string, object>;

export function getPhone(page: Page) {
  return page.getByRole('main', { name: 'Phone' });
}

async function waitForApp(page: Page) {
  await expect(getPhone(page).getByRole('button').or(getPhone(page).getByRole('tab')).first()).toBeVisible({
    timeout: 90_000,
  });
}

/** Opens a fresh install whose clock is stopped, so that time moves only through the control panel. */
export async function openPreview(page: Page, standInState: StandInState = {}) {
  const states = { clock: { nowMs: TEST_START_TIME_MS, speedFactor: 0 }, ...standInState };
  const items = Object.entries(states).map(([name, state]) => [getStateKey(name), JSON.stringify(state)]);
  await page.addInitScript((initialItems) => {
    if (window !== window.top) return;
    for (const [key, value] of initialItems) localStorage[key] ??= value;
  }, items);
  // A running dev server must not reload the page when a source file changes.
  await page.routeWebSocket(/\/(hot|message)$/, () => {});
  await page.goto('/');
  await waitForApp(page);
}

/** Simulates process death and the next start. */
export async function restartApp(page: Page) {
  await page.reload();
  await waitForApp(page);
}
