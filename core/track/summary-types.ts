import type { Coordinate } from '../geo/types';
import type { SeriesPoint } from './types';

export const SERIES_NAMES = ['elevation', 'speed', 'hr', 'cadence', 'power'] as const;
export type SeriesName = (typeof SERIES_NAMES)[number];

/** A point of the track with the recorded time and the distance up to it. */
export type TimelineEntry = [elapsedS: number, distanceM: number, lon: number, lat: number, segmentIndex: number];

export interface Split {
  /** Less than the split length for the last split. */
  distanceM: number;
  avgSpeed: number;
  ascentM: number;
  avgHr: number | null;
}

/** Seconds spent at each heart rate. */
export type HeartRateHistogram = [bpm: number, durationS: number][];

/** What the detail screen shows beside the statistics. Its size does not grow with the point count. */
export interface ActivitySummary {
  /** The simplified line. */
  segments: Coordinate[][];
  /** The x values of `series` are meters for `distance` and recorded seconds for `time`. */
  axis: 'distance' | 'time';
  /** A quantity without any value has an empty series. */
  series: Record<SeriesName, SeriesPoint[]>;
  /** Speed against recorded seconds, on which stops and drives stand out. */
  speedByTime: SeriesPoint[];
  timeline: TimelineEntry[];
  splits: { metric: Split[]; imperial: Split[] };
  heartRateHistogram: HeartRateHistogram;
}
