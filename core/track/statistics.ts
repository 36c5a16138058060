import { computeDistanceM } from '../geo/sphere';
import { addElevation, createElevationTotals, type ElevationTotals } from './elevation-totals';
import { isTrackPoint, type ActivityStatistics, type SensorSample, type TrackPoint, type TrackRecord } from './types';

const MOVING_SPEED_THRESHOLD_MPS = 0.5;

interface SensorTotals {
  readonly sum: number;
  readonly count: number;
  readonly maximum: number | null;
}

/** The time that the points and samples of one segment cover. */
interface SegmentSpan {
  readonly segmentIndex: number;
  readonly startMs: number;
  readonly endMs: number;
}

/**
 * The running totals of an activity. It is plain JSON of constant size, so it is its own checkpoint, and
 * `{ ...accumulator }` is an independent copy. Points and samples may interleave freely within a segment.
 */
export interface StatisticsAccumulator extends ElevationTotals {
  pointCount: number;
  sampleCount: number;
  distanceM: number;
  movingDistanceM: number;
  movingTimeMs: number;
  /** The duration of the segments before `lastSegment`. */
  completedDurationMs: number;
  maxReportedSpeed: number;
  /** From raw positions. It applies only if no fix and no wheel sensor reported a speed above 0. */
  maxDerivedSpeed: number;
  hr: SensorTotals;
  cadence: SensorTotals;
  powerW: SensorTotals;
  speedSensor: SensorTotals;
  lastSegment: SegmentSpan | null;
  lastPoint: TrackPoint | null;
}

const EMPTY_SENSOR_TOTALS: SensorTotals = { sum: 0, count: 0, maximum: null };

export function createStatisticsAccumulator(): StatisticsAccumulator {
  return {
    ...createElevationTotals(),
    pointCount: 0,
    sampleCount: 0,
    distanceM: 0,
    movingDistanceM: 0,
    movingTimeMs: 0,
    completedDurationMs: 0,
    maxReportedSpeed: 0,
    maxDerivedSpeed: 0,
    hr: EMPTY_SENSOR_TOTALS,
    cadence: EMPTY_SENSOR_TOTALS,
    powerW: EMPTY_SENSOR_TOTALS,
    speedSensor: EMPTY_SENSOR_TOTALS,
    lastSegment: null,
    lastPoint: null,
  };
}

export function getDurationMs({ completedDurationMs, lastSegment }: StatisticsAccumulator): number {
  return completedDurationMs + (lastSegment ? lastSegment.endMs - lastSegment.startMs : 0);
}

/** Updates only the duration. */
export function addTime(accumulator: StatisticsAccumulator, { segmentIndex, timeMs }: SensorSample): void {
  const span = accumulator.lastSegment;
  if (span?.segmentIndex !== segmentIndex) {
    accumulator.completedDurationMs = getDurationMs(accumulator);
    accumulator.lastSegment = { segmentIndex, startMs: timeMs, endMs: timeMs };
  } else if (timeMs > span.endMs) {
    accumulator.lastSegment = { segmentIndex, startMs: span.startMs, endMs: timeMs };
  } else if (timeMs < span.startMs) {
    accumulator.lastSegment = { segmentIndex, startMs: timeMs, endMs: span.endMs };
  }
}

/** The speed between the raw positions of two points; null across a pause, or if no time passed. */
export function computeRawSpeedMps(start: TrackPoint, end: TrackPoint): number | null {
  if (start.segmentIndex !== end.segmentIndex || end.timeMs <= start.timeMs) return null;
  const distanceM = computeDistanceM({ lat: start.rawLat, lon: start.rawLon }, { lat: end.rawLat, lon: end.rawLon });
  return (1000 * distanceM) / (end.timeMs - start.timeMs);
}

