import { createFetchHttpClient, type FetchFunction } from '@tarnway/frontend/adapters/fetch-http-client';
import { createFakeActivityUploaders } from './fake-activity-uploaders';
import { createFakeAlertPlayer } from './fake-alert-player';
import { createFakeAppLifecycle } from './fake-app-lifecycle';
import { createFakeBilling } from './fake-billing';
import { createFakeBluetoothClient } from './fake-bluetooth-client';
import { createFakeClock } from './fake-clock';
import { createFakeConnectivityMonitor } from './fake-connectivity-monitor';
import { createFakeDisk } from './fake-disk';
import { createFakeFilePicker } from './fake-file-picker';
import { createFakeLocationProvider } from './fake-location-provider';
import { createFakeMotionProvider } from './fake-motion-provider';
import { createFakeNotifier } from './fake-notifier';
import { createFakeSecretStorage } from './fake-secret-storage';
import { createFakeSystemLauncher } from './fake-system-launcher';
import type { StandInContext } from './stand-in-context';
import type { StateStorage } from './stand-in-store';

export type StandIns = ReturnType<typeof createStandIns>;

/** The stand-ins that run in Node, in a browser and on a phone. Each implements its service and adds its controls. */
export function createStandIns(stateStorage: StateStorage, fetchUrl: FetchFunction) {
  const appLifecycle = createFakeAppLifecycle();
  const clock = createFakeClock(stateStorage, appLifecycle);
  const connectivityMonitor = createFakeConnectivityMonitor(stateStorage);
  const context: StandInContext = { stateStorage, appLifecycle, clock, connectivityMonitor };
  return {
    appLifecycle,
    clock,
    connectivityMonitor,
    activityUploaders: createFakeActivityUploaders(context),
    alertPlayer: createFakeAlertPlayer(context),
    billing: createFakeBilling(context),
    bluetoothClient: createFakeBluetoothClient(context),
    disk: createFakeDisk(stateStorage),
    filePicker: createFakeFilePicker(),
    httpClient: createFetchHttpClient(connectivityMonitor.wrapFetch(fetchUrl)),
    locationProvider: createFakeLocationProvider(context),
    motionProvider: createFakeMotionProvider(context),
    notifier: createFakeNotifier(context),
    secretStorage: createFakeSecretStorage(context),
    systemLauncher: createFakeSystemLauncher(),
  };
}
