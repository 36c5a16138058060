import { expect, type Locator, type Page } from '@playwright/test';
import axe from 'axe-core';
import { readFileSync } from 'node:fs';
import { ControlPanel } from '../support/control-panel';

const OUTPUT_DIRECTORY = 'screenshots';
const STYLESHEET = readFileSync('e2e/screenshots/screenshot.css', 'utf8');
const TRANSITION_DURATION_MS = 400;

async function findSeriousViolations(page: Page) {
  if (!(await page.evaluate(() => 'axe' in window))) await page.evaluate(axe.source);
  const { violations } = await page.evaluate(() => window.axe.run('main', { resultTypes: ['violations'] }));
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.failureSummary} ${node.html.slice(0, 200)}`));
}

async function saveScreenshot(phone: Locator, fileName: string) {
  await phone.page().waitForTimeout(TRANSITION_DURATION_MS);
  await expect(phone.locator('[data-tiles-loading="true"]').filter({ visible: true })).toHaveCount(0);
  await phone.screenshot({ path: `${OUTPUT_DIRECTORY}/${fileName}.png`, style: STYLESHEET });
}

/** Saves the current screen in both themes and checks it with axe-core. A dense screen is also saved at 320x568. */
export async function captureState(phone: Locator, name: string, { isDense = false } = {}) {
  const page = phone.page();
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await saveScreenshot(phone, `${name}.${colorScheme}`);
    expect.soft(await findSeriousViolations(page), `${name}.${colorScheme}`).toEqual([]);
  }
  if (!isDense) return;
  const panel = new ControlPanel(page);
  await panel.selectOption('Screen size', '320 x 568');
  await saveScreenshot(phone, `${name}.small`);
  await panel.selectOption('Screen size', '390 x 844');
}
