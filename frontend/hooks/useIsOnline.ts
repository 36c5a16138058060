import { useRuntime } from '../contexts/RuntimeContext';
import { useStoreValue } from './useStoreValue';

export function useIsOnline(): boolean {
  return useStoreValue(useRuntime().deviceStore, (state) => state.isOnline);
}
