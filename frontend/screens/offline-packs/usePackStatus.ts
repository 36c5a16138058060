import { isPackLocked, type OfflinePack } from '@tarnway/core/tiles/pack';
import type { IconName } from '../../components/Icon';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useSetting } from '../../hooks/useSetting';
import type { Tone } from '../../styles/theme';
import { useTranslation } from 'react-i18next';

type PackStatus = OfflinePack['state'] | 'waiting' | 'locked';

const STATUS_STYLES: Record<PackStatus, { icon: IconName; tone: Tone }> = {
  queued: { icon: 'time-outline', tone: 'neutral' },
  waiting: { icon: 'cloud-offline-outline', tone: 'neutral' },
  downloading: { icon: 'arrow-down', tone: 'action' },
  paused: { icon: 'pause', tone: 'neutral' },
  done: { icon: 'checkmark-circle', tone: 'success' },
  failed: { icon: 'alert-circle', tone: 'danger' },
  locked: { icon: 'lock-closed', tone: 'premium' },
};

/** The state of a pack as the user sees it, which also depends on the connection and the subscription. */
export function usePackStatus(pack: OfflinePack) {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const [subscriptionActive] = useSetting('subscriptionActive');
  const unlockedStatus = pack.state === 'queued' && !isOnline ? 'waiting' : pack.state;
  const status: PackStatus = isPackLocked(pack, subscriptionActive) ? 'locked' : unlockedStatus;
  return { ...STATUS_STYLES[status], label: t(`offlinePacks.states.${status}`), isLocked: status === 'locked' };
}
