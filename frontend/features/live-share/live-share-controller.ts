import type { Fix } from '@tarnway/core/track/types';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { formatTimeSpan } from '../../i18n/formatter';
import type { AlertsController } from '../alerts/alerts-controller';
import { BackendError } from '../backend-client/backend-client';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import { createDeletionQueue } from './deletion-queue';
import { createLiveShareApi, isSessionEndedError } from './live-share-api';
import { END_WARNING_MS, type LiveSession, type LiveShareState } from './live-share-state';
import { createPositionSource } from './position-source';
import { createRequestThrottle } from './request-throttle';
import { createSessionStorage } from './session-storage';

const END_NOTIFICATION_ID = 'liveShareEnd';

interface LiveShareDependencies {
  location: LocationController;
  alerts: AlertsController;
}

function throwStartError(error: unknown): never {
  if (!(error instanceof BackendError)) throw error;
  throw new UserError(t(error.status === null ? 'liveShare.needsConnection' : 'liveShare.serverProblem'));
}

/** A failing store must neither stop the sharing nor the start of the app. */
function logStorageFailure(error: unknown): null {
  console.warn('live session storage failed', error);
  return null;
}

export async function createLiveShareController(context: FeatureContext, { location, alerts }: LiveShareDependencies) {
  const { services, deviceStore, scheduler, toasts } = context;
  const api = createLiveShareApi(context);
  const storage = createSessionStorage(context);
  const throttle = createRequestThrottle(context);
  const positionSource = createPositionSource(location);
  const deletionQueue = await createDeletionQueue(context, api);
  const store = createStore<LiveShareState>(() => ({ session: null, hasSendFailed: false, hasEnded: false }));
  const enqueueTransition = pLimit(1);

  function setSession(session: LiveSession | null): void {
    store.setState({ session });
    positionSource.setEnabled(session?.state === 'active');
  }

  /** Runs `transition` after the pending ones, unless the session with `sessionId` has ended by then. */
  function changeSession(sessionId: string | undefined, transition: (session: LiveSession) => Promise<unknown>) {
    return enqueueTransition(async () => {
      const { session } = store.getState();
      if (session && session.id === sessionId) await transition(session);
    });
  }

  async function createSession(durationS: number): Promise<void> {
    if (store.getState().session) return;
    const session = await api.createSession(durationS).catch(throwStartError);
    await storage.writeSession(session);
    throttle.resetThrottle();
    store.setState({ hasSendFailed: false, hasEnded: false });
    setSession(session);
    alerts.scheduleNotification({
      id: END_NOTIFICATION_ID,
      timeMs: session.expiresAtMs - END_WARNING_MS,
      title: t('liveShare.endWarning.title', { timeSpan: formatTimeSpan(END_WARNING_MS / 1000) }),
      body: t('liveShare.endWarning.message'),
    });
  }

  async function updateSession(session: LiveSession): Promise<void> {
    setSession(session);
    await storage.writeSession(session);
  }

  async function removeSession(): Promise<void> {
    setSession(null);
    await storage.deleteSession();
    alerts.cancelNotification(END_NOTIFICATION_ID);
  }

  async function handleSessionEnd(): Promise<void> {
    store.setState({ hasEnded: true });
    toasts.showToast({ message: t('liveShare.ended.title'), kind: 'info' });
    await removeSession();
    if (deviceStore.getState().isForeground) return;
    alerts.scheduleNotification({
      id: END_NOTIFICATION_ID,
      timeMs: services.clock.getNowMs() + 1000,
      title: t('liveShare.ended.title'),
      body: t('liveShare.ended.message'),
    });
  }

  /** Resolves to whether the server has erased the position. Otherwise the deletion is retried. */
  function stopSharing(): Promise<boolean> {
    return enqueueTransition(async () => {
      const { session } = store.getState();
      if (!session) return deletionQueue.store.getState().deletions.length === 0;
      const [isErased] = await Promise.all([deletionQueue.enqueueDeletion(session), removeSession()]);
      return isErased;
    });
  }

  function setSessionState(state: LiveSession['state']): Promise<void> {
    throttle.resetThrottle();
    return changeSession(store.getState().session?.id, async (session) => {
      try {
        await updateSession({ ...session, state });
      } catch (error) {
        // The stored session is still active, and would share again after a restart.
        if (state === 'paused') await storage.deleteSession();
        throw error;
      }
    });
  }

  async function sendFix(session: LiveSession, fix: Fix): Promise<void> {
    try {
      const clockOffsetMs = await api.sendPosition(session, fix);
      positionSource.markAsSent(fix);
      const changes = { clockOffsetMs, lastSentAtMs: services.clock.getNowMs() };
      await changeSession(session.id, (currentSession) => {
        store.setState({ hasSendFailed: false });
        return updateSession({ ...currentSession, ...changes }).catch(logStorageFailure);
      });
    } catch (error) {
      if (isSessionEndedError(error)) await changeSession(session.id, handleSessionEnd);
      else if (store.getState().session?.id === session.id) store.setState({ hasSendFailed: true });
    }
  }

  scheduler.addTask(async function runLiveShare(nowMs) {
    const { session } = store.getState();
    if (!session) return;
    if (nowMs >= session.expiresAtMs) return changeSession(session.id, handleSessionEnd);
    const fix = positionSource.getUnsentFix();
    if (fix && throttle.acquireAttempt(nowMs)) await sendFix(session, fix);
  });

  const storedSession = await storage.readSession().catch(logStorageFailure);
  const hasExpired = storedSession && storedSession.expiresAtMs <= services.clock.getNowMs();
  if (hasExpired) await handleSessionEnd().catch(logStorageFailure);
  else setSession(storedSession);

  return {
    store,
    /** Lists stopped sessions whose position the server still holds. */
    deletionStore: deletionQueue.store,
    /** Does nothing if the user refuses the location permission, or is sharing already. */
    async startSharing(durationS: number): Promise<void> {
      if (!(await location.requestPermission())) return;
      await alerts.requestNotificationPermission();
      await enqueueTransition(() => createSession(durationS));
    },
    pauseSharing: () => setSessionState('paused'),
    resumeSharing: () => setSessionState('active'),
    stopSharing,
    dismissEndNotice: () => store.setState({ hasEnded: false }),
    async wipeData(): Promise<void> {
      const isErased = await stopSharing();
      store.setState(store.getInitialState());
      if (!isErased) toasts.showToast({ message: t('liveShare.pendingWipe'), kind: 'error' });
    },
  };
}
