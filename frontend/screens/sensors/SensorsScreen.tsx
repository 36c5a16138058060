// SKELETON
import { Screen } from '../../components/Screen';

export function SensorsScreen() {
  return <Screen title="Sensors">{null}</Screen>;
}
