// SKELETON
import { Screen } from '../../components/Screen';

export function WaypointEditScreen() {
  return <Screen title="WaypointEdit">{null}</Screen>;
}
