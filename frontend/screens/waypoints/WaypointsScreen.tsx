// SKELETON
import { Screen } from '../../components/Screen';

export function WaypointsScreen() {
  return <Screen title="Waypoints">{null}</Screen>;
}
