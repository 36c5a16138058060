import { IBMPlexSans_400Regular } from '@expo-google-fonts/ibm-plex-sans/400Regular';
import { IBMPlexSans_500Medium } from '@expo-google-fonts/ibm-plex-sans/500Medium';
import { IBMPlexSans_600SemiBold } from '@expo-google-fonts/ibm-plex-sans/600SemiBold';
import { IBMPlexSans_700Bold } from '@expo-google-fonts/ibm-plex-sans/700Bold';
import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import i18next from 'i18next';
import { useCallback, useEffect, useState } from 'react';
import { ErrorBoundary, type FallbackProps } from 'react-error-boundary';
import { setI18n } from 'react-i18next';
import { useColorScheme } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { FatalError } from './components/FatalError';
import { AppProviders } from './contexts/AppProviders';
import { ThemeContext } from './contexts/ThemeContext';
import type { Runtime } from './features/runtime';
import type { RuntimeLoader } from './features/runtime-loader';
import { RootNavigator, type RootNavigatorProps } from './navigation/RootNavigator';
import { darkTheme, lightTheme } from './styles/theme';

setI18n(i18next);

const FONTS = {
  IBMPlexSans_400Regular,
  IBMPlexSans_500Medium,
  IBMPlexSans_600SemiBold,
  IBMPlexSans_700Bold,
  ...Ionicons.font,
};

type StartupResult = { runtime: Runtime } | { error: unknown };

function CrashFallback({ error, resetErrorBoundary }: FallbackProps) {
  return <FatalError kind="crash" error={error} onRetry={resetErrorBoundary} />;
}

export function App({ loadRuntime, navigationRef }: RootNavigatorProps & { loadRuntime: RuntimeLoader }) {
  const systemScheme = useColorScheme();
  const [areFontsLoaded, fontError] = useFonts(FONTS);
  const [startupResult, setStartupResult] = useState<StartupResult | null>(null);
  const isReady = startupResult !== null && (areFontsLoaded || fontError !== null);

  const startRuntime = useCallback(() => {
    loadRuntime().then(
      (runtime) => setStartupResult({ runtime }),
      (error: unknown) => setStartupResult({ error }),
    );
  }, [loadRuntime]);

  useEffect(startRuntime, [startRuntime]);
  useEffect(() => {
    if (isReady) hideSplashScreen();
  }, [isReady]);

  if (!isReady) return null;
  if ('error' in startupResult) {
    return (
      <ThemeContext value={systemScheme === 'dark' ? darkTheme : lightTheme}>
        <FatalError kind="startup" error={startupResult.error} onRetry={startRuntime} />
      </ThemeContext>
    );
  }
  return (
    <GestureHandlerRootView>
      <AppProviders runtime={startupResult.runtime}>
        <ErrorBoundary FallbackComponent={CrashFallback}>
          <RootNavigator navigationRef={navigationRef} />
        </ErrorBoundary>
      </AppProviders>
    </GestureHandlerRootView>
  );
}
