// SKELETON
import { Screen } from '../../components/Screen';

export function ActivityShareScreen() {
  return <Screen title="ActivityShare">{null}</Screen>;
}