function addStep(accumulator: StatisticsAccumulator, start: TrackPoint, end: TrackPoint): void {
  const distanceM = computeDistanceM(start, end);
  const intervalMs = end.timeMs - start.timeMs;
  accumulator.distanceM += distanceM;
  if (intervalMs <= 0 || (1000 * distanceM) / intervalMs <= MOVING_SPEED_THRESHOLD_MPS) return;
  accumulator.movingDistanceM += distanceM;
  accumulator.movingTimeMs += intervalMs;
  if (accumulator.maxReportedSpeed > 0) return;
  accumulator.maxDerivedSpeed = Math.max(accumulator.maxDerivedSpeed, computeRawSpeedMps(start, end) ?? 0);
}

/** Updates `accumulator` in place. The sensor values of `point` are copies of samples, so they are not counted. */
export function addPoint(accumulator: StatisticsAccumulator, point: TrackPoint): void {
  const { lastPoint } = accumulator;
  accumulator.maxReportedSpeed = Math.max(accumulator.maxReportedSpeed, point.rawSpeedMps ?? 0);
  if (lastPoint?.segmentIndex === point.segmentIndex) addStep(accumulator, lastPoint, point);
  else accumulator.referenceEle = null;
  addElevation(accumulator, point.ele);
  addTime(accumulator, point);
  accumulator.lastPoint = point;
  accumulator.pointCount++;
}

function addSensorValue(totals: SensorTotals, value: number | null): SensorTotals {
  if (value === null) return totals;
  return { sum: totals.sum + value, count: totals.count + 1, maximum: Math.max(totals.maximum ?? value, value) };
}

/** Updates `accumulator` in place. A sample whose values are all null only extends the duration. */
function addSample(accumulator: StatisticsAccumulator, sample: SensorSample): void {
  accumulator.hr = addSensorValue(accumulator.hr, sample.hr);
  accumulator.cadence = addSensorValue(accumulator.cadence, sample.cadence);
  accumulator.powerW = addSensorValue(accumulator.powerW, sample.powerW);
  accumulator.speedSensor = addSensorValue(accumulator.speedSensor, sample.speedSensor);
  accumulator.maxReportedSpeed = Math.max(accumulator.maxReportedSpeed, sample.speedSensor ?? 0);
  addTime(accumulator, sample);
  accumulator.sampleCount++;
}

export function addRecord(accumulator: StatisticsAccumulator, record: TrackRecord): void {
  if (isTrackPoint(record)) addPoint(accumulator, record);
  else addSample(accumulator, record);
}

export interface MotionTotals {
  distanceM: number;
  durationMs: number;
  movingDistanceM: number;
  movingTimeMs: number;
}

/** The speed while moving. Without moving time, as on a slow scramble, it is the speed over the whole duration. */
export function computeAverageSpeed({ distanceM, durationMs, movingDistanceM, movingTimeMs }: MotionTotals): number {
  if (movingTimeMs > 0) return (1000 * movingDistanceM) / movingTimeMs;
  return durationMs > 0 ? (1000 * distanceM) / durationMs : 0;
}

function computeMean({ sum, count }: SensorTotals): number | null {
  return count > 0 ? sum / count : null;
}

export function getStatistics(accumulator: StatisticsAccumulator): ActivityStatistics {
  const { pointCount, distanceM, movingDistanceM, movingTimeMs, ascentM, descentM, minEle, maxEle } = accumulator;
  const durationMs = getDurationMs(accumulator);
  // On an indoor trainer, only the wheel moves.
  const indoorSpeed = movingTimeMs === 0 ? computeMean(accumulator.speedSensor) : null;
  return {
    pointCount,
    distanceM,
    durationS: durationMs / 1000,
    movingTimeS: movingTimeMs / 1000,
    ascentM,
    descentM,
    minEle,
    maxEle,
    avgSpeed: indoorSpeed ?? computeAverageSpeed({ distanceM, durationMs, movingDistanceM, movingTimeMs }),
    maxSpeed: accumulator.maxReportedSpeed || accumulator.maxDerivedSpeed,
    avgHr: computeMean(accumulator.hr),
    maxHr: accumulator.hr.maximum,
    avgCadence: computeMean(accumulator.cadence),
    maxCadence: accumulator.cadence.maximum,
    avgPower: computeMean(accumulator.powerW),
    maxPower: accumulator.powerW.maximum,
  };
}
