// SKELETON
import { Screen } from '../../components/Screen';

export function DashboardEditScreen() {
  return <Screen title="DashboardEdit">{null}</Screen>;
}
