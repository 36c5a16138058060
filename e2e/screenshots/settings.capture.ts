import { test } from '../support/fixtures';
import { openTab, tapButton } from '../support/phone';
import { restartApp } from '../support/preview';
import { captureState } from './capture-state';

test('settings', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await captureState(phone, 'settings', { isDense: true });
  await tapButton(phone, /^Theme/);
  await captureState(phone, 'settings-theme');
});

test('about', async ({ phone }) => {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^About/);
  await captureState(phone, 'about');
});

test('startup error', async ({ page, phone, panel }) => {
  await panel.selectOption('Storage', 'Damaged database');
  await restartApp(page);
  await captureState(phone, 'startup-error', { isDense: true });
});
