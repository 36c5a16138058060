import type { Clock } from '@tarnway/frontend/services/clock';
import type { Unsubscribe } from '@tarnway/frontend/services/subscription';
import type { FakeAppLifecycle } from './fake-app-lifecycle';
import { createStandInStore, type StateStorage } from './stand-in-store';

type ClockListener = (nowMs: number) => void | Promise<void>;

function addListener(listeners: Set<ClockListener>, listener: ClockListener): Unsubscribe {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

export type FakeClock = ReturnType<typeof createFakeClock>;

/** Simulated time, which moves only through `advanceSeconds` or `store`. The control panel applies `speedFactor`. */
export function createFakeClock(stateStorage: StateStorage, appLifecycle: FakeAppLifecycle) {
  const store = createStandInStore(stateStorage, 'clock', { nowMs: Date.now(), speedFactor: 1 });
  const stepListeners = new Set<ClockListener>();
  const tickListeners = new Set<ClockListener>();

  const clock: Clock = {
    getNowMs: () => store.getState().nowMs,
    subscribeToTicks: (listener) => addListener(tickListeners, listener),
    // It yields on each call, so that the order of events does not depend on the speed of the machine.
    yieldToEventLoop: () => new Promise((resolve) => setTimeout(resolve, 0)),
  };

  /** For simulated hardware: like native events, steps continue while the screen is off. */
  function subscribeToSteps(listener: ClockListener): Unsubscribe {
    return addListener(stepListeners, listener);
  }

  /** Advances in steps of 1 s and awaits each listener. As on Android, ticks do not fire in the background. */
  async function advanceSeconds(durationS: number): Promise<void> {
    for (let elapsedS = 0; elapsedS < durationS; elapsedS++) {
      const nowMs = clock.getNowMs() + 1000;
      store.setState({ nowMs });
      for (const listener of [...stepListeners]) await listener(nowMs);
      if (!appLifecycle.store.getState().isForeground) continue;
      for (const listener of [...tickListeners]) await listener(nowMs);
    }
  }

  return { ...clock, store, subscribeToSteps, advanceSeconds };
}
