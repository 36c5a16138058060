import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import { isAccurateFix } from '@tarnway/core/track/fix-accuracy';
import type { Fix } from '@tarnway/core/track/types';
import { createStore } from 'zustand/vanilla';
import type { AlertsController } from '../alerts/alerts-controller';
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import type { RecordingController } from '../recording/recording-controller';
import { describeAlert, describeSunsetAlert, ROUTE_NOTIFICATION_ID } from './alert-text';
import { advanceSession, type GuidanceSession } from './guidance-session';
import type { GuidanceStorage } from './guidance-storage';
import { buildGuidanceState, IDLE_GUIDANCE_STATE } from './guidance-store';
import { createSignalWatchdog } from './signal-watchdog';

export interface RunnerDependencies {
  location: LocationController;
  recording: RecordingController;
  alerts: AlertsController;
}

const CHECKPOINT_INTERVAL_MS = 15_000;
/** Keeps the arrival time current while no fix arrives. */
const REFRESH_INTERVAL_MS = 30_000;

/** Holds the current session: applies fixes to it, plays its alerts, publishes it and stores it. */
export function createSessionRunner(
  { services: { clock }, settings, scheduler }: FeatureContext,
  { location, recording, alerts }: RunnerDependencies,
  storage: GuidanceStorage,
) {
  const store = createStore(() => IDLE_GUIDANCE_STATE);
  const signalWatchdog = createSignalWatchdog(alerts);
  let session: GuidanceSession | null = null;
  let publishedAtMs = 0;
  let savedAtMs = 0;

  function publishSession(nextSession: GuidanceSession | null): void {
    session = nextSession;
    publishedAtMs = clock.getNowMs();
    store.setState(session ? buildGuidanceState(session, publishedAtMs) : IDLE_GUIDANCE_STATE);
  }

  function saveSession(): Promise<void> {
    savedAtMs = clock.getNowMs();
    return session ? storage.writeCheckpoint(session) : storage.deleteAll();
  }

  /** Null ends guidance. */
  async function replaceSession(nextSession: GuidanceSession | null): Promise<void> {
    const wasFollowing = session?.isPaused === false;
    publishSession(nextSession);
    await saveSession();
    if (!wasFollowing && isSignalWatched()) signalWatchdog.restartTimeout(clock.getNowMs());
    if (nextSession && !nextSession.isPaused) return;
    signalWatchdog.disarmWatchdog();
    alerts.cancelNotification(ROUTE_NOTIFICATION_ID);
  }

  /** A running recording warns of lost GPS itself. */
  function isSignalWatched(): boolean {
    const { status, arrival } = store.getState();
    return status === 'following' && arrival === null && recording.store.getState().status !== 'recording';
  }

  async function warnOfSunset(): Promise<void> {
    const { progress, arrival } = store.getState();
    if (!session?.destination || session.hasWarnedOfSunset || arrival || !progress?.missedSunsetMs) return;
    alerts.playAlert(describeSunsetAlert(session.destination.waypoint, progress.missedSunsetMs));
    await replaceSession({ ...session, hasWarnedOfSunset: true });
  }

  async function applyFix(fix: Fix): Promise<void> {
    if (!session || session.isPaused || !isAccurateFix(fix)) return;
    const currentSettings = settings.store.getState();
    const result = advanceSession(session, fix, currentSettings);
    publishSession(result.session);
    for (const alert of result.alerts) {
      const course = location.store.getState();
      alerts.playAlert(describeAlert(alert, result.session.route.name, currentSettings.units, course));
    }
    await warnOfSunset();
    const nowMs = clock.getNowMs();
    if (isSignalWatched()) signalWatchdog.restartTimeout(nowMs);
    if (result.alerts.length > 0 || hasDurationElapsed(CHECKPOINT_INTERVAL_MS, savedAtMs, nowMs)) await saveSession();
  }

  scheduler.addTask(function updateGuidance(nowMs) {
    if (session && hasDurationElapsed(REFRESH_INTERVAL_MS, publishedAtMs, nowMs)) publishSession(session);
    signalWatchdog.checkSignal(nowMs, isSignalWatched());
  });

  return { store, getSession: () => session, replaceSession, applyFix };
}
