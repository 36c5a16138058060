import { t } from 'i18next';
import type { AlertsController } from '../alerts/alerts-controller';

const SIGNAL_TIMEOUT_MS = 2 * 60_000;
const NOTIFICATION_DELAY_MS = 5 * 60_000;
const NOTIFICATION_ID = 'guidance-signal';

/**
 * Tells the user when fixes stop, because off-route alerts stop with them. The scheduled notification covers the cases
 * in which no code runs: an ended process, and Android with the screen off.
 */
export function createSignalWatchdog(alerts: AlertsController) {
  /** Null while disarmed. */
  let armedAtMs: number | null = null;

  function getText() {
    return { title: t('guidance.signalLost.title'), body: t('guidance.signalLost.notification') };
  }

  function restartTimeout(nowMs: number): void {
    if (armedAtMs === null) alerts.cancelNotification(NOTIFICATION_ID);
    armedAtMs = nowMs;
    alerts.postponeNotification({ id: NOTIFICATION_ID, timeMs: nowMs + NOTIFICATION_DELAY_MS, ...getText() });
  }

  /** Also removes the notification of an earlier process. The next `restartTimeout` arms the watchdog again. */
  function disarmWatchdog(): void {
    armedAtMs = null;
    alerts.cancelNotification(NOTIFICATION_ID);
  }

  function checkSignal(nowMs: number, isRequired: boolean): void {
    if (armedAtMs === null) return;
    if (isRequired && nowMs - armedAtMs < SIGNAL_TIMEOUT_MS) return;
    disarmWatchdog();
    if (isRequired) alerts.playAlert({ type: 'warning', notificationId: NOTIFICATION_ID, ...getText() });
  }

  return { restartTimeout, disarmWatchdog, checkSignal };
}
