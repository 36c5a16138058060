/** Points and samples as rows of small integers: the format of the database and of the backup archive. */
import type { SensorSample, TrackPoint } from './types';

/** About 1 cm of latitude. */
const UNITS_PER_DEGREE = 1e7;
const CENTIMETERS_PER_METER = 100;
const DECIMETERS_PER_METER = 10;

export type SampleRow = [
  segmentIndex: number,
  timeOffsetMs: number,
  hr: number | null,
  cadence: number | null,
  powerW: number | null,
  speedSensorCmps: number | null,
];

/** Raw values are offsets from the filtered ones, because SQLite stores a small integer in fewer bytes. */
export type PointRow = [
  ...sample: SampleRow,
  latE7: number,
  lonE7: number,
  eleCm: number | null,
  accuracyDm: number | null,
  rawLatOffsetE7: number,
  rawLonOffsetE7: number,
  rawEleOffsetCm: number | null,
  rawSpeedCmps: number | null,
];

function scaleValue(value: number, scale: number): number {
  // Adding 0 turns -0, which neither SQLite nor JSON keeps, into 0.
  return Math.round(value * scale) + 0;
}

function encodeValue(value: number | null, scale: number): number | null {
  return value === null ? null : scaleValue(value, scale);
}

function decodeValue(value: number | null, scale: number): number | null {
  return value === null ? null : value / scale;
}

export function encodeSample(sample: SensorSample, timeOriginMs: number): SampleRow {
  return [
    sample.segmentIndex,
    scaleValue(sample.timeMs - timeOriginMs, 1),
    encodeValue(sample.hr, 1),
    encodeValue(sample.cadence, 1),
    encodeValue(sample.powerW, 1),
    encodeValue(sample.speedSensor, CENTIMETERS_PER_METER),
  ];
}

export function decodeSample(row: SampleRow, timeOriginMs: number): SensorSample {
  return {
    segmentIndex: row[0],
    timeMs: timeOriginMs + row[1],
    hr: row[2],
    cadence: row[3],
    powerW: row[4],
    speedSensor: decodeValue(row[5], CENTIMETERS_PER_METER),
  };
}

export function encodePoint(point: TrackPoint, timeOriginMs: number): PointRow {
  const latE7 = scaleValue(point.lat, UNITS_PER_DEGREE);
  const lonE7 = scaleValue(point.lon, UNITS_PER_DEGREE);
  const eleCm = encodeValue(point.ele, CENTIMETERS_PER_METER);
  return [
    ...encodeSample(point, timeOriginMs),
    latE7,
    lonE7,
    eleCm,
    encodeValue(point.accuracyM, DECIMETERS_PER_METER),
    scaleValue(point.rawLat, UNITS_PER_DEGREE) - latE7,
    scaleValue(point.rawLon, UNITS_PER_DEGREE) - lonE7,
    point.rawEle === null ? null : scaleValue(point.rawEle, CENTIMETERS_PER_METER) - (eleCm ?? 0),
    encodeValue(point.rawSpeedMps, CENTIMETERS_PER_METER),
  ];
}

/** One object literal, not a spread of `decodeSample`: this runs for every point that is read. */
export function decodePoint(row: PointRow, timeOriginMs: number): TrackPoint {
  return {
    segmentIndex: row[0],
    timeMs: timeOriginMs + row[1],
    hr: row[2],
    cadence: row[3],
    powerW: row[4],
    speedSensor: decodeValue(row[5], CENTIMETERS_PER_METER),
    lat: row[6] / UNITS_PER_DEGREE,
    lon: row[7] / UNITS_PER_DEGREE,
    ele: decodeValue(row[8], CENTIMETERS_PER_METER),
    accuracyM: decodeValue(row[9], DECIMETERS_PER_METER),
    rawLat: (row[6] + row[10]) / UNITS_PER_DEGREE,
    rawLon: (row[7] + row[11]) / UNITS_PER_DEGREE,
    rawEle: row[12] === null ? null : ((row[8] ?? 0) + row[12]) / CENTIMETERS_PER_METER,
    rawSpeedMps: decodeValue(row[13], CENTIMETERS_PER_METER),
  };
}

/** About 30,000 years. A time origin plus an offset, both within it, is always a valid date. */
export const MAX_TIME_MS = 1e15;

interface ColumnRule {
  isNullable: boolean;
  maxMagnitude: number;
}

const NULLABLE_COLUMN: ColumnRule = { isNullable: true, maxMagnitude: Number.MAX_VALUE };

function defineRequiredColumn(maxMagnitude: number): ColumnRule {
  return { isNullable: false, maxMagnitude };
}

const SAMPLE_COLUMNS = [
  defineRequiredColumn(Number.MAX_SAFE_INTEGER),
  defineRequiredColumn(MAX_TIME_MS),
  NULLABLE_COLUMN,
  NULLABLE_COLUMN,
  NULLABLE_COLUMN,
  NULLABLE_COLUMN,
];

const POINT_COLUMNS = [
  ...SAMPLE_COLUMNS,
  defineRequiredColumn(90 * UNITS_PER_DEGREE),
  defineRequiredColumn(180 * UNITS_PER_DEGREE),
  NULLABLE_COLUMN,
  NULLABLE_COLUMN,
  defineRequiredColumn(180 * UNITS_PER_DEGREE),
  defineRequiredColumn(360 * UNITS_PER_DEGREE),
  NULLABLE_COLUMN,
  NULLABLE_COLUMN,
];

function hasColumns(row: unknown, columns: ColumnRule[]): boolean {
  if (!Array.isArray(row) || row.length !== columns.length) return false;
  return columns.every(({ isNullable, maxMagnitude }, index) =>
    row[index] === null ? isNullable : Number.isInteger(row[index]) && Math.abs(row[index]) <= maxMagnitude,
  );
}

export function isSampleRow(value: unknown): value is SampleRow {
  return hasColumns(value, SAMPLE_COLUMNS);
}

export function isPointRow(value: unknown): value is PointRow {
  return hasColumns(value, POINT_COLUMNS);
}
