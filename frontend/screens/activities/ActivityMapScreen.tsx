// SKELETON
import { Screen } from '../../components/Screen';

export function ActivityMapScreen() {
  return <Screen title="ActivityMap">{null}</Screen>;
}
