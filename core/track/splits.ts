import { interpolateLinear } from '../math/number';
import { computeAverageSpeed, getDurationMs, type MotionTotals, type StatisticsAccumulator } from './statistics';
import type { Split } from './summary-types';

export const SPLIT_LENGTHS_M = { metric: 1000, imperial: 1609.344 } as const;

/** A longer activity has no splits. */
const MAX_SPLIT_COUNT = 2000;

/** A shorter remainder has no meaningful pace. */
const MIN_LAST_SPLIT_M = 20;

interface SplitTotals extends MotionTotals {
  ascentM: number;
  hrSum: number;
  hrCount: number;
}

const ZERO_TOTALS: SplitTotals = {
  distanceM: 0,
  durationMs: 0,
  movingDistanceM: 0,
  movingTimeMs: 0,
  ascentM: 0,
  hrSum: 0,
  hrCount: 0,
};

function getSplitTotals(accumulator: StatisticsAccumulator): SplitTotals {
  const { distanceM, movingDistanceM, movingTimeMs, ascentM, hr } = accumulator;
  const durationMs = getDurationMs(accumulator);
  return { distanceM, durationMs, movingDistanceM, movingTimeMs, ascentM, hrSum: hr.sum, hrCount: hr.count };
}

function combineTotals(start: SplitTotals, end: SplitTotals, combineValues: (start: number, end: number) => number) {
  const totals = { ...ZERO_TOTALS };
  for (const name of Object.keys(totals) as (keyof SplitTotals)[]) totals[name] = combineValues(start[name], end[name]);
  return totals;
}

function createSplit(start: SplitTotals, end: SplitTotals): Split {
  const totals = combineTotals(start, end, (startValue, endValue) => endValue - startValue);
  return {
    distanceM: Math.round(totals.distanceM),
    avgSpeed: Number(computeAverageSpeed(totals).toPrecision(5)),
    ascentM: Math.round(totals.ascentM),
    avgHr: totals.hrCount > 0 ? Math.round(totals.hrSum / totals.hrCount) : null,
  };
}

/** Derives splits from the running statistics. A step that crosses a boundary is shared in proportion. */
export function createSplitBuilder(splitLengthM: number) {
  const splits: Split[] = [];
  let splitStart = ZERO_TOTALS;
  let previous = ZERO_TOTALS;

  /** Call it after each point. */
  function addTotals(accumulator: StatisticsAccumulator): void {
    const current = getSplitTotals(accumulator);
    while (current.distanceM >= (splits.length + 1) * splitLengthM && splits.length <= MAX_SPLIT_COUNT) {
      const ratio =
        ((splits.length + 1) * splitLengthM - previous.distanceM) / (current.distanceM - previous.distanceM);
      const boundary = combineTotals(previous, current, (start, end) => interpolateLinear(start, end, ratio));
      splits.push(createSplit(splitStart, boundary));
      splitStart = boundary;
    }
    previous = current;
  }

  function buildSplits(): Split[] {
    if (splits.length > MAX_SPLIT_COUNT) return [];
    const hasRemainder = previous.distanceM - splitStart.distanceM >= MIN_LAST_SPLIT_M;
    return hasRemainder ? [...splits, createSplit(splitStart, previous)] : splits;
  }

  return { addTotals, buildSplits };
}
