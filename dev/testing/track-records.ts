import { computeDestination } from '@tarnway/core/geo/sphere';
import { NO_SENSOR_VALUES, type SensorSample, type TrackPoint } from '@tarnway/core/track/types';
import { TEST_START_TIME_MS } from './test-time';

const ORIGIN = { lat: 46.56, lon: 8.34 };

export function createSample(timeS: number, fields: Partial<SensorSample> = {}): SensorSample {
  return { ...NO_SENSOR_VALUES, timeMs: TEST_START_TIME_MS + 1000 * timeS, segmentIndex: 0, ...fields };
}

/** A point `northM` north of a fixed origin, whose raw values equal its filtered ones unless `fields` sets them. */
export function createPoint(timeS: number, northM: number, fields: Partial<TrackPoint> = {}): TrackPoint {
  const { lat, lon, ele } = { ...computeDestination(ORIGIN, 0, northM), ele: null, ...fields };
  return {
    ...createSample(timeS),
    lat,
    lon,
    ele,
    accuracyM: null,
    rawLat: lat,
    rawLon: lon,
    rawEle: ele,
    rawSpeedMps: null,
    ...fields,
  };
}

/** A winding walk at 1.4 m/s and 1 Hz, with every sensor and with raw values a few meters off. */
export function generateWalk(pointCount: number, startMs = TEST_START_TIME_MS): TrackPoint[] {
  let position = ORIGIN;
  return Array.from({ length: pointCount }, (_, index) => {
    position = computeDestination(position, 70 * Math.sin(index / 40) + 140 * Math.sin(index / 900), 1.4);
    const ele = 1800 + 400 * Math.sin(index / 3000) + 6 * Math.sin(index / 70);
    const noise = Math.sin(index * index);
    return {
      segmentIndex: 0,
      timeMs: startMs + 1000 * index,
      hr: Math.round(145 + 15 * Math.sin(index / 200)),
      cadence: Math.round(85 + 5 * noise),
      powerW: Math.round(220 + 60 * noise),
      speedSensor: 1.4 + 0.1 * noise,
      lat: position.lat,
      lon: position.lon,
      ele,
      accuracyM: 12 + 6 * noise,
      rawLat: position.lat + 5e-5 * noise,
      rawLon: position.lon + 7e-5 * Math.cos(index * index),
      rawEle: ele + 8 * noise,
      rawSpeedMps: 1.4 + 0.2 * noise,
    };
  });
}
