// SKELETON
import { Screen } from '../../components/Screen';

export function LiveShareScreen() {
  return <Screen title="LiveShare">{null}</Screen>;
}
