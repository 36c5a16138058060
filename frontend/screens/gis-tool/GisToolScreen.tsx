// SKELETON
import { Screen } from '../../components/Screen';

export function GisToolScreen() {
  return <Screen title="GisTool">{null}</Screen>;
}
