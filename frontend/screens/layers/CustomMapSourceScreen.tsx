// SKELETON
import { Screen } from '../../components/Screen';

export function CustomMapSourceScreen() {
  return <Screen title="CustomMapSource">{null}</Screen>;
}
