import { toCoordinate } from '@tarnway/core/geo/coordinate';
import { computeDestination } from '@tarnway/core/geo/sphere';
import type { Coordinate, LatLon } from '@tarnway/core/geo/types';
import { buildRouteLine } from '@tarnway/core/route/route-line';
import {
  buildSegmentIndex,
  getRoutePosition,
  type RoutePosition,
  type SegmentIndex,
} from '@tarnway/core/route/segment-index';
import type { Fix } from '@tarnway/core/track/types';

/** Meters from a fixed origin. */
export type LocalPoint = [eastM: number, northM: number, ele?: number];

const ORIGIN = { lat: 46.56, lon: 8.34 };

export function toPosition([eastM, northM]: LocalPoint): LatLon {
  return computeDestination(computeDestination(ORIGIN, 0, northM), 90, eastM);
}

export function toSegment(points: readonly LocalPoint[]): Coordinate[] {
  return points.map((point) => toCoordinate({ ...toPosition(point), ele: point[2] }));
}

export function buildLocalIndex(...segments: LocalPoint[][]): SegmentIndex {
  return buildSegmentIndex(buildRouteLine(segments.map(toSegment)));
}

/** A trail that winds eastward, with a point about every 6 m. */
export function generateWindingPoints(pointCount: number): LocalPoint[] {
  return Array.from({ length: pointCount }, (_, index) => [
    index * 4,
    40 * Math.sin(index / 9) + 600 * Math.sin(index / 170),
    1000 + 300 * Math.sin(index / 400),
  ]);
}

export function createFix({ lat, lon }: LatLon, timeMs: number, fields: Partial<Fix> = {}): Fix {
  return { lat, lon, timeMs, ele: null, accuracyM: 5, speedMps: null, courseDeg: null, ...fields };
}

/** Returns a position every `stepM` along the route, including both ends. */
export function samplePositions(index: SegmentIndex, stepM: number): RoutePosition[] {
  const length = Math.ceil(index.lengthM / stepM) + 1;
  return Array.from({ length }, (_, stepIndex) => getRoutePosition(index, stepIndex * stepM));
}
