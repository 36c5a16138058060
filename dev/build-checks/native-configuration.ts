import assert from 'node:assert/strict';
import type { AndroidManifest, InfoPlist } from 'expo/config-plugins';
import { runExpo } from './run-expo';

const EXPECTED_ANDROID_PERMISSIONS = [
  'ACCESS_BACKGROUND_LOCATION',
  'ACCESS_COARSE_LOCATION',
  'ACCESS_FINE_LOCATION',
  'BLUETOOTH',
  'BLUETOOTH_ADMIN',
  'BLUETOOTH_CONNECT',
  'BLUETOOTH_SCAN',
  'FOREGROUND_SERVICE',
  'FOREGROUND_SERVICE_LOCATION',
  'HIGH_SAMPLING_RATE_SENSORS',
  'INTERNET',
  'MODIFY_AUDIO_SETTINGS',
  'POST_NOTIFICATIONS',
  'RECEIVE_BOOT_COMPLETED',
  'VIBRATE',
].map((name) => `android.permission.${name}`);

const EXPECTED_IOS_USAGE_KEYS = [
  'NSBluetoothAlwaysUsageDescription',
  'NSLocationAlwaysAndWhenInUseUsageDescription',
  'NSLocationAlwaysUsageDescription',
  'NSLocationWhenInUseUsageDescription',
  'NSMotionUsageDescription',
];

const EXPECTED_IOS_BACKGROUND_MODES = ['audio', 'bluetooth-central', 'fetch', 'location'];

function checkAndroidManifest({ manifest }: AndroidManifest): void {
  const permissions = (manifest['uses-permission'] ?? [])
    .filter((element) => element.$['tools:node'] !== 'remove')
    .map((element) => element.$['android:name']);
  assert.deepEqual(new Set(permissions), new Set(EXPECTED_ANDROID_PERMISSIONS));
  assert.equal(manifest.application?.[0]?.$['android:allowBackup'], 'false', 'android:allowBackup must be false');
}

function checkInfoPlist(infoPlist: InfoPlist): void {
  const usageKeys = Object.keys(infoPlist).filter((key) => key.endsWith('UsageDescription'));
  assert.deepEqual(new Set(usageKeys), new Set(EXPECTED_IOS_USAGE_KEYS));
  assert.deepEqual(new Set(infoPlist.UIBackgroundModes as string[]), new Set(EXPECTED_IOS_BACKGROUND_MODES));
  assert.ok(infoPlist.UIApplicationSceneManifest, 'the iOS 27 SDK requires UIApplicationSceneManifest');
  assert.equal(infoPlist.ExpoLocalization_supportsRTL, false, 'ExpoLocalization_supportsRTL must be false');
}

/** Throws if the production manifest or Info.plist has a missing or surplus permission. */
export function checkNativeConfiguration(): void {
  const { android, ios } = JSON.parse(runExpo('frontend', ['config', '--type', 'introspect', '--json']))._internal
    .modResults;
  checkAndroidManifest(android.manifest);
  checkInfoPlist(ios.infoPlist);
  assert.deepEqual(ios.entitlements, {});
}
