import type { IconName } from '../../components/Icon';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { LiveSession } from '../../features/live-share/live-share-state';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { Tone } from '../../styles/theme';

export type SharingStatus = 'live' | 'paused' | 'noLocation' | 'offline' | 'failed' | 'searching';

export const STATUS_APPEARANCES: Record<SharingStatus, { icon: IconName; tone: Tone }> = {
  live: { icon: 'radio', tone: 'success' },
  paused: { icon: 'pause', tone: 'neutral' },
  noLocation: { icon: 'location', tone: 'danger' },
  offline: { icon: 'cloud-offline', tone: 'premium' },
  failed: { icon: 'warning', tone: 'premium' },
  searching: { icon: 'locate', tone: 'premium' },
};

/** Returns `live`, or the main reason why no position reaches the server. */
export function useSharingStatus(session: LiveSession): SharingStatus {
  const { liveShare, location } = useRuntime();
  const isOnline = useIsOnline();
  const hasSendFailed = useStoreValue(liveShare.store, (state) => state.hasSendFailed);
  const hasLocation = useStoreValue(location.store, (state) => state.availability === 'available');
  const hasGoodSignal = useStoreValue(location.store, (state) => state.signal === 'good');
  if (session.state === 'paused') return 'paused';
  if (!hasLocation) return 'noLocation';
  if (!isOnline) return 'offline';
  if (hasSendFailed) return 'failed';
  return hasGoodSignal ? 'live' : 'searching';
}
