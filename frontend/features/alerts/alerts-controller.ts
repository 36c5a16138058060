import { t } from 'i18next';
import pLimit from 'p-limit';
import type { AlertType } from '../../services/alert-player';
import type { ScheduledNotification } from '../../services/notifier';
import type { FeatureContext } from '../feature-context';
import { formatSpokenDuration } from './spoken-text';

export interface Alert {
  type: AlertType;
  /** `title` and `body` are the text of the notification, which is shown while the app is in the background. */
  title: string;
  body: string;
  /** Defaults to `title`. */
  spokenText?: string;
  /** Defaults to `type`. Pass it to `cancelNotification` when the cause has ended. */
  notificationId?: string;
}

/** `postponeNotification` reaches the system at most this often. */
const POSTPONE_STEP_MS = 30_000;

export type AlertsController = Awaited<ReturnType<typeof createAlertsController>>;

function logFailure(error: unknown): void {
  console.warn('alert output failed', error);
}

/** No method rejects or uses storage, so a failing output or a full disk never interrupts the caller. */
export async function createAlertsController({ services, settings, deviceStore }: FeatureContext) {
  const { alertPlayer, notifier } = services;
  const scheduledTimesMs = new Map<string, number>();
  const notificationIds = new Set<string>();
  // Keeps a cancellation behind the request that it cancels.
  const enqueueNotifierCall = pLimit(1);

  /** Plays sound, vibration and speech as the settings allow. */
  async function playAlert({ type, title, body, spokenText = title, notificationId = type }: Alert): Promise<void> {
    const { isAlertSoundEnabled, isAlertVibrationEnabled, isSpeechEnabled } = settings.store.getState();
    await alertPlayer
      .playSignal({
        type,
        hasSound: isAlertSoundEnabled,
        hasVibration: isAlertVibrationEnabled,
        spokenText: isSpeechEnabled ? spokenText : null,
      })
      .catch(logFailure);
    if (deviceStore.getState().isForeground) return;
    notificationIds.add(notificationId);
    await enqueueNotifierCall(() => notifier.showNotification({ id: notificationId, title, body })).catch(logFailure);
  }

  /** Says "Kilometer 3, 12 minutes 5 seconds" if spoken alerts are on. The first split has `splitNumber` 1. */
  async function speakSplit({ splitNumber, durationS }: { splitNumber: number; durationS: number }): Promise<void> {
    const { isSpeechEnabled, units } = settings.store.getState();
    if (!isSpeechEnabled) return;
    const text = t(`alerts.spoken.split.${units}`, { splitNumber, duration: formatSpokenDuration(durationS) });
    await alertPlayer.speakText(text).catch(logFailure);
  }

  /** Replaces the notification with the same `id`. The system shows it even if the process has ended. */
  async function scheduleNotification(notification: ScheduledNotification): Promise<void> {
    notificationIds.add(notification.id);
    scheduledTimesMs.set(notification.id, notification.timeMs);
    await enqueueNotifierCall(() => notifier.scheduleNotification(notification)).catch(logFailure);
  }

  /** `scheduleNotification` for a call on every fix. The notification can be up to 30 s earlier than `timeMs`. */
  async function postponeNotification(notification: ScheduledNotification): Promise<void> {
    const scheduledTimeMs = scheduledTimesMs.get(notification.id) ?? -Infinity;
    if (Math.abs(notification.timeMs - scheduledTimeMs) >= POSTPONE_STEP_MS) await scheduleNotification(notification);
  }

  /** Removes a scheduled or shown notification, also one from an earlier process. */
  async function cancelNotification(id: string): Promise<void> {
    notificationIds.delete(id);
    scheduledTimesMs.delete(id);
    await enqueueNotifierCall(() => notifier.cancelNotification(id)).catch(logFailure);
  }

  /** Call it from the tap that starts background work. The system prompts only once. */
  async function requestNotificationPermission(): Promise<void> {
    await notifier.requestPermission().catch(logFailure);
  }

  async function wipeData(): Promise<void> {
    await Promise.all([...notificationIds].map(cancelNotification));
  }

  return {
    playAlert,
    speakSplit,
    scheduleNotification,
    postponeNotification,
    cancelNotification,
    requestNotificationPermission,
    wipeData,
  };
}
