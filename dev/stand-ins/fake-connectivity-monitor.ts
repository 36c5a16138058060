import type { FetchFunction } from '@tarnway/frontend/adapters/fetch-http-client';
import type { ConnectivityMonitor } from '@tarnway/frontend/services/connectivity-monitor';
import { createStandInStore, type StateStorage } from './stand-in-store';

/** With `hanging`, the phone reports a connection, but no request gets a response. */
export type NetworkMode = 'online' | 'offline' | 'hanging';

export type FakeConnectivityMonitor = ReturnType<typeof createFakeConnectivityMonitor>;

function rejectOnAbort(signal: RequestInit['signal']): Promise<never> {
  return new Promise((_resolve, reject) => signal?.addEventListener('abort', () => reject(signal.reason)));
}

export function createFakeConnectivityMonitor(stateStorage: StateStorage) {
  const store = createStandInStore<{ mode: NetworkMode }>(stateStorage, 'network', { mode: 'online' });

  const connectivityMonitor: ConnectivityMonitor = {
    subscribeToConnectivity(listener) {
      listener(store.getState().mode !== 'offline');
      return store.subscribe((state) => listener(state.mode !== 'offline'));
    },
  };

  /** Returns a fetch function that obeys the simulated network mode. */
  function wrapFetch(fetchUrl: FetchFunction): FetchFunction {
    return async (url, init) => {
      const { mode } = store.getState();
      if (mode === 'offline') throw new TypeError('fetch failed: the simulated network is offline');
      return mode === 'hanging' ? rejectOnAbort(init.signal) : fetchUrl(url, init);
    };
  }

  return { ...connectivityMonitor, store, wrapFetch };
}
