import { computeProgressFraction, type OfflinePack } from '@tarnway/core/tiles/pack';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { CardHeading } from '../../components/CardHeading';
import { Grid } from '../../components/Grid';
import { InsetList } from '../../components/InsetList';
import { ListRow } from '../../components/ListRow';
import { ProgressRing } from '../../components/ProgressRing';
import { Sheet } from '../../components/Sheet';
import { StatisticTile } from '../../components/StatisticTile';
import { useRuntime } from '../../contexts/RuntimeContext';
import { useAppNavigation } from '../../hooks/useAppNavigation';
import { createMeasurement, formatByteCount, formatNumber } from '../../i18n/formatter';
import { InlineNote } from '../layers/InlineNote';
import { formatZoomRange } from './pack-text';
import { usePackStatus } from './usePackStatus';

interface PackSheetProps {
  pack: OfflinePack;
  onRename(): void;
  onDelete(): void;
  onClose(): void;
}

/** Open while it is mounted. */
export function PackSheet({ pack, onRename, onDelete, onClose }: PackSheetProps) {
  const { t } = useTranslation();
  const { mapViewport, subscription } = useRuntime();
  const navigation = useAppNavigation();
  const { icon, tone, label, isLocked } = usePackStatus(pack);

  function showOnMap() {
    onClose();
    mapViewport.showBounds(pack.bbox);
    navigation.popTo('Tabs', { screen: 'Map' });
  }

  function openPaywall() {
    onClose();
    subscription.openPaywall();
  }

  const footer = isLocked ? (
    <Button isFlexible variant="gold" icon="diamond" label={t('offlinePacks.actions.unlock')} onPress={openPaywall} />
  ) : (
    <Button isFlexible icon="map-outline" label={t('offlinePacks.actions.showOnMap')} onPress={showOnMap} />
  );
  const progressLabel = t('offlinePacks.progressLabel', { name: pack.name });
  return (
    <Sheet isOpen title={pack.name} footer={footer} onClose={onClose}>
      <CardHeading
        icon={icon}
        tone={tone}
        title={label}
        subtitle={pack.featured ? t('offlinePacks.details.withTerrain', { source: pack.sourceName }) : pack.sourceName}
        accessory={<ProgressRing fraction={computeProgressFraction(pack)} tone={tone} label={progressLabel} />}
      />
      {isLocked && <InlineNote tone="premium" text={t('offlinePacks.details.locked')} />}
      {pack.failure && <InlineNote tone="danger" text={t(`offlinePacks.failures.${pack.failure}`)} />}
      {pack.state === 'done' && pack.absentTileCount > 0 && (
        <InlineNote tone="premium" text={t('offlinePacks.details.absentTiles')} />
      )}
      <Grid>
        <StatisticTile
          icon="search"
          tone="route"
          label={t('offlinePacks.details.zooms')}
          measurement={createMeasurement(formatZoomRange(pack))}
        />
        <StatisticTile
          icon="grid"
          tone="action"
          label={t('offlinePacks.details.tiles')}
          measurement={createMeasurement(formatNumber(pack.storedTileCount))}
        />
        <StatisticTile
          icon="phone-portrait"
          tone="success"
          label={t('offlinePacks.details.size')}
          measurement={formatByteCount(pack.bytes)}
        />
      </Grid>
      <InsetList>
        <ListRow icon="create-outline" title={t('common.actions.rename')} accessory={false} onPress={onRename} />
        <ListRow isDestructive icon="trash" title={t('common.actions.delete')} accessory={false} onPress={onDelete} />
      </InsetList>
    </Sheet>
  );
}
