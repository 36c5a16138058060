import { expect, test } from './support/fixtures';
import { getTiles } from './support/map';
import { downloadArea, getSourceOption, openLayers } from './support/offline-packs';
import { getButton, getVisibleText, openTab, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { startRecording } from './support/recording';
import { getPaywall, openPaywall, selectFeaturedMap } from './support/subscription';

for (const buttonName of ['Subscribe', 'Restore purchase']) {
  test(
    `a featured map opens the paywall, and "${buttonName}" unlocks it`,
    { tag: '@acceptance-11' },
    async ({ phone, panel }) => {
      await panel.setChecked('Has a purchase to restore', buttonName === 'Restore purchase');
      await openLayers(phone);

      await getSourceOption(phone, 'IGN Aerial').click();
      await expect(getPaywall(phone)).toContainText('€19.99 / year');
      await tapButton(getPaywall(phone), buttonName);

      await expect(getPaywall(phone)).toBeHidden();
      await expect(getSourceOption(phone, 'IGN Aerial')).toBeChecked();
      await tapButton(phone, 'Back');
      await expect(getVisibleText(phone, /^© IGN/)).toBeVisible();
      await expect(getTiles(phone, 'online').first()).toBeVisible();
    },
  );
}

test('a failed purchase shows its error, and a canceled one shows none', async ({ phone, panel }) => {
  const paywall = await openPaywall(phone);
  await panel.selectOption('Store response', 'Fail');
  await tapButton(paywall, 'Subscribe');
  await expect(paywall.getByRole('alert')).toContainText('Your payment method was declined.');

  await panel.selectOption('Store response', 'Hang');
  await tapButton(paywall, 'Subscribe');
  await expect(getButton(paywall, 'Waiting for the store…')).toBeDisabled();
  await panel.selectOption('Store response', 'Cancel');

  await expect(getButton(paywall, 'Subscribe')).toBeEnabled();
  await expect(paywall.getByRole('alert')).toBeHidden();
});

test('the paywall of a build without a store offers no purchase', async ({ phone, panel }) => {
  await panel.selectOption('Store response', 'No store');

  const paywall = await openPaywall(phone);

  await expect(paywall).toContainText('Subscriptions are not available in this build');
  await expect(getButton(paywall, 'Subscribe')).toBeHidden();
});

test('the paywall loads the price when the connection returns', async ({ phone, panel }) => {
  await panel.selectOption('Network', 'Airplane mode');
  const paywall = await openPaywall(phone);
  await expect(paywall).toContainText('Couldn’t load the price');

  await panel.selectOption('Network', 'Online');

  await expect(paywall).toContainText('€19.99');
});

test('Settings reports that there is nothing to restore', async ({ phone }) => {
  await openTab(phone, 'Settings');

  await tapButton(phone, 'Restore purchase');

  await expect(getVisibleText(phone, 'Nothing to restore')).toBeVisible();
});

test('Settings shows the subscription as active after an offline restart', async ({ phone, panel, page }) => {
  await tapButton(await openPaywall(phone), 'Subscribe');
  await expect(getPaywall(phone)).toBeHidden();
  await panel.selectOption('Network', 'Airplane mode');

  await restartApp(page);
  await openTab(phone, 'Settings');

  await expect(getVisibleText(phone, 'Active')).toBeVisible();
});

test('a lapse locks a featured pack during a recording, and a renewal unlocks it offline', async ({ phone, panel }) => {
  await selectFeaturedMap(phone, panel);
  await downloadArea(phone, 'Valley');
  await tapButton(phone, 'Back');
  await startRecording(phone);

  await panel.clickButton('Lapse subscription');
  await expect(getVisibleText(phone, 'Your subscription has ended')).toBeVisible();
  await expect(getVisibleText(phone, /^© BKG/)).toBeVisible();
  await expect(getTiles(phone, 'pack')).toHaveCount(0);
  await expect(getButton(phone, 'Pause')).toBeVisible();

  await panel.selectOption('Network', 'Airplane mode');
  await panel.clickButton('Renew subscription');
  await expect(getTiles(phone, 'pack').first()).toBeVisible();
  await expect(getVisibleText(phone, 'Your subscription has ended')).toBeHidden();
});
