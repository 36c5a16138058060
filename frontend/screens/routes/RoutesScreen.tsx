// SKELETON
import { Screen } from '../../components/Screen';

export function RoutesScreen() {
  return <Screen title="Routes">{null}</Screen>;
}
