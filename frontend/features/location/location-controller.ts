import { hasDurationElapsed } from '@tarnway/core/math/elapsed-time';
import { createCourseTracker, UNKNOWN_COURSE } from '@tarnway/core/track/course-tracker';
import { isAccurateFix } from '@tarnway/core/track/fix-accuracy';
import type { Fix } from '@tarnway/core/track/types';
import { createStore } from 'zustand/vanilla';
import type { LocationMode, LocationRequest } from '../../services/location-provider';
import type { Unsubscribe } from '../../services/subscription';
import type { FeatureContext } from '../feature-context';
import { createFixQueue } from './fix-queue';
import { selectCurrentFix, type LocationState } from './location-state';
import { createPermissionFlow } from './permission-flow';
import { createUpdateSwitch } from './update-switch';

const SIGNAL_TIMEOUT_MS = 20_000;

/** The next fix waits for the returned promise, so a listener must not await the network. */
export type FixListener = (fix: Fix) => void | Promise<void>;

interface Consumer {
  mode: LocationMode;
  listener?: FixListener;
  subscribedAtMs: number;
}

export type LocationController = Awaited<ReturnType<typeof createLocationController>>;

export async function createLocationController(context: FeatureContext) {
  const { services, deviceStore, scheduler, settings } = context;
  const { locationProvider, clock } = services;
  const store = createStore<LocationState>(() => ({
    ...UNKNOWN_COURSE,
    availability: 'undetermined',
    isBackgroundGranted: false,
    isPromptVisible: false,
    signal: 'off',
    fix: null,
  }));
  const consumers = new Set<Consumer>();
  const permissionFlow = createPermissionFlow(locationProvider, store);
  const updateSwitch = createUpdateSwitch(context, getRequiredRequest);
  const enqueueFixes = createFixQueue(clock, deliverFix);
  let updateCourse = createCourseTracker();
  let lastDeliveryAtMs = 0;
  let isStartupComplete = false;
  let hasAccessPollFailed = false;

  function getRequiredRequest(): LocationRequest | null {
    const { availability } = store.getState();
    // A failed poll at start-up must not stop a restored task, because the background cannot start it again.
    if (availability === 'denied' || (availability === 'undetermined' && !hasAccessPollFailed)) return null;
    const { isBatterySaverEnabled } = settings.store.getState();
    if ([...consumers].some(({ mode }) => mode === 'background')) return { mode: 'background', isBatterySaverEnabled };
    const isWatching = consumers.size > 0 && deviceStore.getState().isForeground && availability !== 'servicesOff';
    return isWatching ? { mode: 'foreground', isBatterySaverEnabled } : null;
  }

  async function syncUpdates(): Promise<void> {
    if (!isStartupComplete) return;
    const isRequired = getRequiredRequest() !== null;
    const isOff = store.getState().signal === 'off';
    if (isRequired === isOff) store.setState({ signal: isRequired ? 'searching' : 'off', isMoving: false });
    await updateSwitch.syncUpdates();
  }

  async function notifyListener(listener: FixListener | undefined, fix: Fix): Promise<void> {
    try {
      await listener?.(fix);
    } catch (error) {
      console.error(`fix listener ${listener?.name} failed`, error);
    }
  }

  async function deliverFix(fix: Fix): Promise<void> {
    const isCurrent = clock.getNowMs() - fix.timeMs < SIGNAL_TIMEOUT_MS;
    // The system answers a new request with its cached position, which can be hours old.
    const recipients = [...consumers].filter(({ subscribedAtMs }) => isCurrent || fix.timeMs >= subscribedAtMs);
    await Promise.all(recipients.map(({ listener }) => notifyListener(listener, fix)));
    if (!isCurrent) return store.setState({ fix });
    lastDeliveryAtMs = clock.getNowMs();
    const quality = isAccurateFix(fix) ? 'good' : 'weak';
    store.setState(({ signal }) => ({ ...updateCourse(fix), fix, signal: signal === 'off' ? signal : quality }));
  }

  async function pollAccess(): Promise<void> {
    try {
      await permissionFlow.refreshAccess();
      hasAccessPollFailed = false;
    } catch (error) {
      console.error('readAccess failed', error);
      hasAccessPollFailed = true;
    }
  }

  await pollAccess();
  locationProvider.setFixListener(async (fixes) => {
    await enqueueFixes(fixes);
    await scheduler.runScheduledTasks();
  });
  scheduler.addTask(async function checkLocationSignal(nowMs) {
    const state = store.getState();
    const hasTimedOut =
      selectCurrentFix(state) !== null && hasDurationElapsed(SIGNAL_TIMEOUT_MS, lastDeliveryAtMs, nowMs);
    if (hasTimedOut) store.setState({ signal: 'lost', isMoving: false });
    // The location switch in Android's quick settings changes without an app state event.
    if (hasTimedOut || (state.availability === 'servicesOff' && consumers.size > 0)) await pollAccess();
  });
  settings.store.subscribe(() => void syncUpdates());
  deviceStore.subscribe((state, previousState) => {
    if (state.isForeground && !previousState.isForeground) void pollAccess();
    void syncUpdates();
  });
  store.subscribe((state, previousState) => {
    if (state.availability === previousState.availability || !isStartupComplete) return;
    if (state.availability === 'available') void updateSwitch.restartUpdates();
    void syncUpdates();
  });

  return {
    ...permissionFlow,
    store,
    /**
     * Keeps GPS on until the returned function is called. `listener` receives every fix in order, including
     * inaccurate ones (see `isAccurateFix`). Its failure affects no other listener. It asks for no permission.
     */
    subscribeToFixes(mode: LocationMode, listener?: FixListener): Unsubscribe {
      const consumer = { mode, listener, subscribedAtMs: clock.getNowMs() };
      consumers.add(consumer);
      void syncUpdates();
      return () => {
        consumers.delete(consumer);
        void syncUpdates();
      };
    },
    /** Call it once every feature has restored its subscription. It stops a restored task that nothing needs. */
    async completeStartup(): Promise<void> {
      isStartupComplete = true;
      await syncUpdates();
    },
    async wipeData(): Promise<void> {
      updateCourse = createCourseTracker();
      store.setState({ ...UNKNOWN_COURSE, fix: null, signal: 'off' });
      await syncUpdates();
    },
  };
}
