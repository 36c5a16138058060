import { MAIN_TRAIL, SAMPLE_TRAILS } from '../dev/terrain/sample-trails';
import { getActivityCard } from './support/activities';
import { expect, test } from './support/fixtures';
import { getButton, getStatistic, getVisibleText } from './support/phone';
import { startRecording } from './support/recording';

test('sample data is added once, however often it is loaded', async ({ phone, panel }) => {
  await panel.clickButton('Load sample data');
  await panel.clickButton('Load sample data');
  await expect(getActivityCard(phone, MAIN_TRAIL.name)).toBeVisible();
  expect(await panel.countRows('activities')).toBe(SAMPLE_TRAILS.length);
  expect(await panel.countRows('routes')).toBe(SAMPLE_TRAILS.length);
});

test('the sample day goes off route once and ends with an uploaded activity', async ({ phone, panel }) => {
  test.slow();
  await panel.clickButton('Play a sample day');
  await expect(getVisibleText(phone, 'Uploaded to Strava')).toBeVisible();
  await expect(panel.getLogEntries('Alert log').filter({ hasText: 'onRoute' })).toHaveCount(1);
});

test('the sample day does not change a running recording', async ({ phone, panel }) => {
  await startRecording(phone);
  await panel.clickButton('Play a sample day');
  await expect(panel.getControl('Sample status')).toHaveText('Save or discard the current recording first.');
  await expect(getButton(phone, 'Pause')).toBeVisible();
});

test.describe('with a running clock', () => {
  test.use({ standInState: { clock: { speedFactor: 5 } } });

  test('Record alone sets the simulated user walking', async ({ phone }) => {
    await startRecording(phone);
    await expect(getStatistic(phone, 'Distance')).toHaveAccessibleName(/^Distance: \d{2,} m$/);
  });

  test('stopping the sample day restarts the clock', async ({ panel }) => {
    await getButton(panel.root, 'Play a sample day').click();
    await expect(panel.getControl('Speed-up')).toHaveValue('0');
    await getButton(panel.root, 'Stop and take over').click();
    await expect(panel.getControl('Speed-up')).toHaveValue('5');
    await expect(panel.getControl('Sample status')).toContainText('New here?');
  });
});
