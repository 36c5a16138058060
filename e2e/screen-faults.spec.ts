import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, tapButton } from './support/phone';
import { startRecording } from './support/recording';

test('a recording continues after a screen crashes', async ({ phone, panel }) => {
  await startRecording(phone);
  await panel.setChecked('Map crashes', true);
  await expect(getVisibleText(phone, 'Something went wrong')).toBeVisible();

  await panel.setChecked('Map crashes', false);
  await tapButton(phone, 'Retry');

  await expect(getButton(phone, 'Pause')).toBeVisible();
});

test('Resume works while the pause is still being stored', async ({ phone, panel }) => {
  await startRecording(phone);
  await panel.advanceSeconds(10);
  await panel.selectOption('Storage', 'Hanging database');
  await tapButton(phone, 'Pause');

  await tapButton(phone, 'Resume');
  await panel.selectOption('Storage', 'Normal');

  await expect(getButton(phone, 'Pause')).toBeVisible();
});
