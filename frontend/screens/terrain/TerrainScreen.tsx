// SKELETON
import { Screen } from '../../components/Screen';

export function TerrainScreen() {
  return <Screen title="Terrain">{null}</Screen>;
}
