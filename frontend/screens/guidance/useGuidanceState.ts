import { useRuntime } from '../../contexts/RuntimeContext';
import type { GuidanceState } from '../../features/guidance/guidance-store';
import { useStoreValue } from '../../hooks/useStoreValue';

export function useGuidanceState<Value>(selectValue: (state: GuidanceState) => Value): Value {
  return useStoreValue(useRuntime().guidance.store, selectValue);
}
