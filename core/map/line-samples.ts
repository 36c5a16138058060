import type { LatLon, LineSegments } from '../geo/types';
import { visitLineSamples } from '../geo/visit-line-samples';
import { computeRouteLengthM } from '../route/measure-route';
import { buildRouteLine } from '../route/route-line';

export interface LineSample {
  position: LatLon;
  /** The direction of the line at `position`. */
  bearingDeg: number;
}

/** Divides the segments into `sampleCount` parts of equal length, and returns the middle of each. Gaps have no length. */
export function sampleSegmentsEvenly(segments: LineSegments, sampleCount: number): LineSample[] {
  const spacingM = computeRouteLengthM(buildRouteLine(segments)) / sampleCount;
  const samples: LineSample[] = [];
  let offsetM = spacingM / 2;
  for (const segment of segments) {
    offsetM = visitLineSamples(segment, spacingM, offsetM, (position, bearingDeg) => {
      samples.push({ position, bearingDeg });
    });
  }
  return samples;
}
