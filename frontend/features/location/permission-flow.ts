import type { StoreApi } from 'zustand/vanilla';
import type { LocationMode, LocationProvider } from '../../services/location-provider';
import { getAvailability, type LocationState } from './location-state';

export function createPermissionFlow(provider: LocationProvider, store: StoreApi<LocationState>) {
  let resolvePrompt: ((isAccepted: boolean) => void) | null = null;
  let pendingRequest: Promise<boolean> | null = null;

  async function refreshAccess(): Promise<void> {
    const access = await provider.readAccess();
    store.setState({ availability: getAvailability(access), isBackgroundGranted: access.isBackgroundGranted });
    if (isAvailable() && store.getState().isPromptVisible) answerPrompt(true);
  }

  function answerPrompt(isAccepted: boolean): void {
    store.setState({ isPromptVisible: false });
    resolvePrompt?.(isAccepted);
  }

  function isAvailable(): boolean {
    return store.getState().availability === 'available';
  }

  function showPrompt(): Promise<boolean> {
    return new Promise((resolve) => {
      resolvePrompt = resolve;
      store.setState({ isPromptVisible: true });
    });
  }

  async function requestFromSystem(mode: LocationMode): Promise<void> {
    await provider.requestPermission(mode);
    await refreshAccess();
  }

  async function runRequest(): Promise<boolean> {
    await refreshAccess();
    if (isAvailable()) return true;
    const isAccepted = await showPrompt();
    if (isAccepted && store.getState().availability === 'undetermined') await requestFromSystem('foreground');
    return isAvailable();
  }

  return {
    refreshAccess,
    /** Resolves to whether location is usable. If it is not, `LocationPermissionHost` first explains what is needed. */
    requestPermission(): Promise<boolean> {
      pendingRequest ??= runRequest().finally(() => (pendingRequest = null));
      return pendingRequest;
    },
    /** Updates continue in the background without it, but the system is more likely to end them. */
    requestBackgroundPermission: () => requestFromSystem('background'),
    answerPrompt,
  };
}
