import simplify from 'simplify-js';
import { normalizeSignedDeg, RADIANS_PER_DEGREE } from './angle';
import { METERS_PER_DEGREE } from './sphere';
import type { Coordinate, LineSegments } from './types';

const INITIAL_TOLERANCE_M = 1;
const TOLERANCE_GROWTH_FACTOR = 1.6;

/** Returns the subset of `line` that stays within about `toleranceM` of it. Both ends are kept. */
export function simplifyLine(line: readonly Coordinate[], toleranceM: number): Coordinate[] {
  const origin = line[0];
  if (!origin) return [];
  const metersPerLonDegree = METERS_PER_DEGREE * Math.cos(origin[1] * RADIANS_PER_DEGREE);
  const points = line.map((coordinate) => ({
    x: normalizeSignedDeg(coordinate[0] - origin[0]) * metersPerLonDegree,
    y: coordinate[1] * METERS_PER_DEGREE,
    coordinate,
  }));
  // simplify-js returns the input objects, although its type declaration drops their other fields.
  return (simplify(points, toleranceM) as typeof points).map((point) => point.coordinate);
}

function countCoordinates(segments: LineSegments): number {
  return segments.reduce((count, segment) => count + segment.length, 0);
}

/** Simplifies until at most `maxCoordinateCount` coordinates remain, or 2 per segment if that is more. */
export function simplifySegments(segments: LineSegments, maxCoordinateCount: number): Coordinate[][] {
  const limit = Math.max(maxCoordinateCount, 2 * segments.length);
  let simplified = segments.map((segment) => [...segment]);
  let toleranceM = INITIAL_TOLERANCE_M;
  while (countCoordinates(simplified) > limit) {
    simplified = simplified.map((segment) => simplifyLine(segment, toleranceM));
    toleranceM *= TOLERANCE_GROWTH_FACTOR;
  }
  return simplified;
}
