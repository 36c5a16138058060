import type { Unsubscribe } from './subscription';

export interface ConnectivityMonitor {
  /** Reports the current state, then each change. `isOnline` does not guarantee that a request succeeds. */
  subscribeToConnectivity(listener: (isOnline: boolean) => void): Unsubscribe;
}
