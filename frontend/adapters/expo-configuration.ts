import Constants from 'expo-constants';
import { getLocales } from 'expo-localization';
import { Platform } from 'react-native';
import * as v from 'valibot';
import type { Configuration } from '../services/configuration';

/** The fields of `app.config.ts` that the app reads at run time. */
const appConfigSchema = v.object({
  version: v.string(),
  extra: v.object({
    backendUrl: v.optional(v.string()),
    stravaApiUrl: v.string(),
    hasGoogleMapsApiKey: v.boolean(),
    userAgent: v.string(),
  }),
});

export function readExpoConfiguration(): Configuration & { stravaApiUrl: string; userAgent: string } {
  const { version, extra } = v.parse(appConfigSchema, Constants.expoConfig);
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
