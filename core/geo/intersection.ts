import {
  computeCrossProduct,
  computeDotProduct,
  computeMagnitude,
  normalizeVector,
  scaleVector,
  type Vector,
} from '../math/vector';
import { RADIANS_PER_DEGREE } from './angle';
import { computeBearingDeg, computeDestination, computeDistanceM, EARTH_RADIUS_M } from './sphere';
import type { LatLon } from './types';

export const MAX_INTERSECTION_DISTANCE_M = 2_000_000;
const MIN_CROSSING_ANGLE_DEG = 0.1;
const POSITION_TOLERANCE_M = 0.01;

export type Line = readonly [start: LatLon, end: LatLon];

export interface Ray {
  origin: LatLon;
  bearingDeg: number;
}

export interface NoIntersection {
  position: null;
  reason: 'parallel' | 'diverging' | 'tooFar' | 'zeroLength';
}

export interface LineIntersection {
  position: LatLon;
  isBeyondFirstLine: boolean;
  isBeyondSecondLine: boolean;
}

function toUnitVector({ lat, lon }: LatLon): Vector {
  const latCosine = Math.cos(lat * RADIANS_PER_DEGREE);
  return {
    x: latCosine * Math.cos(lon * RADIANS_PER_DEGREE),
    y: latCosine * Math.sin(lon * RADIANS_PER_DEGREE),
    z: Math.sin(lat * RADIANS_PER_DEGREE),
  };
}

function toPosition({ x, y, z }: Vector): LatLon {
  return { lat: Math.atan2(z, Math.hypot(x, y)) / RADIANS_PER_DEGREE, lon: Math.atan2(y, x) / RADIANS_PER_DEGREE };
}

/** The unit tangent at the origin equals the position vector a quarter circle ahead. */
function computeTangent({ origin, bearingDeg }: Ray): Vector {
  return toUnitVector(computeDestination(origin, bearingDeg, (EARTH_RADIUS_M * Math.PI) / 2));
}

function computePlaneNormal(ray: Ray): Vector {
  return computeCrossProduct(toUnitVector(ray.origin), computeTangent(ray));
}

/** `position` must lie on the ray's great circle. */
function isBehindOrigin(ray: Ray, position: LatLon): boolean {
  return computeDotProduct(computeTangent(ray), toUnitVector(position)) * EARTH_RADIUS_M < -POSITION_TOLERANCE_M;
}

/** Two great circles cross at two antipodes. Returns the one within range of any of `givenPoints`. */
function intersectGreatCircles(first: Ray, second: Ray, givenPoints: LatLon[]): { position: LatLon } | NoIntersection {
  const axis = computeCrossProduct(computePlaneNormal(first), computePlaneNormal(second));
  if (computeMagnitude(axis) < Math.sin(MIN_CROSSING_ANGLE_DEG * RADIANS_PER_DEGREE)) {
    return { position: null, reason: 'parallel' };
  }
  const position = [1, -1]
    .map((sign) => toPosition(scaleVector(normalizeVector(axis), sign)))
    .find((crossing) => givenPoints.some((point) => computeDistanceM(point, crossing) <= MAX_INTERSECTION_DISTANCE_M));
  return position ? { position } : { position: null, reason: 'tooFar' };
}

/** The crossing must lie ahead of both origins. */
export function intersectRays(first: Ray, second: Ray): { position: LatLon } | NoIntersection {
  const result = intersectGreatCircles(first, second, [first.origin, second.origin]);
  const { position } = result;
  const isDiverging = position && (isBehindOrigin(first, position) || isBehindOrigin(second, position));
  return isDiverging ? { position: null, reason: 'diverging' } : result;
}

function toRay([start, end]: Line): Ray {
  return { origin: start, bearingDeg: computeBearingDeg(start, end) };
}

function isBeyondLine([start, end]: Line, position: LatLon): boolean {
  return isBehindOrigin(toRay([start, end]), position) || isBehindOrigin(toRay([end, start]), position);
}

/** Each line is the whole great circle through its two points. */
export function intersectLines(first: Line, second: Line): LineIntersection | NoIntersection {
  if (Math.min(computeDistanceM(...first), computeDistanceM(...second)) < POSITION_TOLERANCE_M) {
    return { position: null, reason: 'zeroLength' };
  }
  const result = intersectGreatCircles(toRay(first), toRay(second), [...first, ...second]);
  if (result.position === null) return result;
  const { position } = result;
  return {
    position,
    isBeyondFirstLine: isBeyondLine(first, position),
    isBeyondSecondLine: isBeyondLine(second, position),
  };
}
