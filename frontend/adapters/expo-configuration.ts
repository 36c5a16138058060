import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import { z } from 'zod';
import type { Configuration } from '../services/configuration';

/** The fields of `app.config.ts` that the app reads at run time. */
const appConfigSchema = z.object({
  version: z.string(),
  extra: z.object({
    backendUrl: z.string().optional(),
    stravaApiUrl: z.string(),
    hasGoogleMapsApiKey: z.boolean(),
    userAgent: z.string(),
  }),
});

export function readExpoConfiguration(): Configuration & { stravaApiUrl: string; userAgent: string } {
  const { version, extra } = appConfigSchema.parse(Constants.expoConfig);
  const platform = Platform.OS === 'android' ? 'android' : 'ios';
  return {
    appVersion: version,
    platform,
    backendUrl: extra.backendUrl ?? null,
    isMapAvailable: platform === 'ios' || extra.hasGoogleMapsApiKey,
    defaultUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
    stravaApiUrl: extra.stravaApiUrl,
    userAgent: extra.userAgent,
  };
}
