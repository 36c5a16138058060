import { clampNumber, interpolateLinear } from '../math/number';
import type { SeriesPoint } from './types';

export interface SeriesBuilder {
  /** `x` must not decrease. */
  addValue(x: number, y: number | null): void;
  buildSeries(): SeriesPoint[];
}

interface Bucket {
  firstX: number;
  minimum: [x: number, y: number] | null;
  maximum: [x: number, y: number] | null;
}

function listBucketPoints({ firstX, minimum, maximum }: Bucket): SeriesPoint[] {
  if (!minimum || !maximum) return [[firstX, null]];
  if (minimum[1] === maximum[1]) return [minimum];
  return minimum[0] <= maximum[0] ? [minimum, maximum] : [maximum, minimum];
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/** Downsamples to the minimum and maximum of each bucket, so no peak is lost. A bucket of only nulls is a gap. */
export function createSeriesBuilder(maxX: number, bucketCount: number): SeriesBuilder {
  const buckets: Bucket[] = [];
  const bucketsPerUnit = maxX > 0 ? bucketCount / maxX : 0;
  let isEmpty = true;
  return {
    addValue(x, y) {
      // The values at 0 and at `maxX` get buckets of their own, so that the line reaches both edges.
      const bucketIndex = x >= maxX ? bucketCount + 1 : Math.ceil(x * bucketsPerUnit);
      const bucket = (buckets[bucketIndex] ??= { firstX: x, minimum: null, maximum: null });
      if (y === null) return;
      isEmpty = false;
      if (!bucket.minimum || y < bucket.minimum[1]) bucket.minimum = [x, y];
      if (!bucket.maximum || y > bucket.maximum[1]) bucket.maximum = [x, y];
    },
    buildSeries() {
      if (isEmpty) return [];
      return buckets
        .flatMap(listBucketPoints)
        .map(([x, y]) => [roundToHundredths(x), y === null ? null : roundToHundredths(y)]);
    },
  };
}

export interface Neighbors<Entry> {
  start: Entry;
  end: Entry;
  /** 0 at `start` and 1 at `end`. */
  ratio: number;
}

/** Finds the two entries around `x`, or the nearest end twice. `entries` must ascend in `getX`. */
export function findNeighbors<Entry>(
  entries: readonly Entry[],
  x: number,
  getX: (entry: Entry) => number,
): Neighbors<Entry> | null {
  const endIndex = entries.findIndex((entry) => getX(entry) >= x);
  const end = entries.at(endIndex);
  if (end === undefined) return null;
  const start = entries[endIndex - 1] ?? end;
  const span = getX(end) - getX(start);
  return { start, end, ratio: span > 0 ? clampNumber((x - getX(start)) / span, 0, 1) : 1 };
}

/** The value that a chart draws at `x`; null in a gap. */
export function interpolateSeries(series: readonly SeriesPoint[], x: number): number | null {
  const neighbors = findNeighbors(series, x, (point) => point[0]);
  if (!neighbors) return null;
  const { start, end, ratio } = neighbors;
  if (ratio === 1) return end[1];
  return start[1] === null || end[1] === null ? null : interpolateLinear(start[1], end[1], ratio);
}

/** The lowest and highest y of a downsampled series; null if it has no value. */
export function computeValueRange(series: readonly SeriesPoint[]): [minimum: number, maximum: number] | null {
  const values = series.flatMap(([, y]) => y ?? []);
  return values.length > 0 ? [Math.min(...values), Math.max(...values)] : null;
}
