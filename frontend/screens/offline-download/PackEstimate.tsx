import { MAX_PACK_TILE_COUNT } from '@tarnway/core/tiles/pack';
import { useTranslation } from 'react-i18next';
import { Grid } from '../../components/Grid';
import { StatisticTile } from '../../components/StatisticTile';
import { createMeasurement, formatByteCount, formatNumber } from '../../i18n/formatter';
import type { PackPlanState } from './usePackPlan';

export function PackEstimate({ plan, problem, availableByteCount }: PackPlanState) {
  const { t } = useTranslation();
  const limitKey = plan.elevationRanges.length > 0 ? 'tileLimitWithTerrain' : 'tileLimit';
  return (
    <Grid columnCount={2}>
      <StatisticTile
        icon="grid"
        tone={problem === 'tooManyTiles' ? 'danger' : 'action'}
        label={t('offlinePacks.details.tiles')}
        measurement={createMeasurement(formatNumber(plan.tileCount))}
        detail={t(`offlinePacks.download.${limitKey}`, { limit: formatNumber(MAX_PACK_TILE_COUNT) })}
      />
      <StatisticTile
        icon="phone-portrait"
        tone={problem === 'notEnoughSpace' ? 'danger' : 'success'}
        label={t('offlinePacks.download.size')}
        measurement={formatByteCount(plan.estimatedByteCount)}
        detail={
          availableByteCount === null
            ? undefined
            : t('offlinePacks.download.free', { size: formatByteCount(availableByteCount).text })
        }
      />
    </Grid>
  );
}
