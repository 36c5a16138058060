import type { RouteOverview } from '@tarnway/core/route/types';
import { useTranslation } from 'react-i18next';
import { AppText } from '../../components/AppText';
import { AreaChart, type AreaChartProps } from '../../components/chart/AreaChart';
import { useFormatter } from '../../hooks/useFormatter';
import { UNIT_SYSTEMS } from '../../i18n/formatter';

export const MIN_PROFILE_SPAN_M = 60;

interface RouteProfileChartProps extends Pick<AreaChartProps, 'height' | 'markerXs' | 'cursorX'> {
  route: RouteOverview;
}

export function RouteProfileChart({ route: { elevation, outline, lengthM }, ...chartProps }: RouteProfileChartProps) {
  const { t } = useTranslation();
  const { units, formatDistance, formatShortLength } = useFormatter();
  const { shortUnitM, longUnitM, longUnit } = UNIT_SYSTEMS[units];
  if (!elevation) {
    return (
      <AppText variant="small" tone="neutral">
        {t('routes.profile.missing')}
      </AppText>
    );
  }
  return (
    <AreaChart
      {...chartProps}
      series={outline.profile}
      xDomain={[0, lengthM]}
      tone="route"
      minYSpan={MIN_PROFILE_SPAN_M}
      xAxis={{ unitSize: longUnitM, unit: t(`common.units.${longUnit}`) }}
      yAxis={{ unitSize: shortUnitM }}
      summary={t('routes.profile.summary', {
        min: formatShortLength(elevation.minEle).text,
        max: formatShortLength(elevation.maxEle).text,
        length: formatDistance(lengthM).text,
      })}
    />
  );
}
