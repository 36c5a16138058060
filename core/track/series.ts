import type { SeriesPoint } from './types';

export interface SeriesBuilder {
  /** `x` must not decrease. */
  addValue(x: number, y: number | null): void;
  buildSeries(): SeriesPoint[];
}

/** An extreme is a peak if no bucket within this many of its own exceeds it. */
const PEAK_RADIUS_BUCKET_COUNT = 8;
/** A bucket whose spread is this many times the median spread holds an event, not noise. */
const EVENT_SPREAD_RATIO = 2;

type ValuePoint = [x: number, y: number];

interface Bucket {
  valueCount: number;
  sumX: number;
  sumY: number;
  minimum: ValuePoint;
  maximum: ValuePoint;
}

function getSpread({ minimum, maximum }: Bucket): number {
  return maximum[1] - minimum[1];
}

/** Of equal extremes, the first is the peak. */
function isPeak(buckets: Bucket[], bucket: Bucket, getHeight: (bucket: Bucket) => number): boolean {
  const index = buckets.indexOf(bucket);
  const nearby = buckets.slice(Math.max(0, index - PEAK_RADIUS_BUCKET_COUNT), index + PEAK_RADIUS_BUCKET_COUNT + 1);
  return nearby.reduce((highest, other) => (getHeight(other) > getHeight(highest) ? other : highest)) === bucket;
}

function listBucketPoints(buckets: Bucket[]): ValuePoint[] {
  const medianSpread = buckets.map(getSpread).sort((left, right) => left - right)[Math.floor(buckets.length / 2)] ?? 0;
  return buckets.flatMap((bucket): ValuePoint[] => {
    const { valueCount, sumX, sumY, minimum, maximum } = bucket;
    if (valueCount === 1) return [minimum];
    if (getSpread(bucket) > EVENT_SPREAD_RATIO * medianSpread) return [minimum, maximum];
    const peaks = new Set<ValuePoint>();
    if (isPeak(buckets, bucket, (other) => -other.minimum[1])) peaks.add(minimum);
    if (isPeak(buckets, bucket, (other) => other.maximum[1])) peaks.add(maximum);
    return peaks.size > 0 ? [...peaks] : [[sumX / valueCount, sumY / valueCount]];
  });
}

export function roundToHundredths(value: number): number {
  return Math.round(value * 100) / 100;
}

/**
 * Downsamples to the mean of each bucket, which reduces noise, but keeps peaks and outliers at their exact values.
 * A bucket of only nulls is a gap.
 */
export function createSeriesBuilder(maxX: number, bucketCount: number): SeriesBuilder {
  const buckets = new Map<number, Bucket>();
  const nullXs = new Map<number, number>();
  return {
    addValue(x, y) {
      // The values at 0 and at `maxX` get buckets of their own, so that the line reaches both edges.
      const bucketIndex = x >= maxX ? bucketCount + 1 : Math.ceil((x / maxX) * bucketCount);
      const bucket = buckets.get(bucketIndex);
      if (y === null) {
        nullXs.set(bucketIndex, x);
      } else if (!bucket) {
        const point: ValuePoint = [x, y];
        buckets.set(bucketIndex, { valueCount: 1, sumX: x, sumY: y, minimum: point, maximum: point });
      } else {
        bucket.valueCount++;
        bucket.sumX += x;
        bucket.sumY += y;
        if (y < bucket.minimum[1]) bucket.minimum = [x, y];
        if (y > bucket.maximum[1]) bucket.maximum = [x, y];
      }
    },
    buildSeries() {
      if (buckets.size === 0) return [];
      const gaps = [...nullXs]
        .filter(([bucketIndex]) => !buckets.has(bucketIndex))
        .map(([, x]): SeriesPoint => [x, null]);
      return [...listBucketPoints([...buckets.values()]), ...gaps]
        .sort((left, right) => left[0] - right[0])
        .map(([x, y]) => [roundToHundredths(x), y === null ? null : roundToHundredths(y)]);
    },
  };
}
