// SKELETON
import { Screen } from '../../components/Screen';

export function HorizonScreen() {
  return <Screen title="Horizon">{null}</Screen>;
}
