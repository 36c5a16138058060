import { SERIES_NAMES, type SeriesName } from '@tarnway/core/track/summary-types';
import type { ActivityStatistics } from '@tarnway/core/track/types';
import { t } from 'i18next';
import type { ChartAxis } from '../../components/chart/AreaChart';
import type { IconName } from '../../components/Icon';
import type { ActivityDetail } from '../../features/activities/types';
import { formatQuantity, UNIT_SYSTEMS, type Formatter, type Measurement, type Units } from '../../i18n/formatter';
import type { Tone } from '../../styles/theme';

const SECONDS_PER_HOUR = 3600;
const MAX_MINUTE_AXIS_S = 2 * SECONDS_PER_HOUR;

interface ChartDefinition {
  icon: IconName;
  tone: Tone;
  minYSpan: number;
  yAxis: ChartAxis;
  /** Shown above the chart until the user scrubs. */
  statisticName: keyof ActivityStatistics;
  formatValue(value: number | null): Measurement;
}

function defineSensorUnit(unit: string): Pick<ChartDefinition, 'yAxis' | 'formatValue'> {
  return { yAxis: { unitSize: 1 }, formatValue: (value) => formatQuantity(value, unit) };
}

export function getChartDefinition(
  name: SeriesName,
  { units, formatShortLength, formatSpeed }: Formatter,
): ChartDefinition {
  const { shortUnitM, longUnitM } = UNIT_SYSTEMS[units];
  switch (name) {
    case 'elevation':
      return {
        icon: 'triangle',
        tone: 'success',
        minYSpan: 30,
        statisticName: 'maxEle',
        yAxis: { unitSize: shortUnitM },
        formatValue: formatShortLength,
      };
    case 'speed':
      return {
        icon: 'speedometer',
        tone: 'action',
        minYSpan: 1,
        statisticName: 'avgSpeed',
        yAxis: { unitSize: longUnitM / SECONDS_PER_HOUR },
        formatValue: formatSpeed,
      };
    case 'hr':
      return {
        icon: 'heart',
        tone: 'danger',
        minYSpan: 20,
        statisticName: 'avgHr',
        ...defineSensorUnit(t('common.units.bpm')),
      };
    case 'cadence':
      return {
        icon: 'sync',
        tone: 'route',
        minYSpan: 20,
        statisticName: 'avgCadence',
        ...defineSensorUnit(t('common.units.rpm')),
      };
    case 'power':
      return {
        icon: 'flash',
        tone: 'premium',
        minYSpan: 50,
        statisticName: 'avgPower',
        ...defineSensorUnit(t('common.units.watts')),
      };
  }
}

/** The quantities that have enough values for a line, and not only zeros. */
export function listChartNames({ summary }: ActivityDetail): SeriesName[] {
  return SERIES_NAMES.filter((name) => summary.series[name].length > 1 && summary.series[name].some(([, y]) => y));
}

export function getMaxX({ summary, statistics }: ActivityDetail): number {
  return summary.axis === 'time' ? statistics.durationS : statistics.distanceM;
}

export function createTimeAxis(durationS: number): ChartAxis {
  if (durationS <= MAX_MINUTE_AXIS_S) return { unitSize: 60, unit: t('activities.charts.minutes') };
  return { unitSize: SECONDS_PER_HOUR, unit: t('activities.charts.hours') };
}

export function createXAxis({ summary, statistics }: ActivityDetail, units: Units): ChartAxis {
  if (summary.axis === 'time') return createTimeAxis(statistics.durationS);
  const { shortUnitM, longUnitM, shortUnit, longUnit } = UNIT_SYSTEMS[units];
  if (statistics.distanceM < 1000 * shortUnitM) return { unitSize: shortUnitM, unit: t(`common.units.${shortUnit}`) };
  return { unitSize: longUnitM, unit: t(`common.units.${longUnit}`) };
}
