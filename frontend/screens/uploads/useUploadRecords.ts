import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { UploadRecord } from '../../database/schema/uploads';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Empty while loading. */
export function useUploadRecords(activityId: string): UploadRecord[] {
  const { uploads } = useRuntime();
  const revision = useStoreValue(uploads.store, (state) => state.revision);
  const { data = [] } = useQuery({
    queryKey: ['uploads', activityId, revision],
    queryFn: () => uploads.listUploads(activityId),
    placeholderData: keepPreviousData,
  });
  return data;
}
