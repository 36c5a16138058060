import { t } from 'i18next';
import type { RecordingContext } from './recording-context';

const SIGNAL_LOSS_TIMEOUT_MS = 2 * 60_000;
const WATCHDOG_TIMEOUT_MS = 5 * 60_000;
const SIGNAL_NOTIFICATION_ID = 'recording-signal';
export const WATCHDOG_NOTIFICATION_ID = 'recording-watchdog';

/** Reports a long time without a kept fix, from Record or Resume until the next pause. */
export function createSignalMonitor({ store, alerts, services: { clock } }: RecordingContext) {
  const watchdogText = { title: t('recording.watchdog.title'), body: t('recording.watchdog.message') };
  let lastFixAtMs = clock.getNowMs();

  function clearSignalLoss(): void {
    if (store.getState().signalLostAtMs === null) return;
    store.setState({ signalLostAtMs: null });
    alerts.cancelNotification(SIGNAL_NOTIFICATION_ID);
  }

  function handleKeptFix(timeMs: number): void {
    const endMs = Math.min(timeMs, clock.getNowMs());
    if (endMs - lastFixAtMs >= SIGNAL_LOSS_TIMEOUT_MS) {
      store.setState({ gap: { cause: 'signalLoss', startMs: lastFixAtMs, endMs } });
      // It may have been shown meanwhile. The next `checkSignal` schedules it again.
      alerts.cancelNotification(WATCHDOG_NOTIFICATION_ID);
    }
    lastFixAtMs = endMs;
    clearSignalLoss();
  }

  /** The system shows it when no code runs any more: the process has ended, or no event wakes it. */
  function postponeWatchdog(nowMs: number): void {
    alerts.postponeNotification({
      ...watchdogText,
      id: WATCHDOG_NOTIFICATION_ID,
      timeMs: nowMs + WATCHDOG_TIMEOUT_MS,
    });
  }

  function reportSignalLoss(nowMs: number): void {
    // The system clock can move back.
    lastFixAtMs = Math.min(lastFixAtMs, nowMs);
    if (nowMs - lastFixAtMs < SIGNAL_LOSS_TIMEOUT_MS || store.getState().signalLostAtMs !== null) return;
    store.setState({ signalLostAtMs: lastFixAtMs });
    alerts.playAlert({
      type: 'warning',
      title: t('recording.signalLost.title'),
      body: t('recording.signalLost.message'),
      notificationId: SIGNAL_NOTIFICATION_ID,
    });
  }

  return {
    handleKeptFix,
    checkSignal(nowMs: number): void {
      postponeWatchdog(nowMs);
      reportSignalLoss(nowMs);
    },
    stopMonitor(): void {
      clearSignalLoss();
      alerts.cancelNotification(WATCHDOG_NOTIFICATION_ID);
    },
  };
}
