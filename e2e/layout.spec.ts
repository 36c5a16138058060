import { expect, test } from './support/fixtures';
import { getButton } from './support/phone';
import { startRecording } from './support/recording';

test.describe('on a small phone with a tall banner', () => {
  test.use({ standInState: { 'location-system': { isBackgroundGranted: false } } });

  test('the position stays below the banner', async ({ phone, panel }) => {
    await panel.selectOption('Screen size', '320 x 568');

    await startRecording(phone);

    await expect(async () => {
      const bannerBox = (await phone.getByRole('alert').boundingBox())!;
      const markerBox = (await phone.getByRole('img', { name: 'Your position' }).boundingBox())!;
      expect(markerBox.y + markerBox.height / 2).toBeGreaterThan(bannerBox.y + bannerBox.height + 32);
    }).toPass();
  });
});

test('the handle of the map panel takes a tap along a height of 48', async ({ phone }) => {
  await startRecording(phone);

  await getButton(phone, 'Show more').click({ position: { x: 20, y: 1 } });
  await getButton(phone, 'Show less').click({ position: { x: 20, y: 47 } });

  await expect(getButton(phone, 'Show more')).toBeVisible();
});
