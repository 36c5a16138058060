// SKELETON
import { Screen } from '../../components/Screen';

export function DashboardScreen() {
  return <Screen title="Dashboard">{null}</Screen>;
}
