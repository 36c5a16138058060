import { Linking, Platform, Share } from 'react-native';
import type { SystemLauncher } from '../services/system-launcher';

export function createNativeSystemLauncher(): SystemLauncher {
  return {
    openAppSettings: () => Linking.openSettings(),
    openLocationSettings: () =>
      Platform.OS === 'android'
        ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
        : Linking.openSettings(),
    openBatterySettings: () => Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
    openUrl: (url) => Linking.openURL(url),
    async shareText(text) {
      // Android ignores the `url` field, so a link goes into `message`.
      await Share.share({ message: text });
    },
  };
}
