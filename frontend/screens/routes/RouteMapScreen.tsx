// SKELETON
import { Screen } from '../../components/Screen';

export function RouteMapScreen() {
  return <Screen title="RouteMap">{null}</Screen>;
}
