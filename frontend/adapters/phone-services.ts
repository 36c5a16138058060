import { TILE_CATALOG } from '@tarnway/core/tiles/catalog';
import { randomUUID } from 'expo-crypto';
import type { Services } from '../services/services';
import { createActivityUploaders } from './activity-uploaders';
import { createBlePlxBluetoothClient } from './ble-plx-bluetooth-client';
import { createExpoAlertPlayer } from './expo-alert-player';
import { readExpoConfiguration } from './expo-configuration';
import { createExpoFilePicker } from './expo-file-picker';
import { createExpoFileStorage } from './expo-file-storage';
import { createExpoLocationProvider } from './expo-location-provider';
import { createExpoMbtilesReader } from './expo-mbtiles-reader';
import { createExpoMotionProvider } from './expo-motion-provider';
import { createExpoNotifier } from './expo-notifier';
import { createExpoSecretStorage } from './expo-secret-storage';
import { createExpoSqlDriver } from './expo-sql-driver';
import { createFetchHttpClient } from './fetch-http-client';
import { createNativeAppLifecycle } from './native-app-lifecycle';
import { NativeMapView } from './native-map/NativeMapView';
import { createNativeSystemLauncher } from './native-system-launcher';
import { createNetInfoConnectivityMonitor } from './netinfo-connectivity-monitor';
import { createSystemClock } from './system-clock';
import { createUnavailableBilling } from './unavailable-billing';
import { WebViewTerrainView } from './WebViewTerrainView';

/**
 * Call it at module scope of the entry file, because it defines the background location task.
 * The task awaits `loadRuntime` before it delivers fixes.
 */
export function createPhoneServices(loadRuntime: () => Promise<unknown>): Services {
  const { userAgent, stravaApiUrl, ...configuration } = readExpoConfiguration();
  const clock = createSystemClock();
  const httpClient = createFetchHttpClient(fetch, { 'User-Agent': userAgent });
  const secretStorage = createExpoSecretStorage();
  return {
    configuration,
    clock,
    httpClient,
    secretStorage,
    tileCatalog: TILE_CATALOG,
    generateId: randomUUID,
    activityUploaders: createActivityUploaders({ clock, httpClient, secretStorage, stravaApiUrl }),
    alertPlayer: createExpoAlertPlayer(),
    appLifecycle: createNativeAppLifecycle(),
    billing: createUnavailableBilling(),
    bluetoothClient: createBlePlxBluetoothClient(),
    connectivityMonitor: createNetInfoConnectivityMonitor(),
    filePicker: createExpoFilePicker(),
    fileStorage: createExpoFileStorage(),
    locationProvider: createExpoLocationProvider(loadRuntime),
    mbtilesReader: createExpoMbtilesReader(),
    motionProvider: createExpoMotionProvider(),
    notifier: createExpoNotifier(),
    sqlDriver: createExpoSqlDriver(),
    systemLauncher: createNativeSystemLauncher(),
    MapView: NativeMapView,
    TerrainView: WebViewTerrainView,
  };
}
