import { useKeepAwake } from 'expo-keep-awake';
import { useSetting } from '../../hooks/useSetting';
import { useGuidanceState } from './useGuidanceState';

function WakeLock() {
  useKeepAwake('guidance', { suppressDeactivateWarnings: true });
  return null;
}

export function GuidanceKeepAwake() {
  const [isEnabled] = useSetting('isKeepScreenOnEnabled');
  const isFollowing = useGuidanceState((state) => state.status === 'following');
  return isEnabled && isFollowing ? <WakeLock /> : null;
}
