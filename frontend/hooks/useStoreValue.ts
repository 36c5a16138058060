import { useMemo } from 'react';
import { useStore, type StoreApi } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { useRuntime } from '../contexts/RuntimeContext';

type ReadableStore<State> = Pick<StoreApi<State>, 'getState' | 'getInitialState' | 'subscribe'>;

/**
 * Selects a value from a feature store, with shallow comparison.
 * Nothing renders while the app is in the background; the component updates when the app returns to the foreground.
 */
export function useStoreValue<State, Value>(store: ReadableStore<State>, selectValue: (state: State) => Value): Value {
  const { deviceStore } = useRuntime();
  const foregroundStore = useMemo<ReadableStore<State>>(
    () => ({
      ...store,
      subscribe(listener) {
        function notifyInForeground() {
          if (deviceStore.getState().isForeground) listener(store.getState(), store.getState());
        }
        const subscriptions = [store.subscribe(notifyInForeground), deviceStore.subscribe(notifyInForeground)];
        return () => subscriptions.forEach((unsubscribe) => unsubscribe());
      },
    }),
    [store, deviceStore],
  );
  return useStore(foregroundStore, useShallow(selectValue));
}
