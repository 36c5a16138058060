import { clampNumber, interpolateLinear } from '../math/number';
import type { SeriesPoint } from './types';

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
