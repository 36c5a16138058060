import { createStore, type StoreApi } from 'zustand/vanilla';
import type { Services } from '../../services/services';

export interface DeviceState {
  isOnline: boolean;
  isForeground: boolean;
}

export function createDeviceStore({ connectivityMonitor, appLifecycle }: Services): StoreApi<DeviceState> {
  const store = createStore<DeviceState>(() => ({ isOnline: true, isForeground: false }));
  connectivityMonitor.subscribeToConnectivity((isOnline) => store.setState({ isOnline }));
  appLifecycle.subscribeToForeground((isForeground) => store.setState({ isForeground }));
  return store;
}
