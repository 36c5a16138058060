import type { Fix } from '@tarnway/core/track/types';
import type {
  FixBatchListener,
  LocationAccess,
  LocationProvider,
  LocationRequest,
} from '@tarnway/frontend/services/location-provider';
import { createGpsSimulator } from '../gps/gps-simulator';
import type { StandInContext } from './stand-in-context';
import { createStandInStore } from './stand-in-store';

interface LocationSystemState extends LocationAccess {
  /** What the simulated user chooses in the system prompt. */
  promptAnswer: Exclude<LocationAccess['permission'], 'undetermined'>;
  /** Null while GPS is off. */
  request: LocationRequest | null;
}

const DEFAULT_SYSTEM_STATE: LocationSystemState = {
  permission: 'precise',
  isBackgroundGranted: true,
  isServiceEnabled: true,
  promptAnswer: 'precise',
  request: null,
};

const APPROXIMATE_ACCURACY_M = 2000;

export type FakeLocationProvider = ReturnType<typeof createFakeLocationProvider>;

/** Reports one fix of the GPS simulator per clock step. `store` is the simulator; `systemStore` is the phone. */
export function createFakeLocationProvider(context: StandInContext) {
  const { stateStorage, clock, appLifecycle } = context;
  const simulator = createGpsSimulator(context);
  const systemStore = createStandInStore(stateStorage, 'location-system', DEFAULT_SYSTEM_STATE);
  let fixListener: FixBatchListener | null = null;

  /** Delivers one batch as it is, and resolves when the app has handled it. */
  async function emitFixes(fixes: Fix[]): Promise<void> {
    await fixListener?.(fixes);
  }

  async function reportPosition(nowMs: number): Promise<void> {
    const { request, permission, isServiceEnabled } = systemStore.getState();
    const isDelivering = request?.mode === 'background' || (request && appLifecycle.store.getState().isForeground);
    if (!isDelivering || !isServiceEnabled) return;
    const fixes = simulator.measureFixes(nowMs);
    if (fixes.length === 0) return;
    if (permission === 'precise') await emitFixes(fixes);
    if (permission === 'approximate')
      await emitFixes(fixes.map((fix) => ({ ...fix, accuracyM: APPROXIMATE_ACCURACY_M })));
  }

  /** Simulates a visit to the system settings, during which the app is in the background. */
  function changeSystemSettings(changes: Partial<LocationAccess>): void {
    const lifecycleState = appLifecycle.store.getState();
    appLifecycle.store.setState({ isForeground: false });
    systemStore.setState(changes);
    appLifecycle.store.setState(lifecycleState);
  }

  const provider: LocationProvider = {
    readAccess: async () => systemStore.getState(),
    async requestPermission(mode) {
      const { permission, promptAnswer } = systemStore.getState();
      if (mode === 'background') systemStore.setState({ isBackgroundGranted: promptAnswer !== 'denied' });
      else if (permission === 'undetermined') systemStore.setState({ permission: promptAnswer });
    },
    setFixListener: (listener) => void (fixListener = listener),
    async startUpdates(request) {
      if (!appLifecycle.store.getState().isForeground) throw new Error('startUpdates was called in the background');
      systemStore.setState({ request });
      // A phone answers a new watch at once with its cached position.
      if (request.mode === 'foreground') void reportPosition(clock.getNowMs());
    },
    stopUpdates: async () => systemStore.setState({ request: null }),
  };

  clock.subscribeToSteps((nowMs) => {
    simulator.moveOneSecond();
    return reportPosition(nowMs);
  });

  return { ...provider, ...simulator.controls, systemStore, emitFixes, changeSystemSettings };
}
