import type { LatLon } from '@tarnway/core/geo/types';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useRuntime } from '../../contexts/RuntimeContext';
import { selectCurrentFix } from '../../features/location/location-state';
import { useAsyncAction } from '../../hooks/useAsyncAction';
import { useFormatter } from '../../hooks/useFormatter';
import { useStoreValue } from '../../hooks/useStoreValue';
import { ListRow } from '../ListRow';

/** Keeps GPS on while it is mounted. An out-of-date position is never offered. */
export function CurrentPositionRow({ onSelect }: { onSelect(position: LatLon): void }) {
  const { t } = useTranslation();
  const { location } = useRuntime();
  const { formatShortLength } = useFormatter();
  const fix = useStoreValue(location.store, selectCurrentFix);
  const isAvailable = useStoreValue(location.store, (state) => state.availability === 'available');
  const [requestPermission] = useAsyncAction(location.requestPermission);
  useEffect(() => location.subscribeToFixes('foreground'), [location]);

  const rowProps = { icon: 'locate', title: t('coordinates.picker.currentPosition') } as const;
  if (!isAvailable) {
    return <ListRow {...rowProps} subtitle={t('coordinates.picker.locationOff')} onPress={requestPermission} />;
  }
  if (!fix) return <ListRow {...rowProps} tone="neutral" subtitle={t('coordinates.picker.waiting')} />;
  const accuracy = formatShortLength(fix.accuracyM).text;
  return (
    <ListRow {...rowProps} subtitle={t('coordinates.picker.accuracy', { accuracy })} onPress={() => onSelect(fix)} />
  );
}
