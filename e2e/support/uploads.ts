import { expect, type Locator } from '@playwright/test';
import { getButton, openTab, tapButton } from './phone';

export async function openUploadSites(phone: Locator) {
  await openTab(phone, 'Settings');
  await tapButton(phone, /^Upload sites/);
}

/** Starts on the Strava linking screen. */
export async function submitStravaKey(phone: Locator) {
  await phone.getByLabel('Client ID').fill(' 12345 ');
  await phone.getByLabel('Client Secret').fill('0123456789abcdef0123456789abcdef01234567');
  await tapButton(phone, 'Continue to Strava');
}

/** Starts and ends on Activity detail. */
export async function linkStravaFromActivity(phone: Locator) {
  await tapButton(phone, 'Upload');
  await tapButton(phone, /^Link Strava/);
  await submitStravaKey(phone);
  await expect(getButton(phone, 'Upload')).toBeVisible();
}

export async function uploadToSite(phone: Locator, siteName: 'Strava' | 'Sicami') {
  await tapButton(phone, 'Upload');
  await tapButton(phone, new RegExp(`^Upload to ${siteName}`));
}
