import { Linking, Share } from 'react-native';
import type { SystemLauncher } from '../services/system-launcher';

export function createNativeSystemLauncher(): SystemLauncher {
  return {
    openAppSettings: () => Linking.openSettings(),
    openBatterySettings: () => Linking.sendIntent('android.settings.IGNORE_BATTERY_OPTIMIZATION_SETTINGS'),
    openUrl: (url) => Linking.openURL(url),
    async shareText(text) {
      // Android ignores the `url` field, so a link goes into `message`.
      await Share.share({ message: text });
    },
  };
}
