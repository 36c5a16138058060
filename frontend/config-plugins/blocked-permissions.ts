/** Permissions that the project template or a library declares and that the app does not use. */
export const BLOCKED_ANDROID_PERMISSIONS = [
  'android.permission.ACTIVITY_RECOGNITION',
  'android.permission.READ_EXTERNAL_STORAGE',
  'android.permission.SYSTEM_ALERT_WINDOW',
  'android.permission.WRITE_EXTERNAL_STORAGE',
  // Push messages, from a Gradle dependency of expo-notifications.
  'com.google.android.c2dm.permission.RECEIVE',
];
