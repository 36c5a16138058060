import type { SystemLauncher } from '@tarnway/frontend/services/system-launcher';
import { createStore } from 'zustand/vanilla';

/** Logs each request instead of leaving the app. */
export function createFakeSystemLauncher() {
  const store = createStore<{ log: string[] }>(() => ({ log: [] }));

  async function appendLogEntry(entry: string): Promise<void> {
    store.setState(({ log }) => ({ log: [...log, entry] }));
  }

  const systemLauncher: SystemLauncher = {
    openAppSettings: () => appendLogEntry('Opened app settings'),
    openLocationSettings: () => appendLogEntry('Opened location settings'),
    openBatterySettings: () => appendLogEntry('Opened battery settings'),
    openUrl: (url) => appendLogEntry(`Opened ${url}`),
    shareText: (text) => appendLogEntry(`Shared ${text}`),
  };
  return { ...systemLauncher, store };
}
