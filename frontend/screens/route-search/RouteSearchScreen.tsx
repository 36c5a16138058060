// SKELETON
import { Screen } from '../../components/Screen';

export function RouteSearchScreen() {
  return <Screen title="RouteSearch">{null}</Screen>;
}
