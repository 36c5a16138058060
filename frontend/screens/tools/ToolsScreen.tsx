// SKELETON
import { Screen } from '../../components/Screen';

export function ToolsScreen() {
  return <Screen title="Tools">{null}</Screen>;
}
