import { useFocusEffect } from '@react-navigation/native';
import type { Fix } from '@tarnway/core/track/types';
import { useCallback } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import { useStoreValue } from './useStoreValue';

/** Keeps GPS on while the screen is focused, and returns the last known position. It asks for no permission. */
export function useCurrentFix(): Fix | null {
  const { location } = useRuntime();
  useFocusEffect(useCallback(() => location.subscribeToFixes('foreground'), [location]));
  return useStoreValue(location.store, (state) => state.fix);
}
