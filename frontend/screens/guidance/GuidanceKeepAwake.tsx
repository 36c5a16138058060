import { KeepAwake } from '../../components/KeepAwake';
import { useSetting } from '../../hooks/useSetting';
import { useGuidanceState } from './useGuidanceState';

export function GuidanceKeepAwake() {
  const [isEnabled] = useSetting('isKeepScreenOnEnabled');
  const isFollowing = useGuidanceState((state) => state.status === 'following');
  return isEnabled && isFollowing ? <KeepAwake tag="guidance" /> : null;
}
