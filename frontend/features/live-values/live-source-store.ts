import type { Unsubscribe } from '../../services/subscription';
import type { Runtime } from '../runtime';

export type LiveSources = ReturnType<ReturnType<typeof createLiveSourceStore>['getState']>;

/** A read-only view of the clock and of every store that a live value reads. */
export function createLiveSourceStore({ location, recording, sensors, guidance, services: { clock } }: Runtime) {
  function getState() {
    return {
      nowMs: clock.getNowMs(),
      location: location.store.getState(),
      recording: recording.store.getState(),
      sensors: sensors.store.getState(),
      guidance: guidance.store.getState(),
    };
  }

  type State = ReturnType<typeof getState>;

  function subscribe(listener: (state: State, previousState: State) => void): Unsubscribe {
    let state = getState();

    function notifyListener() {
      const previousState = state;
      state = getState();
      listener(state, previousState);
    }

    const subscriptions = [
      clock.subscribeToTicks(notifyListener),
      ...[location, recording, sensors, guidance].map(({ store }) => store.subscribe(notifyListener)),
    ];
    return () => subscriptions.forEach((unsubscribe) => unsubscribe());
  }

  return { getState, getInitialState: getState, subscribe };
}
