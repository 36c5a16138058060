// SKELETON
import { Screen } from '../../components/Screen';

export function OfflineDownloadScreen() {
  return <Screen title="OfflineDownload">{null}</Screen>;
}
