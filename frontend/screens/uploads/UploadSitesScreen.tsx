// SKELETON
import { Screen } from '../../components/Screen';

export function UploadSitesScreen() {
  return <Screen title="UploadSites">{null}</Screen>;
}
