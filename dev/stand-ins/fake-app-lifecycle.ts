import type { AppLifecycle } from '@tarnway/frontend/services/app-lifecycle';
import { createStore } from 'zustand/vanilla';

export type FakeAppLifecycle = ReturnType<typeof createFakeAppLifecycle>;

export function createFakeAppLifecycle() {
  const store = createStore(() => ({ isForeground: true }));
  const appLifecycle: AppLifecycle = {
    subscribeToForeground(listener) {
      listener(store.getState().isForeground);
      return store.subscribe((state) => listener(state.isForeground));
    },
  };
  return { ...appLifecycle, store };
}
