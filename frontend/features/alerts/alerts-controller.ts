import { t } from 'i18next';
import pLimit from 'p-limit';
import type { AlertType } from '../../services/alert-player';
import type { ScheduledNotification } from '../../services/notifier';
import type { FeatureContext } from '../feature-context';
import { createOutputRunner, logOutputFailure } from './output-runner';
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

/** No caller waits for an output, so one that fails or hangs cannot block the fix queue. */
export async function createAlertsController(context: FeatureContext) {
  const { services, settings, deviceStore } = context;
  const { alertPlayer, notifier } = services;
  const scheduledTimesMs = new Map<string, number>();
  const notificationIds = new Set<string>();
  const runOutput = createOutputRunner(context);
  const enqueueTask = pLimit(1);

  /** The queue keeps a cancellation behind the request that it cancels. */
  function enqueueNotifierCall(callNotifier: () => Promise<void>): void {
    void enqueueTask(runOutput, callNotifier);
  }

  /** Plays sound, vibration and speech as the settings allow. */
  function playAlert({ type, title, body, spokenText = title, notificationId = type }: Alert): void {
    const { isAlertSoundEnabled, isAlertVibrationEnabled, isSpeechEnabled } = settings.store.getState();
    void runOutput(() =>
      alertPlayer.playSignal({
        type,
        hasSound: isAlertSoundEnabled,
        hasVibration: isAlertVibrationEnabled,
        spokenText: isSpeechEnabled ? spokenText : null,
      }),
    );
    if (deviceStore.getState().isForeground) return;
    notificationIds.add(notificationId);
    enqueueNotifierCall(() => notifier.showNotification({ id: notificationId, title, body }));
  }

  /** Says "Kilometer 3, 12 minutes 5 seconds" if spoken alerts are on. The first split has `splitNumber` 1. */
  function speakSplit({ splitNumber, durationS }: { splitNumber: number; durationS: number }): void {
    const { isSpeechEnabled, units } = settings.store.getState();
    if (!isSpeechEnabled) return;
    const text = t(`alerts.spoken.split.${units}`, { splitNumber, duration: formatSpokenDuration(durationS) });
    void runOutput(() => alertPlayer.speakText(text));
  }

  /** Replaces the notification with the same `id`. The system shows it even if the process has ended. */
  function scheduleNotification(notification: ScheduledNotification): void {
    notificationIds.add(notification.id);
    scheduledTimesMs.set(notification.id, notification.timeMs);
    enqueueNotifierCall(() => notifier.scheduleNotification(notification));
  }

  /** `scheduleNotification` for a call on every fix. The notification can be up to 30 s earlier than `timeMs`. */
  function postponeNotification(notification: ScheduledNotification): void {
    const scheduledTimeMs = scheduledTimesMs.get(notification.id) ?? -Infinity;
    if (Math.abs(notification.timeMs - scheduledTimeMs) >= POSTPONE_STEP_MS) scheduleNotification(notification);
  }

  /** Removes a scheduled or shown notification, also one from an earlier process. */
  function cancelNotification(id: string): void {
    notificationIds.delete(id);
    scheduledTimesMs.delete(id);
    enqueueNotifierCall(() => notifier.cancelNotification(id));
  }

  /** Call it from the tap that starts background work. The system prompts only once. */
  async function requestNotificationPermission(): Promise<void> {
    await notifier.requestPermission().catch(logOutputFailure);
  }

  async function wipeData(): Promise<void> {
    notificationIds.forEach(cancelNotification);
    await enqueueTask(() => {});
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
