import type { Unsubscribe } from './subscription';

export interface AppLifecycle {
  /** Reports the current state, then each change. */
  subscribeToForeground(listener: (isForeground: boolean) => void): Unsubscribe;
}
