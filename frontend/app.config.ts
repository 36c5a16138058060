// Expo compiles only this file. The hook compiles the TypeScript files that it imports.
import 'tsx/cjs';
import { parseInput } from '@tarnway/core/validation/parse-input';
import type { ExpoConfig } from 'expo/config';
import * as v from 'valibot';
import { BLOCKED_ANDROID_PERMISSIONS } from './config-plugins/blocked-permissions';
import { ANDROID_INTENT_FILTERS, IOS_DOCUMENT_INFO_PLIST } from './config-plugins/document-types';
import packageManifest from './package.json';
import { brandColors, darkTheme, lightTheme } from './styles/theme';

const baseUrlSchema = v.pipe(
  v.string(),
  v.url(),
  v.regex(/^https:/i, 'expected an https URL'),
  v.transform((url) => url.replace(/\/+$/, '')),
);

const environmentSchema = v.object({
  TARNWAY_APP_ID: v.optional(v.string(), 'app.tarnway'),
  TARNWAY_BACKEND_URL: v.optional(baseUrlSchema),
  TARNWAY_STRAVA_API_URL: v.optional(baseUrlSchema, 'https://www.strava.com/api/v3'),
  GOOGLE_MAPS_API_KEY: v.optional(v.string()),
});

const environment = parseInput(environmentSchema, process.env, 'invalid environment variables:');

export const PRODUCTION_ONLY_PLUGIN = '../frontend/config-plugins/without-local-network-permission.cjs';

const userAgent = `Tarnway/${packageManifest.version} (${environment.TARNWAY_APP_ID})`;
const NOTIFICATION_ICON = '../frontend/assets/icons/notification.png';
const BACKGROUND_LOCATION_TEXT =
  'Tarnway keeps recording your track and warns you when you leave your route while the screen is off.';

/** Paths start with `../frontend`, so that they also resolve from `dev/`, which extends this configuration. */
const config: ExpoConfig = {
  name: 'Tarnway',
  slug: 'tarnway',
  scheme: 'tarnway',
  version: packageManifest.version,
  platforms: ['android', 'ios'],
  orientation: 'portrait',
  userInterfaceStyle: 'automatic',
  icon: '../frontend/assets/icons/app.png',
  ios: {
    bundleIdentifier: environment.TARNWAY_APP_ID,
    config: { usesNonExemptEncryption: false },
    infoPlist: { ...IOS_DOCUMENT_INFO_PLIST, UIBackgroundModes: ['audio'] },
  },
  android: {
    package: environment.TARNWAY_APP_ID,
    allowBackup: false,
    adaptiveIcon: {
      foregroundImage: '../frontend/assets/icons/adaptive-foreground.png',
      monochromeImage: '../frontend/assets/icons/adaptive-monochrome.png',
      backgroundColor: brandColors.ink,
    },
    // expo-task-manager delivers each fix as a persisted job, which requires RECEIVE_BOOT_COMPLETED.
    permissions: ['RECEIVE_BOOT_COMPLETED', 'POST_NOTIFICATIONS', 'HIGH_SAMPLING_RATE_SENSORS'],
    intentFilters: ANDROID_INTENT_FILTERS,
    blockedPermissions: BLOCKED_ANDROID_PERMISSIONS,
  },
  plugins: [
    // An app built with the iOS 27 SDK terminates at launch unless it has the scene life cycle.
    ['expo-build-properties', { ios: { enableSceneSupport: true } }],
    // A right-to-left layout swaps `left` and `right`, which would mirror the compass and the download area.
    ['expo-localization', { supportsRTL: false }],
    ['react-native-maps', { androidGoogleMapsApiKey: environment.GOOGLE_MAPS_API_KEY }],
    [
      'expo-location',
      {
        isIosBackgroundLocationEnabled: true,
        isAndroidBackgroundLocationEnabled: true,
        isAndroidForegroundServiceEnabled: true,
        androidForegroundServiceIcon: NOTIFICATION_ICON,
        locationWhenInUsePermission:
          'Tarnway shows where you are on the map, records your track and guides you along routes.',
        locationAlwaysAndWhenInUsePermission: BACKGROUND_LOCATION_TEXT,
        locationAlwaysPermission: BACKGROUND_LOCATION_TEXT,
        motionUsagePermission: 'Tarnway uses the motion sensors for the compass and the artificial horizon.',
      },
    ],
    [
      'react-native-ble-plx',
      {
        modes: ['central'],
        bluetoothAlwaysPermission: 'Tarnway connects to your heart rate, speed, cadence and power sensors.',
      },
    ],
    ['expo-audio', { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false }],
    '../frontend/config-plugins/without-push-entitlement.cjs',
    ['expo-notifications', { icon: NOTIFICATION_ICON, color: lightTheme.tones.action.main }],
    ['expo-secure-store', { faceIDPermission: false }],
    [
      'expo-splash-screen',
      {
        image: '../frontend/assets/icons/splash.png',
        imageWidth: 160,
        backgroundColor: lightTheme.colors.page,
        dark: { backgroundColor: darkTheme.colors.page },
      },
    ],
    ['../frontend/config-plugins/with-android-user-agent.cjs', { userAgent }],
    '../frontend/config-plugins/with-ios-backup-exclusion.cjs',
    PRODUCTION_ONLY_PLUGIN,
  ],
  extra: {
    backendUrl: environment.TARNWAY_BACKEND_URL,
    stravaApiUrl: environment.TARNWAY_STRAVA_API_URL,
    hasGoogleMapsApiKey: Boolean(environment.GOOGLE_MAPS_API_KEY),
    userAgent,
  },
};

export default config;
