import { useCallback } from 'react';
import { useRuntime } from '../contexts/RuntimeContext';
import type { Settings } from '../features/settings/settings-schema';
import { useStoreValue } from './useStoreValue';

/** Returns a setting and its setter. A failed save shows an error toast and keeps the stored value. */
export function useSetting<Name extends keyof Settings>(name: Name): [Settings[Name], (value: Settings[Name]) => void] {
  const { settings, toasts } = useRuntime();
  const value = useStoreValue(settings.store, (state) => state[name]);
  const setValue = useCallback(
    (nextValue: Settings[Name]) => void settings.updateSettings({ [name]: nextValue }).catch(toasts.showError),
    [settings, toasts, name],
  );
  return [value, setValue];
}
