import { AppState } from 'react-native';
import type { AppLifecycle } from '../services/app-lifecycle';

export function createNativeAppLifecycle(): AppLifecycle {
  return {
    subscribeToForeground(listener) {
      // The iOS state `inactive` (system prompt, control center) leaves the app visible.
      listener(AppState.currentState !== 'background');
      const subscription = AppState.addEventListener('change', (state) => listener(state !== 'background'));
      return () => subscription.remove();
    },
  };
}
