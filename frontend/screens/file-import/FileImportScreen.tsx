// SKELETON
import { Screen } from '../../components/Screen';

export function FileImportScreen() {
  return <Screen title="FileImport">{null}</Screen>;
}
