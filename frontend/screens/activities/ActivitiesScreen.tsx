// SKELETON
import { Screen } from '../../components/Screen';

export function ActivitiesScreen() {
  return <Screen title="Activities">{null}</Screen>;
}
