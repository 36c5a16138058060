import { KeepAwake } from '../../components/KeepAwake';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';

/** Keeps the screen on during a download or an import, because the system suspends both after it locks. */
export function DownloadKeepAwake() {
  const { offlinePacks } = useRuntime();
  const isDownloading = useStoreValue(offlinePacks.store, ({ packs }) =>
    packs.some((pack) => pack.state === 'downloading'),
  );
  const isImporting = useStoreValue(offlinePacks.mbtilesImport.store, ({ progress }) => progress !== null);
  return isDownloading || isImporting ? <KeepAwake tag="pack-download" /> : null;
}
