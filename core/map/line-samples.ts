import { toLatLon } from '../geo/coordinate';
import { computeBearingDeg, computeDestination, computeDistanceM } from '../geo/sphere';
import type { Coordinate, LatLon, LineSegments } from '../geo/types';
import { computeRouteLengthM } from '../route/measure-route';
import { buildRouteLine } from '../route/route-line';

export interface LineSample {
  position: LatLon;
  /** The direction of the line at `position`. */
  bearingDeg: number;
}

function listEdges(segment: readonly Coordinate[]) {
  const positions = segment.map(toLatLon);
  return positions.flatMap((start, index) => {
    const end = positions[index + 1];
    return end ? [{ start, end, lengthM: computeDistanceM(start, end) }] : [];
  });
}

/** Divides the segments into `sampleCount` parts of equal length, and returns the middle of each. Gaps have no length. */
export function sampleSegmentsEvenly(segments: LineSegments, sampleCount: number): LineSample[] {
  const spacingM = computeRouteLengthM(buildRouteLine(segments)) / sampleCount;
  const samples: LineSample[] = [];
  let offsetM = spacingM / 2;
  for (const { start, end, lengthM } of segments.flatMap(listEdges)) {
    for (; offsetM < lengthM; offsetM += spacingM) {
      const bearingDeg = computeBearingDeg(start, end);
      samples.push({ position: computeDestination(start, bearingDeg, offsetM), bearingDeg });
    }
    offsetM -= lengthM;
  }
  return samples;
}
