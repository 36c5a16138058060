import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { estimateSharedByteCount } from '@tarnway/core/tiles/pack-storage';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { CardHeading } from '../../components/CardHeading';
import { InsetList } from '../../components/InsetList';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useStoreValue } from '../../hooks/useStoreValue';
import { formatByteCount } from '../../i18n/formatter';
import { PackRow } from '../offline-packs/PackRow';
import { useAvailableByteCount } from '../offline-packs/useAvailableByteCount';
import { MbtilesImportRow } from './MbtilesImportRow';

export function OfflineMapsCard() {
  const { t } = useTranslation();
  const { packs, revision } = useStoreValue(useRuntime().offlinePacks.store, (state) => state);
  const availableByteCount = useAvailableByteCount();
  // The estimate visits every tile of overlapping packs, so it is not repeated for each progress update.
  const { data: sharedByteCount = 0 } = useQuery({
    queryKey: ['sharedPackByteCount', revision],
    queryFn: () => estimateSharedByteCount(packs),
    placeholderData: keepPreviousData,
  });
  const usedByteCount = Math.max(
    0,
    packs.reduce((byteCount, pack) => byteCount + pack.bytes, -sharedByteCount),
  );
  const subtitleParts = [
    packs.length > 0 ? t('layers.packs.used', { size: formatByteCount(usedByteCount).text }) : t('layers.packs.none'),
    availableByteCount !== null && t('offlinePacks.download.free', { size: formatByteCount(availableByteCount).text }),
  ];
  return (
    <Card>
      <CardHeading
        icon="download"
        tone="success"
        title={t('layers.packs.title')}
        subtitle={subtitleParts.filter(Boolean).join(' · ')}
      />
      {packs.length === 0 && (
        <AppText variant="small" tone="neutral">
          {t('layers.packs.empty')}
        </AppText>
      )}
      <InsetList>
        {[...packs].reverse().map((pack) => (
          <PackRow key={pack.id} pack={pack} />
        ))}
        <MbtilesImportRow />
      </InsetList>
    </Card>
  );
}
