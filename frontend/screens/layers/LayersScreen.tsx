// SKELETON
import { Screen } from '../../components/Screen';

export function LayersScreen() {
  return <Screen title="Layers">{null}</Screen>;
}
