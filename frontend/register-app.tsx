import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { App } from './App';
import type { RuntimeLoader } from './features/runtime-loader';

/** Registers the root component of a phone build. The splash screen stays until `App` has something to show. */
export function registerApp(loadRuntime: RuntimeLoader): void {
  void preventAutoHideAsync();
  registerRootComponent(function PhoneApp() {
    return (
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <App loadRuntime={loadRuntime} />
      </SafeAreaProvider>
    );
  });
}
