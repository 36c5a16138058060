import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { useMemo, useState, type ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { ThemeProvider as PaperThemeProvider } from 'react-native-paper';
import { useStore } from 'zustand';
import type { Runtime } from '../features/runtime';
import { createPaperTheme } from '../styles/library-themes';
import { darkTheme, lightTheme } from '../styles/theme';
import { RuntimeContext } from './RuntimeContext';
import { ThemeContext } from './ThemeContext';

/** Most queries read SQLite: they run offline, a retry does not help, and a result is not kept after its screen. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        gcTime: 0,
        structuralSharing: false,
        refetchOnWindowFocus: false,
      },
    },
  });
}

export function AppProviders({ runtime, children }: { runtime: Runtime; children: ReactNode }) {
  const [queryClient] = useState(createQueryClient);
  const systemScheme = useColorScheme();
  const themeSetting = useStore(runtime.settings.store, (settings) => settings.theme);
  const scheme = themeSetting === 'system' ? systemScheme : themeSetting;
  const theme = scheme === 'dark' ? darkTheme : lightTheme;
  const paperTheme = useMemo(() => createPaperTheme(theme), [theme]);

  return (
    <RuntimeContext value={runtime}>
      <QueryClientProvider client={queryClient}>
        <ThemeContext value={theme}>
          <PaperThemeProvider theme={paperTheme}>{children}</PaperThemeProvider>
        </ThemeContext>
      </QueryClientProvider>
    </RuntimeContext>
  );
}
