import { toLatLon } from '@tarnway/core/geo/coordinate';
import { computeDistanceM } from '@tarnway/core/geo/sphere';
import { SPLIT_LENGTHS_M } from '@tarnway/core/track/splits';
import { t } from 'i18next';
import type { StatisticTileProps } from '../../components/StatisticTile';
import type { ActivityDetail } from '../../features/activities/types';
import { createMeasurement, formatDuration, formatNumber, formatQuantity, type Formatter } from '../../i18n/formatter';

/** A round trip ends within this fraction of its distance from its start. */
const MAX_ROUND_TRIP_GAP_RATIO = 0.05;

function describeShape({ summary: { segments }, statistics }: ActivityDetail): string | undefined {
  const start = segments[0]?.[0];
  const end = segments.at(-1)?.at(-1);
  if (!start || !end || statistics.distanceM === 0) return undefined;
  const gapRatio = computeDistanceM(toLatLon(start), toLatLon(end)) / statistics.distanceM;
  return t(gapRatio < MAX_ROUND_TRIP_GAP_RATIO ? 'activities.statistics.roundTrip' : 'activities.statistics.oneWay');
}

/** The best pace is that of the fastest whole kilometer or mile. */
function createPaceTile({ summary, statistics }: ActivityDetail, { units, formatPace }: Formatter) {
  const wholeSplits = summary.splits[units].filter((split) => split.distanceM >= Math.floor(SPLIT_LENGTHS_M[units]));
  const bestSpeed = wholeSplits.reduce((maximum, split) => Math.max(maximum, split.avgSpeed), 0);
  return {
    label: t('activities.statistics.avgPace'),
    icon: 'stopwatch',
    measurement: formatPace(statistics.avgSpeed),
    detail: bestSpeed > 0 ? t('activities.statistics.best', { value: formatPace(bestSpeed).value }) : undefined,
  } as const;
}

function formatSensorFigures(average: number | null, maximum: number | null, unit: string) {
  return {
    measurement: formatQuantity(average, average === null ? '' : unit),
    detail:
      maximum === null
        ? t('activities.statistics.noSensor')
        : t('activities.statistics.max', { value: formatNumber(maximum) }),
  };
}

function listSensorTiles({ statistics }: ActivityDetail): StatisticTileProps[] {
  const { avgHr, maxHr, avgCadence, maxCadence, avgPower, maxPower } = statistics;
  return [
    {
      label: t('activities.statistics.avgHr'),
      icon: 'heart',
      tone: 'danger',
      ...formatSensorFigures(avgHr, maxHr, t('common.units.bpm')),
    },
    {
      label: t('activities.statistics.cadence'),
      icon: 'sync',
      tone: 'route',
      ...formatSensorFigures(avgCadence, maxCadence, t('common.units.rpm')),
    },
    {
      label: t('activities.statistics.power'),
      icon: 'flash',
      tone: 'premium',
      ...formatSensorFigures(avgPower, maxPower, t('common.units.watts')),
    },
  ];
}

function listElevationTiles({ statistics }: ActivityDetail, { formatShortLength }: Formatter): StatisticTileProps[] {
  const { ascentM, descentM, minEle, maxEle } = statistics;
  const formatFigures = (changeM: number, ele: number | null, extreme: 'high' | 'low') => ({
    measurement: formatShortLength(ele === null ? null : changeM),
    detail: ele === null ? undefined : t(`activities.statistics.${extreme}`, { value: formatShortLength(ele).text }),
  });
  return [
    {
      label: t('activities.statistics.ascent'),
      icon: 'trending-up',
      tone: 'success',
      ...formatFigures(ascentM, maxEle, 'high'),
    },
    {
      label: t('activities.statistics.descent'),
      icon: 'trending-down',
      tone: 'success',
      ...formatFigures(descentM, minEle, 'low'),
    },
  ];
}

/** Three rows of three tiles. A run has its pace in the first row, and any other activity its speed. */
export function listStatisticTiles(activity: ActivityDetail, formatter: Formatter): StatisticTileProps[] {
  const { distanceM, durationS, movingTimeS, avgSpeed, maxSpeed } = activity.statistics;
  const paceTile = createPaceTile(activity, formatter);
  const speedTile = {
    label: t('activities.statistics.avgSpeed'),
    icon: 'speedometer',
    measurement: formatter.formatSpeed(avgSpeed),
    detail: t('activities.statistics.max', { value: formatter.formatSpeed(maxSpeed).value }),
  } as const;
  const isRun = activity.type === 'run';
  return [
    {
      label: t('activities.statistics.distance'),
      icon: 'resize',
      tone: 'action',
      measurement: formatter.formatDistance(distanceM),
      detail: describeShape(activity),
    },
    {
      label: t('activities.statistics.moving'),
      icon: 'time',
      tone: 'action',
      measurement: createMeasurement(formatDuration(movingTimeS)),
      detail: t('activities.statistics.total', { value: formatDuration(durationS) }),
    },
    { ...(isRun ? paceTile : speedTile), tone: 'action' },
    ...listElevationTiles(activity, formatter),
    { ...(isRun ? speedTile : paceTile), tone: 'success' },
    ...listSensorTiles(activity),
  ];
}
