// SKELETON
import { Screen } from '../../components/Screen';

export function CompassScreen() {
  return <Screen title="Compass">{null}</Screen>;
}
