// SKELETON
import { Screen } from '../../components/Screen';

export function ActivityTrimScreen() {
  return <Screen title="ActivityTrim">{null}</Screen>;
}
