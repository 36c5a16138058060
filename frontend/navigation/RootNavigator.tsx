import { NavigationContainer, type NavigationContainerRef } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useMemo, type Ref } from 'react';
import { Portal } from 'react-native-paper';
import { ToastHost } from '../components/ToastHost';
import { useTheme } from '../contexts/ThemeContext';
import { GuidanceKeepAwake } from '../screens/guidance/GuidanceKeepAwake';
import { DownloadKeepAwake } from '../screens/layers/DownloadKeepAwake';
import { LocationPermissionHost } from '../screens/recording/LocationPermissionHost';
import { PaywallHost } from '../screens/subscription/PaywallHost';
import { createNavigationTheme } from '../styles/library-themes';
import { StackNavigator } from './StackNavigator';
import type { RootStackParamList } from './types';

export interface RootNavigatorProps {
  /** Lets the entry point navigate from outside the React tree. */
  navigationRef?: Ref<NavigationContainerRef<RootStackParamList>>;
}

/** The screens, and the parts of the UI that do not belong to one screen. */
export function RootNavigator({ navigationRef }: RootNavigatorProps) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => createNavigationTheme(theme), [theme]);
  return (
    <NavigationContainer ref={navigationRef} theme={navigationTheme}>
      <StatusBar style={theme.isDark ? 'light' : 'dark'} />
      <Portal.Host>
        <StackNavigator />
        <LocationPermissionHost />
        <PaywallHost />
      </Portal.Host>
      <ToastHost />
      <GuidanceKeepAwake />
      <DownloadKeepAwake />
    </NavigationContainer>
  );
}
