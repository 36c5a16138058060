import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { isSourceLocked } from '@tarnway/core/tiles/map-source';
import type { MapSource } from '@tarnway/core/tiles/types';
import { useTranslation } from 'react-i18next';
import { Image, StyleSheet } from 'react-native';
import { GradientFill } from '../../components/GradientFill';
import { Icon } from '../../components/Icon';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useIsOnline } from '../../hooks/useIsOnline';
import { ThumbnailOption } from './ThumbnailOption';
import { useMapSources } from './useMapSources';

export function SourceOption({ source }: { source: MapSource }) {
  const { t } = useTranslation();
  const { mapSources, subscription, toasts } = useRuntime();
  const { selectedSource, subscriptionActive } = useMapSources();
  const isOnline = useIsOnline();
  const { data: uri } = useQuery({
    queryKey: ['sourceThumbnail', source.id, isOnline],
    queryFn: () => mapSources.loadThumbnailUri(source),
    placeholderData: keepPreviousData,
  });
  const isLocked = isSourceLocked(source, subscriptionActive);
  const coverageName =
    source.coverageName ?? t(source.kind === 'custom' ? 'layers.styles.custom' : 'layers.styles.worldwide');
  const selectSource = () => void mapSources.selectSource(source.id).catch(toasts.showError);

  return (
    <ThumbnailOption
      name={source.name}
      caption={source.allowsPacks ? coverageName : t('layers.styles.viewOnly')}
      isSelected={source.id === selectedSource.id}
      isLocked={isLocked}
      onPress={isLocked ? () => subscription.openPaywall(selectSource) : selectSource}
    >
      <GradientFill name="thumbnail" direction="diagonal" />
      {uri ? <Image source={{ uri }} style={StyleSheet.absoluteFill} /> : <Icon name="map-outline" tone="neutral" />}
    </ThumbnailOption>
  );
}
