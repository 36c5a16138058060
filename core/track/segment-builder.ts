import { createFixFilter } from './fix-filter';
import type { SmoothedFix } from './fix-smoother';
import { NO_SENSOR_VALUES, type Fix, type SensorValues, type TrackPoint, type TrackRecord } from './types';

/** Fix and packet times jitter, so a record that is this much early still counts as due. */
const INTERVAL_TOLERANCE_MS = 250;
const SAMPLE_INTERVAL_MS = 1000;
const SENSOR_FIELDS = ['hr', 'cadence', 'powerW', 'speedSensor'] as const;

/** Turns the fixes and sensor readings between Record or Resume and the next pause into the records to store. */
export function createSegmentBuilder(
  firstSegmentIndex: number,
  startMs: number,
  emitRecord: (record: TrackRecord) => void,
) {
  const filter = createFixFilter();
  const sensorMaxima = { hr: 0, cadence: 0, powerW: 0, speedSensor: 0 };
  let segmentIndex = firstSegmentIndex;
  let latestPoint: TrackPoint | null = null;
  let lastPointTimeMs = -Infinity;
  let maxSpeedMps = 0;
  let lastSampleTimeMs = -Infinity;

  /** A sample without values makes the duration independent of when fixes arrive. */
  function emitBoundary(timeMs: number): void {
    emitRecord({ ...NO_SENSOR_VALUES, timeMs, segmentIndex });
  }

  function buildPoint({ lat, lon, ele, raw }: SmoothedFix, sensorValues: SensorValues): TrackPoint {
    const rawValues = { rawLat: raw.lat, rawLon: raw.lon, rawEle: raw.ele, rawSpeedMps: raw.speedMps };
    return { ...sensorValues, ...rawValues, lat, lon, ele, segmentIndex, timeMs: raw.timeMs, accuracyM: raw.accuracyM };
  }

  /** Filters every fix, and emits one per `intervalS` and each new top speed. Returns null if `fix` is dropped. */
  function addFix(fix: Fix, sensorValues: SensorValues, intervalS: number): SmoothedFix | null {
    const keptFix = fix.timeMs >= startMs ? filter.filterFix(fix) : null;
    if (!keptFix) return null;
    if (keptFix.isRelocated) {
      emitBoundary(fix.timeMs);
      segmentIndex++;
    }
    latestPoint = buildPoint(keptFix, sensorValues);
    const isDue = fix.timeMs - lastPointTimeMs >= intervalS * 1000 - INTERVAL_TOLERANCE_MS;
    if (isDue || keptFix.isRelocated || (fix.speedMps ?? 0) > maxSpeedMps) {
      maxSpeedMps = Math.max(maxSpeedMps, fix.speedMps ?? 0);
      lastPointTimeMs = fix.timeMs;
      emitRecord(latestPoint);
    }
    return keptFix;
  }

  /** Emits one reading a second, and every reading that sets a new maximum. */
  function addReading(values: SensorValues, timeMs: number): void {
    const isDue = timeMs - lastSampleTimeMs >= SAMPLE_INTERVAL_MS - INTERVAL_TOLERANCE_MS;
    const peakFields = SENSOR_FIELDS.filter((field) => (values[field] ?? 0) > sensorMaxima[field]);
    for (const field of peakFields) sensorMaxima[field] = values[field] ?? 0;
    if (isDue) lastSampleTimeMs = timeMs;
    if (isDue || peakFields.length > 0) emitRecord({ ...values, timeMs, segmentIndex });
  }

  /** Emits the records that thinning and smoothing have deferred. */
  function closeSegment(endMs: number): { nextSegmentIndex: number } {
    const closingFix = filter.getClosingFix();
    if (latestPoint && latestPoint.timeMs > lastPointTimeMs) emitRecord(latestPoint);
    if (latestPoint && closingFix) emitRecord(buildPoint(closingFix, latestPoint));
    emitBoundary(endMs);
    return { nextSegmentIndex: segmentIndex + 1 };
  }

  emitBoundary(startMs);
  return { addFix, addReading, closeSegment };
}
