import { estimateCyclingTimeS, estimateHikingTimeS } from '@tarnway/core/route/time-estimate';
import type { RouteSummary } from '@tarnway/core/route/types';
import { t } from 'i18next';
import { Grid } from '../../components/Grid';
import { StatisticTile } from '../../components/StatisticTile';
import { useFormatter } from '../../hooks/useFormatter';
import { createMeasurement, formatQuantity, type Measurement } from '../../i18n/formatter';

/** Rounds to a precision that an estimate has: minutes, then 5 minutes, then hours. */
function formatEstimate(durationS: number): Measurement {
  const minutes = Math.max(1, Math.round(durationS / 60));
  if (minutes < 60) return formatQuantity(minutes, t('routes.statistics.minutes'));
  if (minutes >= 20 * 60) return formatQuantity(minutes / 60, t('routes.statistics.hours'));
  const roundedMinutes = Math.round(minutes / 5) * 5;
  const value = `${Math.floor(roundedMinutes / 60)}:${String(roundedMinutes % 60).padStart(2, '0')}`;
  return createMeasurement(value, t('routes.statistics.hours'));
}

export function RouteStatistics({ lengthM, elevation }: Pick<RouteSummary, 'lengthM' | 'elevation'>) {
  const { formatDistance, formatShortLength } = useFormatter();
  const effort = { lengthM, ascentM: elevation?.ascentM ?? 0, descentM: elevation?.descentM ?? 0 };
  const tiles = [
    { name: 'length', icon: 'resize', tone: 'route', measurement: formatDistance(lengthM) },
    {
      name: 'ascent',
      icon: 'trending-up',
      tone: 'success',
      measurement: formatShortLength(elevation && elevation.ascentM),
    },
    { name: 'hikingTime', icon: 'time', tone: 'action', measurement: formatEstimate(estimateHikingTimeS(effort)) },
    { name: 'maxEle', icon: 'triangle', tone: 'route', measurement: formatShortLength(elevation && elevation.maxEle) },
    {
      name: 'descent',
      icon: 'trending-down',
      tone: 'success',
      measurement: formatShortLength(elevation && elevation.descentM),
    },
    { name: 'cyclingTime', icon: 'bicycle', tone: 'action', measurement: formatEstimate(estimateCyclingTimeS(effort)) },
  ] as const;
  return (
    <Grid>
      {tiles.map(({ name, ...tileProps }) => (
        <StatisticTile key={name} label={t(`routes.statistics.${name}`)} {...tileProps} />
      ))}
    </Grid>
  );
}
