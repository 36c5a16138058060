import type { IconName } from '../../components/Icon';
import { useRuntime } from '../../contexts/RuntimeContext';
import type { GpsSignal } from '../../features/location/location-state';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import type { Tone } from '../../styles/theme';

export const SIGNAL_APPEARANCES: Record<GpsSignal, { icon: IconName; tone: Tone }> = {
  good: { icon: 'cellular', tone: 'success' },
  weak: { icon: 'cellular-outline', tone: 'premium' },
  searching: { icon: 'locate', tone: 'action' },
  lost: { icon: 'warning', tone: 'danger' },
  off: { icon: 'cellular-outline', tone: 'neutral' },
};

export function useGpsStatus(): { signal: GpsSignal; accuracy: string } {
  const { formatShortLength } = useFormatter();
  return useStoreValue(useRuntime().location.store, ({ availability, signal, fix }) => ({
    signal: availability === 'servicesOff' ? 'off' : signal,
    accuracy: formatShortLength(fix?.accuracyM ?? null).text,
  }));
}
