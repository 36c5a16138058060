import { expect, test } from '../support/fixtures';
import { tapButton } from '../support/phone';
import { recordActivity } from '../support/recording';
import { openUploadSites, submitStravaKey, uploadToSite } from '../support/uploads';
import { captureState } from './capture-state';

test.describe('before linking', () => {
  test.use({ standInState: { uploads: { hasSicamiUploader: false } } });

  test('upload sites', async ({ phone, panel }) => {
    await openUploadSites(phone);
    await captureState(phone, 'upload-sites');
    await tapButton(phone, 'Link Strava');
    await captureState(phone, 'strava-link', { isDense: true });
    await tapButton(phone, 'Continue to Strava');
    await captureState(phone, 'strava-link-invalid');
    await panel.selectOption('Link result', 'Wrong secret');
    await submitStravaKey(phone);
    await captureState(phone, 'strava-link-failed');
    await panel.selectOption('Link result', 'Succeed');
    await submitStravaKey(phone);
    await captureState(phone, 'upload-sites-linked');
    await tapButton(phone, 'Unlink Strava');
    await captureState(phone, 'upload-sites-unlink');
  });
});

test.describe('with Strava linked', () => {
  test.use({ standInState: { uploads: { hasSicamiUploader: false, linkedSites: ['strava'], uploadMode: 'hang' } } });

  test('upload states', async ({ phone, panel }) => {
    await recordActivity(phone, panel);
    await tapButton(phone, 'Upload');
    await captureState(phone, 'upload-sheet', { isDense: true });
    await tapButton(phone, 'Close');
    await uploadToSite(phone, 'Strava');
    await expect(phone.getByText('Uploading to Strava')).toBeVisible();
    await captureState(phone, 'upload-running');
    await panel.advanceSeconds(95);
    await captureState(phone, 'upload-failed', { isDense: true });
    await panel.selectOption('Upload result', 'Succeed');
    await tapButton(phone, 'Retry');
    await captureState(phone, 'upload-done');
  });
});
