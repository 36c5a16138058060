import type { Unsubscribe } from './subscription';

export interface Clock {
  getNowMs(): number;
  /** Calls `listener` about once a second while JS timers run. Android freezes them when the screen is off. */
  subscribeToTicks(listener: () => void | Promise<void>): Unsubscribe;
  /** Lets input, rendering and location events run between two chunks of long work, if they are due. */
  yieldToEventLoop(): Promise<void>;
}
