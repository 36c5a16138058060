import { test } from '../support/fixtures';
import { getButton, openTab, tapButton } from '../support/phone';
import { openPaywall } from '../support/subscription';
import { captureState } from './capture-state';

test('paywall and subscription', async ({ phone, panel }) => {
  const paywall = await openPaywall(phone);
  await captureState(phone, 'paywall', { isDense: true });
  await tapButton(paywall, 'Restore purchase');
  await captureState(phone, 'paywall-nothing-to-restore');
  await panel.selectOption('Store response', 'Hang');
  await tapButton(paywall, 'Subscribe');
  await captureState(phone, 'paywall-purchasing');
  await panel.selectOption('Store response', 'Fail');
  await captureState(phone, 'paywall-failed', { isDense: true });
  await tapButton(paywall, 'Close');

  await panel.selectOption('Network', 'Airplane mode');
  await openPaywall(phone);
  await captureState(phone, 'paywall-offline');
  await panel.selectOption('Store response', 'No store');
  await panel.selectOption('Network', 'Online');
  await captureState(phone, 'paywall-no-store');

  await panel.clickButton('Renew subscription');
  await getButton(phone, 'Restore purchase').scrollIntoViewIfNeeded();
  await captureState(phone, 'subscription-active');
  await openTab(phone, 'Map');
  await panel.clickButton('Lapse subscription');
  await captureState(phone, 'subscription-lapsed', { isDense: true });
});
