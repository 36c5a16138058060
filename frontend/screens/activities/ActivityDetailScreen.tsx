// SKELETON
import { Screen } from '../../components/Screen';

export function ActivityDetailScreen() {
  return <Screen title="ActivityDetail">{null}</Screen>;
}
