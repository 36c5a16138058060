import type { StoreApi } from 'zustand/vanilla';
import type { Database } from '../database/database';
import type { Services } from '../services/services';
import type { DeviceState } from './device/device-store';
import type { Scheduler } from './scheduler/scheduler';
import type { SettingsController } from './settings/settings-controller';
import type { ToastController } from './toasts/toast-controller';

/** The dependencies that every feature controller receives. */
export interface FeatureContext {
  services: Services;
  database: Database;
  deviceStore: StoreApi<DeviceState>;
  scheduler: Scheduler;
  settings: SettingsController;
  toasts: ToastController;
}
