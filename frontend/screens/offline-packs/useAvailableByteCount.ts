import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

/** The user can free storage in another app at any time. */
const REFRESH_INTERVAL_MS = 5000;

/** The free storage after the queued downloads. Null while it loads, or if the platform does not report it. */
export function useAvailableByteCount(): number | null {
  const { offlinePacks } = useRuntime();
  const revision = useStoreValue(offlinePacks.store, (state) => state.revision);
  const { data } = useQuery({
    queryKey: ['availableByteCount', revision],
    queryFn: offlinePacks.getAvailableByteCount,
    placeholderData: keepPreviousData,
    refetchInterval: REFRESH_INTERVAL_MS,
  });
  return data ?? null;
}
