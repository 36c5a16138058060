import { createGpxTrackWriter } from '@tarnway/core/formats/gpx-writer';
import type { FilePoint } from '@tarnway/core/formats/types';
import { computeDestination } from '@tarnway/core/geo/sphere';
import type { LatLon } from '@tarnway/core/geo/types';
import type { ActivityType } from '@tarnway/core/track/types';

const START_POSITION: LatLon = { lat: 46.56, lon: 8.34 };
const START_TIME_MS = Date.UTC(2024, 6, 1, 6);
const STEP_M = 3;

/** A winding, hilly track at 1 Hz, with heart rate and cadence. */
export function generateTrackPoints(pointCount: number): FilePoint[] {
  let position = START_POSITION;
  return Array.from({ length: pointCount }, (_, index) => {
    position = computeDestination(position, 60 + 70 * Math.sin(index / 23) + 90 * Math.sin(index / 1900), STEP_M);
    return {
      ...position,
      ele: Math.round(15_000 + 4000 * Math.sin(index / 2500) + 100 * Math.sin(index / 90)) / 10,
      timeMs: START_TIME_MS + index * 1000,
      segmentIndex: 0,
      hr: 120 + (index % 40),
      cadence: 70 + (index % 25),
      powerW: null,
      speedSensor: null,
    };
  });
}

export function formatTrackGpx(
  points: readonly FilePoint[],
  name = 'Generated track',
  activityType: ActivityType = 'run',
): string {
  const writer = createGpxTrackWriter({ name, activityType });
  return writer.header + writer.formatPoints(points) + writer.footer;
}
