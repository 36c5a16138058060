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
