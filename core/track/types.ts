import type { LatLon } from '../geo/types';

export const ACTIVITY_TYPES = ['hike', 'run', 'bike', 'other'] as const;
export type ActivityType = (typeof ACTIVITY_TYPES)[number];

/** A position as the location provider reports it. A value that the platform does not know is null. */
export interface Fix extends LatLon {
  timeMs: number;
  /** Meters above sea level. */
  ele: number | null;
  accuracyM: number;
  speedMps: number | null;
  courseDeg: number | null;
}

/** A null value means that no sensor supplies it, or that its sensor is lost. */
export interface SensorValues {
  hr: number | null;
  cadence: number | null;
  powerW: number | null;
  /** Wheel speed in m/s. */
  speedSensor: number | null;
}

export const NO_SENSOR_VALUES: SensorValues = { hr: null, cadence: null, powerW: null, speedSensor: null };

export interface SensorSample extends SensorValues {
  timeMs: number;
  segmentIndex: number;
}

/** A stored point. `lat`, `lon` and `ele` are filtered; for an imported point they equal the raw values. */
export interface TrackPoint extends LatLon, SensorSample {
  ele: number | null;
  /** Null for an imported point. */
  accuracyM: number | null;
  rawLat: number;
  rawLon: number;
  rawEle: number | null;
  rawSpeedMps: number | null;
}

export type TrackRecord = TrackPoint | SensorSample;

export function isTrackPoint(record: TrackRecord): record is TrackPoint {
  return 'lat' in record;
}

/** Speeds are in m/s. */
export interface ActivityStatistics {
  pointCount: number;
  distanceM: number;
  /** Recorded time, without pauses and interruptions. */
  durationS: number;
  movingTimeS: number;
  ascentM: number;
  descentM: number;
  minEle: number | null;
  maxEle: number | null;
  avgSpeed: number;
  maxSpeed: number;
  avgHr: number | null;
  maxHr: number | null;
  avgCadence: number | null;
  maxCadence: number | null;
  avgPower: number | null;
  maxPower: number | null;
}

/** A chart sample. A null `y` is a gap. */
export type SeriesPoint = [x: number, y: number | null];
