import { computeValueRange } from '@tarnway/core/track/series-lookup';
import type { SeriesPoint } from '@tarnway/core/track/types';
import { scaleLinear } from 'd3-scale';
import { formatNumber } from '../../i18n/formatter';

export const Y_AXIS_WIDTH = 42;
export const X_AXIS_HEIGHT = 20;
/** Leaves room for a dot at the edge of the series. */
export const PLOT_PADDING = 7;

const MIN_X_TICK_SPACING = 64;
const MIN_Y_TICK_SPACING = 26;

export interface ChartAxis {
  /** Series units per displayed unit, such as 1000 for meters shown as kilometers. Ticks are round displayed values. */
  unitSize: number;
  /** Follows the last tick of the x axis. */
  unit?: string;
}

export type Domain = readonly [minimum: number, maximum: number];

export interface Tick {
  value: number;
  label: string;
}

function formatTick(displayedValue: number): string {
  const [, fractionDigits = ''] = String(Number(displayedValue.toFixed(2))).split('.');
  return formatNumber(displayedValue, fractionDigits.length);
}

/** The y range that holds `series`: at least `minSpan` wide, and with an axis widened to round displayed values. */
export function computeYDomain(series: readonly SeriesPoint[], minSpan: number, axis?: ChartAxis): Domain {
  const [minimum, maximum] = computeValueRange(series) ?? [0, 0];
  const span = Math.max(maximum - minimum, minSpan) || 1;
  const centeredStart = minimum - (span - (maximum - minimum)) / 2;
  const start = minimum >= 0 ? Math.max(0, centeredStart) : centeredStart;
  if (!axis) return [start, start + span];
  const displayedScale = scaleLinear([start / axis.unitSize, (start + span) / axis.unitSize], [0, 1]).nice(6);
  return [displayedScale.invert(0) * axis.unitSize, displayedScale.invert(1) * axis.unitSize];
}

/** Both ends of the domain, and its middle if that is a whole number and `plotHeight` has room for it. */
export function listYTicks([minimum, maximum]: Domain, { unitSize }: ChartAxis, plotHeight: number): Tick[] {
  const middle = (minimum + maximum) / 2;
  const hasMiddle = plotHeight >= 2 * MIN_Y_TICK_SPACING && !formatTick(middle / unitSize).includes('.');
  const values = hasMiddle ? [minimum, middle, maximum] : [minimum, maximum];
  return values.map((value) => ({ value, label: formatTick(value / unitSize) }));
}

/** Round values that leave room for the last tick, which is the end of the domain with its unit. */
export function listXTicks([minimum, maximum]: Domain, { unitSize, unit = '' }: ChartAxis, plotWidth: number): Tick[] {
  const displayedEnd = maximum / unitSize;
  const scale = scaleLinear([minimum / unitSize, displayedEnd], [0, plotWidth]);
  const roundTicks = scale
    .ticks(Math.floor(plotWidth / MIN_X_TICK_SPACING))
    .filter((value) => value < displayedEnd && scale(value) <= plotWidth - MIN_X_TICK_SPACING)
    .map((value) => ({ value: value * unitSize, label: formatTick(value) }));
  const endLabel = formatTick(Number(displayedEnd.toFixed(displayedEnd < 1 ? 2 : 1)));
  return [...roundTicks, { value: maximum, label: `${endLabel} ${unit}`.trim() }];
}
