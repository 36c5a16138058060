import { useEffect } from 'react';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Shows the import screen whenever a file is picked or arrives through "Open with Tarnway". */
export function useIncomingFileNavigation(): void {
  const navigation = useAppNavigation();
  const { fileImport } = useRuntime();
  const hasFile = useStoreValue(fileImport.store, (state) => state.step !== 'idle');

  useEffect(() => fileImport.watchIncomingFiles(), [fileImport]);
  useEffect(() => {
    if (hasFile) navigation.navigate('FileImport');
  }, [hasFile, navigation]);
}
