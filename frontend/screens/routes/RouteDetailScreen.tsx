// SKELETON
import { Screen } from '../../components/Screen';

export function RouteDetailScreen() {
  return <Screen title="RouteDetail">{null}</Screen>;
}
