import { expect, test } from './support/fixtures';
import { getVisibleText, tapButton } from './support/phone';

test.describe('with an unreadable database', () => {
  test.use({ standInState: { disk: { mode: 'unreadable' } } });

  test('shows the error screen', async ({ phone }) => {
    await expect(getVisibleText(phone, 'Couldn’t open your data')).toBeVisible();
  });

  test('starts on Retry once the database is readable', async ({ phone, panel }) => {
    await panel.selectOption('Storage', 'Normal');
    await tapButton(phone, 'Retry');

    await expect(phone.getByRole('tab', { name: 'Map' })).toBeVisible();
  });
});
