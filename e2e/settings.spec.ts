import { expect, test } from './support/fixtures';
import { getButton, openTab, tapButton } from './support/phone';
import { restartApp } from './support/preview';

test('keeps the selected theme after a restart', async ({ page, phone }) => {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Theme/);
  await phone.getByRole('radio', { name: 'Dark' }).click();
  await expect(getButton(phone, /^Theme/)).toContainText('Dark');

  await restartApp(page);
  await openTab(phone, 'Settings');

  await expect(getButton(phone, /^Theme/)).toContainText('Dark');
});
