import { createStore, type StoreApi } from 'zustand/vanilla';

/** Outlives the app process: `localStorage` in the preview, a map in tests. */
export type StateStorage = Pick<Storage, 'getItem' | 'setItem'>;

export function createMemoryStateStorage(): StateStorage {
  const items = new Map<string, string>();
  return { getItem: (key) => items.get(key) ?? null, setItem: (key, value) => void items.set(key, value) };
}

export function getStateKey(name: string): string {
  return `tarnway-dev.${name}`;
}

/** A store for simulated device state that survives an app restart. `State` must be JSON-serializable. */
export function createStandInStore<State extends object>(
  stateStorage: StateStorage,
  name: string,
  defaultState: State,
): StoreApi<State> {
  const key = getStateKey(name);
  const store = createStore<State>(() => ({ ...defaultState, ...JSON.parse(stateStorage.getItem(key) ?? '{}') }));
  store.subscribe((state) => stateStorage.setItem(key, JSON.stringify(state)));
  return store;
}
