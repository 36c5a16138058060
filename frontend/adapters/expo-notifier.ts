import * as Notifications from 'expo-notifications';
import { t } from 'i18next';
import { Platform } from 'react-native';
import type { Notifier } from '../services/notifier';

/** On Android, the channel decides sound and vibration. */
const CHANNELS = {
  alerts: { sound: null, enableVibrate: false },
  warnings: { enableVibrate: true, vibrationPattern: [0, 900, 200, 900] },
} satisfies Record<string, Partial<Notifications.NotificationChannelInput>>;

async function registerChannel(channelId: keyof typeof CHANNELS): Promise<void> {
  if (Platform.OS !== 'android') return;
  await Notifications.setNotificationChannelAsync(channelId, {
    ...CHANNELS[channelId],
    name: t(`alerts.channels.${channelId}`),
    importance: Notifications.AndroidImportance.HIGH,
  });
}

/** It sets no notification handler, so nothing is shown in the foreground, where the app has its own banners. */
export function createExpoNotifier(): Notifier {
  return {
    async requestPermission() {
      // Android 13 shows its prompt only once a channel exists.
      await registerChannel('warnings');
      const { granted, canAskAgain } = await Notifications.getPermissionsAsync();
      if (granted || !canAskAgain) return granted;
      return (await Notifications.requestPermissionsAsync({ ios: { allowAlert: true, allowSound: true } })).granted;
    },
    async showNotification({ id, title, body }) {
      await registerChannel('alerts');
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: false },
        trigger: Platform.OS === 'android' ? { channelId: 'alerts' } : null,
      });
    },
    async scheduleNotification({ id, title, body, timeMs }) {
      await registerChannel('warnings');
      await Notifications.scheduleNotificationAsync({
        identifier: id,
        content: { title, body, sound: true },
        trigger: { type: Notifications.SchedulableTriggerInputTypes.DATE, date: timeMs, channelId: 'warnings' },
      });
    },
    async cancelNotification(id) {
      await Notifications.cancelScheduledNotificationAsync(id);
      await Notifications.dismissNotificationAsync(id);
    },
  };
}
