import type { TileCatalog } from '@tarnway/core/tiles/catalog';
import type { ComponentType } from 'react';
import type { ActivityUploaders } from './activity-uploader';
import type { AlertPlayer } from './alert-player';
import type { AppLifecycle } from './app-lifecycle';
import type { Billing } from './billing';
import type { BluetoothClient } from './bluetooth-client';
import type { Clock } from './clock';
import type { Configuration } from './configuration';
import type { ConnectivityMonitor } from './connectivity-monitor';
import type { FilePicker } from './file-picker';
import type { FileStorage } from './file-storage';
import type { HttpClient } from './http-client';
import type { LocationProvider } from './location-provider';
import type { MapViewProps } from './map-view';
import type { MbtilesReader } from './mbtiles-reader';
import type { MotionProvider } from './motion-provider';
import type { Notifier } from './notifier';
import type { SecretStorage } from './secret-storage';
import type { SqlDriver } from './sql-driver';
import type { SystemLauncher } from './system-launcher';
import type { TerrainViewProps } from './terrain-view';

/** Everything that the app needs from the device and the outside world. An entry point supplies it. */
export interface Services {
  configuration: Configuration;
  tileCatalog: TileCatalog;
  /** Returns a cryptographically random UUID. */
  generateId(): string;
  activityUploaders: ActivityUploaders;
  alertPlayer: AlertPlayer;
  appLifecycle: AppLifecycle;
  billing: Billing;
  bluetoothClient: BluetoothClient;
  clock: Clock;
  connectivityMonitor: ConnectivityMonitor;
  filePicker: FilePicker;
  fileStorage: FileStorage;
  httpClient: HttpClient;
  locationProvider: LocationProvider;
  mbtilesReader: MbtilesReader;
  motionProvider: MotionProvider;
  notifier: Notifier;
  secretStorage: SecretStorage;
  sqlDriver: SqlDriver;
  systemLauncher: SystemLauncher;
  MapView: ComponentType<MapViewProps>;
  TerrainView: ComponentType<TerrainViewProps>;
}
