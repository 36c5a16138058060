import { computeDistanceM } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import { isAccurateFix } from '@tarnway/core/track/fix-accuracy';
import type { Fix } from '@tarnway/core/track/types';
import { t } from 'i18next';
import type { RecordingContext } from './recording-context';

const MOVEMENT_RADIUS_M = 100;
const CONFIRMATION_FIX_COUNT = 3;
const REMINDER_INTERVAL_MS = 5 * 60_000;
/** The pause can be deliberate, as on a bus or a lift. */
const MAX_ALERT_COUNT = 3;
const GPS_OFF_TIMEOUT_MS = 2 * 3600_000;
const NOTIFICATION_ID = 'recording-paused';

export type PauseMonitor = ReturnType<typeof startPauseMonitor>;

/** Keeps GPS and sensors on during a pause, and warns a user who moves on. It expires during a long pause. */
export function startPauseMonitor({ store, location, sensors, alerts }: RecordingContext, pausedAtMs: number) {
  let origin: LatLon | null = null;
  let distantFixCount = 0;
  let alertCount = 0;
  let lastAlertAtMs = -Infinity;

  function detectMovement(fix: Fix): void {
    if (!isAccurateFix(fix)) return;
    origin ??= fix;
    distantFixCount = computeDistanceM(origin, fix) > MOVEMENT_RADIUS_M ? distantFixCount + 1 : 0;
    if (distantFixCount < CONFIRMATION_FIX_COUNT || alertCount >= MAX_ALERT_COUNT) return;
    if (Math.abs(fix.timeMs - lastAlertAtMs) < REMINDER_INTERVAL_MS) return;
    origin = fix;
    lastAlertAtMs = fix.timeMs;
    alertCount++;
    store.setState({ pauseMonitor: 'movementDetected' });
    alerts.playAlert({
      type: 'warning',
      title: t('recording.movingWhilePaused.title'),
      body: t('recording.movingWhilePaused.message'),
      notificationId: NOTIFICATION_ID,
    });
  }

  const subscriptions = [location.subscribeToFixes('background', detectMovement), sensors.acquireConnections()];
  store.setState({ pauseMonitor: 'watching' });

  return {
    isExpired: (nowMs: number) => nowMs - pausedAtMs >= GPS_OFF_TIMEOUT_MS,
    stopMonitor(): void {
      subscriptions.forEach((unsubscribe) => unsubscribe());
      store.setState({ pauseMonitor: 'off' });
      alerts.cancelNotification(NOTIFICATION_ID);
    },
  };
}
