import { shareFile } from './support/activities';
import { expect, test } from './support/fixtures';
import { getButton, getVisibleText, tapButton } from './support/phone';
import { restartApp } from './support/preview';
import { recordActivity } from './support/recording';
import { linkStravaFromActivity, openUploadSites, submitStravaKey, uploadToSite } from './support/uploads';

const ACTIVITY = { durationS: 30, name: 'Short walk' };

test('an upload fails offline and is done after Retry', { tag: '@acceptance-10' }, async ({ phone, panel }) => {
  await recordActivity(phone, panel, ACTIVITY);
  await linkStravaFromActivity(phone);
  await panel.selectOption('Network', 'Airplane mode');
  await uploadToSite(phone, 'Strava');
  await expect(getVisibleText(phone, 'Strava upload failed')).toBeInViewport();
  await expect(getVisibleText(phone, 'No connection')).toBeVisible();

  await panel.selectOption('Network', 'Online');
  await tapButton(phone, 'Retry');
  await expect(getVisibleText(phone, 'Uploaded to Strava')).toBeVisible();
  await expect(getVisibleText(phone, 'Your activity is on Strava')).toBeVisible();
  await expect(panel.getLogEntries('Uploaded activities')).toHaveText(['strava: Short walk']);
});

test('a finished upload opens on the site', async ({ phone, panel }) => {
  await recordActivity(phone, panel, ACTIVITY);
  await tapButton(phone, 'Upload');
  await tapButton(phone, /^Link Sicami/);
  await uploadToSite(phone, 'Sicami');
  await tapButton(phone, 'View on Sicami');
  await expect(panel.getLogEntries('System log')).toHaveText(['Opened https://sicami.example/activities/1001']);
});

test('a link survives a restart, and can be removed', async ({ page, phone }) => {
  await openUploadSites(phone);
  await tapButton(phone, 'Link Strava');
  await submitStravaKey(phone);
  await expect(getButton(phone, 'Unlink Strava')).toBeVisible();
  await restartApp(page);
  await openUploadSites(phone);
  await tapButton(phone, 'Unlink Strava');
  await tapButton(phone, 'Unlink');
  await expect(getButton(phone, 'Link Strava')).toBeVisible();
});

test('linking names a missing or rejected key, and keeps the input', async ({ phone, panel }) => {
  await panel.selectOption('Link result', 'Wrong secret');
  await openUploadSites(phone);
  await tapButton(phone, 'Link Strava');
  await tapButton(phone, 'Continue to Strava');
  await expect(getVisibleText(phone, /^Enter the Client ID/)).toBeVisible();
  await submitStravaKey(phone);
  await expect(getVisibleText(phone, /^Strava didn’t accept that Client ID/)).toBeVisible();
  await expect(phone.getByLabel('Client ID')).toHaveValue(' 12345 ');
});

test.describe('in production', () => {
  test.use({ standInState: { uploads: { hasSicamiUploader: false } } });

  test('Sicami offers the GPX file and its site, and nothing is marked done', async ({ phone, panel }) => {
    await recordActivity(phone, panel, ACTIVITY);
    await tapButton(phone, 'Upload');
    await expect(getVisibleText(phone, 'Direct upload is not available')).toBeVisible();
    expect((await shareFile(phone, 'Get GPX file')).name).toMatch(/\.gpx$/);
    await tapButton(phone, 'Open Sicami');
    await expect(panel.getLogEntries('System log')).toHaveText(['Opened https://www.sicami.com']);
    expect(await panel.countRows('uploads')).toBe(0);
  });
});
