import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import '../i18n/setup';
import { createExpoNotifier } from './expo-notifier';

jest.mock('expo-notifications', () => ({
  AndroidImportance: { HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  cancelScheduledNotificationAsync: jest.fn(),
  dismissNotificationAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  scheduleNotificationAsync: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
}));

const TEXT = { title: 'Off route', body: 'Head west' };
const notifier = createExpoNotifier();

beforeEach(() => void jest.resetAllMocks());

it('asks for the permission if the user has not answered', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'undetermined', granted: false, canAskAgain: true });
  Notifications.requestPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await notifier.requestPermission()).toBe(true);
});

it('does not ask after a final refusal', async () => {
  Notifications.getPermissionsAsync.mockResolvedValue({ status: 'denied', granted: false, canAskAgain: false });
  expect(await notifier.requestPermission()).toBe(false);
  expect(Notifications.requestPermissionsAsync).not.toHaveBeenCalled();
});

it('shows a notification at once and silently', async () => {
  await notifier.showNotification({ id: 'route', ...TEXT });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'route',
    content: { ...TEXT, sound: false },
    trigger: Platform.select({ android: { channelId: 'alerts' }, ios: null }),
  });
});

it('schedules a notification with sound', async () => {
  await notifier.scheduleNotification({ id: 'signal', timeMs: 5000, ...TEXT });
  expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledWith({
    identifier: 'signal',
    content: { ...TEXT, sound: true },
    trigger: { type: 'date', date: 5000, channelId: 'warnings' },
  });
});

it('registers the channel on Android only', async () => {
  await notifier.showNotification({ id: 'route', ...TEXT });
  expect(Notifications.setNotificationChannelAsync.mock.calls).toEqual(
    Platform.select({
      android: [['alerts', { name: 'Trail alerts', importance: 6, sound: null, enableVibrate: false }]],
      ios: [],
    }),
  );
});

it('cancels both the scheduled and the shown notification', async () => {
  await notifier.cancelNotification('signal');
  expect(Notifications.cancelScheduledNotificationAsync).toHaveBeenCalledWith('signal');
  expect(Notifications.dismissNotificationAsync).toHaveBeenCalledWith('signal');
});
