import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { formatPosition, type PositionFormat } from '@tarnway/core/geo/format-position';
import type { LatLon } from '@tarnway/core/geo/types';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { LoadError } from '../../components/LoadError';
import { Skeleton } from '../../components/Skeleton';
import { useCopyText } from '../../hooks/useCopyText';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';

const ROW_HEIGHT = 54;

const APPEARANCES = {
  decimal: { icon: 'globe-outline', tone: 'action' },
  dms: { icon: 'compass-outline', tone: 'success' },
  ddm: { icon: 'boat-outline', tone: 'premium' },
  utm: { icon: 'grid-outline', tone: 'route' },
  mgrs: { icon: 'apps-outline', tone: 'record' },
} as const;

/** One row per format. A tap copies the row's text. */
export function PositionFormatList({ position, formats }: { position: LatLon; formats: readonly PositionFormat[] }) {
  const { t } = useTranslation();
  const copyText = useCopyText();
  const isNarrow = useIsNarrowScreen();
  const query = useQuery({
    queryKey: ['positionFormats', position.lat, position.lon],
    queryFn: () => formatPosition(position),
    placeholderData: keepPreviousData,
  });
  const texts = query.data;
  if (query.error) return <LoadError error={query.error} onRetry={() => void query.refetch()} />;
  if (!texts) return <Skeleton blockHeights={[ROW_HEIGHT * formats.length]} />;

  return (
    <InsetList>
      {formats.map((format) => {
        const text = texts[format];
        const formatName = t(`coordinates.formats.${format}`);
        return text === null ? null : (
          <ListRow
            key={format}
            aria-label={t('coordinates.copyFormat', { format: formatName, text })}
            icon={isNarrow ? undefined : APPEARANCES[format].icon}
            tone={APPEARANCES[format].tone}
            title={text}
            subtitle={formatName}
            accessory={<Icon name="copy-outline" size={20} tone="action" />}
            onPress={() => copyText(text)}
          />
        );
      })}
      {texts.utm === null && (
        <ListRow
          icon="snow"
          tone="neutral"
          title={t('coordinates.polar.title')}
          subtitle={t('coordinates.polar.subtitle')}
        />
      )}
    </InsetList>
  );
}
