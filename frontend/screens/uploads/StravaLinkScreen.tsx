// SKELETON
import { Screen } from '../../components/Screen';

export function StravaLinkScreen() {
  return <Screen title="StravaLink">{null}</Screen>;
}
