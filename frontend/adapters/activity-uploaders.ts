import { openAuthSessionAsync } from 'expo-web-browser';
import { randomUUID } from 'expo-crypto';
import type { ActivityUploaders } from '../services/activity-uploader';
import { createStravaUploader, type StravaDependencies } from './strava/strava-uploader';

interface UploaderDependencies extends Pick<StravaDependencies, 'clock' | 'httpClient' | 'secretStorage'> {
  stravaApiUrl: string;
}

async function openAuthSession(url: string, redirectUri: string): Promise<string | null> {
  const result = await openAuthSessionAsync(url, redirectUri);
  return result.type === 'success' ? result.url : null;
}

export function createActivityUploaders({ stravaApiUrl, ...services }: UploaderDependencies): ActivityUploaders {
  return {
    strava: createStravaUploader({
      ...services,
      apiUrl: stravaApiUrl,
      oauthUrl: 'https://www.strava.com/oauth',
      generateId: randomUUID,
      openAuthSession,
    }),
    // Sicami publishes no API.
    sicami: null,
  };
}
