import type { Locator } from '@playwright/test';
import { MAIN_TRAIL } from '../../dev/terrain/sample-trails';
import { ControlPanel } from '../support/control-panel';
import { expect, test } from '../support/fixtures';
import { getButton, getVisibleText, tapButton } from '../support/phone';
import { restartApp } from '../support/preview';
import { recordActivity } from '../support/recording';
import { importRoute, toRouteFixture } from '../support/routes';
import { captureState } from './capture-state';

/** Opens a screen through `link` while the database hangs, lets its query fail, and ends on the loaded screen. */
async function captureLoadStates(phone: Locator, name: string, link: Locator) {
  const panel = new ControlPanel(phone.page());
  await expect(link).toBeVisible();
  await panel.selectOption('Storage', 'Hanging database');
  await link.click();
  await expect(phone.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
  await captureState(phone, `${name}-loading`);
  await panel.selectOption('Storage', 'Damaged database');
  await expect(getVisibleText(phone, 'Couldn’t load this')).toBeVisible();
  await captureState(phone, `${name}-error`);
  await panel.selectOption('Storage', 'Normal');
  await tapButton(phone, 'Retry');
}

/** Deletes the open item from outside its screen. */
async function captureMissingState(phone: Locator, name: string) {
  await new ControlPanel(phone.page()).clickButton('Wipe app data');
  await expect(getVisibleText(phone, `This ${name} is gone`)).toBeVisible();
  await expect(getVisibleText(phone, 'All data deleted')).toBeVisible();
  await expect(getVisibleText(phone, 'All data deleted')).toBeHidden();
  await captureState(phone, `${name}-missing`);
}

test('activities while loading and after an error', async ({ page, phone, panel }) => {
  await recordActivity(phone, panel);
  await restartApp(page);
  await captureLoadStates(phone, 'activities', phone.getByRole('tab', { name: 'Activities' }));
  await captureLoadStates(phone, 'activity', getButton(phone, /^Morning hike/));
  await captureMissingState(phone, 'activity');
});

test('routes while loading and after an error', async ({ page, phone }) => {
  await importRoute(phone, toRouteFixture(MAIN_TRAIL));
  await restartApp(page);
  await captureLoadStates(phone, 'routes', phone.getByRole('tab', { name: 'Routes' }));
  await captureLoadStates(phone, 'route', getButton(phone, new RegExp(`^${MAIN_TRAIL.name}`)));
  await captureMissingState(phone, 'route');
});

test('crash screen', async ({ phone, panel }) => {
  await panel.setChecked('Map crashes', true);
  await expect(getVisibleText(phone, 'Something went wrong')).toBeVisible();
  await captureState(phone, 'crash', { isDense: true });
});
