import { normalizeSignedDeg, RADIANS_PER_DEGREE } from '../geo/angle';
import { toLatLon } from '../geo/coordinate';
import { interpolatePosition } from '../geo/interpolate-position';
import { computeDistanceM } from '../geo/sphere';
import type { Coordinate, LatLon } from '../geo/types';
import { clampNumber, interpolateLinear } from '../math/number';
import { findLastIndexAtMost } from '../math/sorted-search';
import { createSpatialIndex, type SpatialIndex } from './spatial-index';
import type { RouteLine } from './types';

/** Edge `i` leads from coordinate `i` to the next. The last coordinate of a segment has an edge of length 0. */
export interface SegmentIndex extends RouteLine {
  lengthM: number;
  /** The distance along the route of each coordinate. A gap between segments adds nothing. */
  distancesM: Float64Array;
  /** 1 for the last coordinate of a segment. */
  segmentEndFlags: Uint8Array;
  spatialIndex: SpatialIndex;
}

/** A point on the route. */
export interface RoutePosition extends LatLon {
  edgeIndex: number;
  distanceAlongM: number;
}

/** A point where the route is locally nearest to a position, which is `offsetM` away. */
export interface RouteProjection extends RoutePosition {
  offsetM: number;
}

export const EDGES_PER_GROUP = 16;
/** Bounds the work of a query, whatever the size of the route. */
const MAX_GROUP_COUNT = 24;
const NEAR_RADIUS_M = 60;

export function buildSegmentIndex({ geometry, segmentStartIndexes }: RouteLine): SegmentIndex {
  if (geometry.length === 0) throw new RangeError('geometry must have at least 1 coordinate, got 0');
  const segmentEndFlags = new Uint8Array(geometry.length);
  for (const startIndex of [...segmentStartIndexes.slice(1), geometry.length]) segmentEndFlags[startIndex - 1] = 1;

  const distancesM = new Float64Array(geometry.length);
  const groups: Coordinate[][] = [];
  let lengthM = 0;
  let previous: LatLon | null = null;
  geometry.forEach((coordinate, coordinateIndex) => {
    const position = toLatLon(coordinate);
    if (previous) lengthM += computeDistanceM(previous, position);
    distancesM[coordinateIndex] = lengthM;
    previous = segmentEndFlags[coordinateIndex] ? null : position;
    if (coordinateIndex % EDGES_PER_GROUP === 0) {
      groups.push(geometry.slice(coordinateIndex, coordinateIndex + EDGES_PER_GROUP + 1));
    }
  });
  const spatialIndex = createSpatialIndex(groups);
  return { geometry, segmentStartIndexes, lengthM, distancesM, segmentEndFlags, spatialIndex };
}

export function getEdge({ geometry, segmentEndFlags }: SegmentIndex, edgeIndex: number) {
  const start = geometry[edgeIndex];
  const end = segmentEndFlags[edgeIndex] ? start : geometry[edgeIndex + 1];
  if (!start || !end) throw new RangeError(`edgeIndex must be 0-${geometry.length - 1}, got ${edgeIndex}`);
  return { start, end };
}

/** `ratio` is 0 at the start of the edge and 1 at its end. */
export function getEdgePosition(index: SegmentIndex, edgeIndex: number, ratio = 0): RoutePosition {
  const { start, end } = getEdge(index, edgeIndex);
  const startM = index.distancesM[edgeIndex] ?? 0;
  const distanceAlongM = interpolateLinear(startM, index.distancesM[edgeIndex + 1] ?? startM, ratio);
  const { lat, lon } = interpolatePosition(toLatLon(start), toLatLon(end), ratio);
  return { lat, lon, edgeIndex, distanceAlongM };
}

/** `distanceAlongM` is clamped to the route. */
export function getRoutePosition(index: SegmentIndex, distanceAlongM: number): RoutePosition {
  const edgeIndex = Math.max(0, findLastIndexAtMost(index.distancesM, distanceAlongM));
  const startM = index.distancesM[edgeIndex] ?? 0;
  const edgeLengthM = (index.distancesM[edgeIndex + 1] ?? startM) - startM;
  const ratio = edgeLengthM > 0 ? clampNumber((distanceAlongM - startM) / edgeLengthM, 0, 1) : 0;
  return getEdgePosition(index, edgeIndex, ratio);
}

/** Returns where the perpendicular from `position` meets the edge: 0 or less at its start, 1 or more at its end. */
function computeEdgeRatio(index: SegmentIndex, edgeIndex: number, position: LatLon, lonScale: number): number {
  const { start, end } = getEdge(index, edgeIndex);
  const edgeX = normalizeSignedDeg(end[0] - start[0]) * lonScale;
  const edgeY = end[1] - start[1];
  const positionX = normalizeSignedDeg(position.lon - start[0]) * lonScale;
  return (positionX * edgeX + (position.lat - start[1]) * edgeY) / (edgeX * edgeX + edgeY * edgeY);
}

/** Returns the local minima of the distance from `position` along the given groups of edges, nearest first. */
function projectOntoGroups(index: SegmentIndex, position: LatLon, groupIndexes: number[]): RouteProjection[] {
  const lonScale = Math.cos(position.lat * RADIANS_PER_DEGREE);
  const sortedGroups = new Set(groupIndexes.sort((first, second) => first - second));
  const projections: RouteProjection[] = [];
  let isApproaching = true;
  for (const groupIndex of sortedGroups) {
    const lastEdgeIndex = Math.min((groupIndex + 1) * EDGES_PER_GROUP, index.geometry.length) - 1;
    for (let edgeIndex = groupIndex * EDGES_PER_GROUP; edgeIndex <= lastEdgeIndex; edgeIndex++) {
      const rawRatio = computeEdgeRatio(index, edgeIndex, position, lonScale);
      // An edge of length 0 has no ratio, and continues the trend of the previous edge.
      const ratio: number = Number.isNaN(rawRatio) ? Number(isApproaching) : rawRatio;
      const isLineEnd =
        index.segmentEndFlags[edgeIndex] === 1 || (edgeIndex === lastEdgeIndex && !sortedGroups.has(groupIndex + 1));
      if (ratio >= 1 ? isLineEnd : ratio > 0 || isApproaching) {
        const routePosition = getEdgePosition(index, edgeIndex, clampNumber(ratio, 0, 1));
        projections.push({ ...routePosition, offsetM: computeDistanceM(position, routePosition) });
      }
      isApproaching = ratio >= 1 || isLineEnd;
    }
  }
  return projections.sort((first, second) => first.offsetM - second.offsetM);
}

/**
 * Returns the nearest point of the route, then each other point where the route passes within 60 m, or almost as
 * near as the nearest. The edges from `hintEdgeIndex` on are always examined, however many laps overlap there.
 */
export function projectOntoRoute(
  index: SegmentIndex,
  position: LatLon,
  hintEdgeIndex?: number,
): [nearest: RouteProjection, ...others: RouteProjection[]] {
  for (const radiusM of [NEAR_RADIUS_M, Infinity]) {
    const groupIndexes = index.spatialIndex.findNearbyGroups(position, radiusM, MAX_GROUP_COUNT);
    if (hintEdgeIndex !== undefined && groupIndexes.length === MAX_GROUP_COUNT) {
      const hintGroupIndex = Math.floor(hintEdgeIndex / EDGES_PER_GROUP);
      groupIndexes.push(hintGroupIndex, hintGroupIndex + 1, hintGroupIndex + 2);
    }
    const [nearest, ...others] = projectOntoGroups(index, position, groupIndexes);
    if (!nearest || nearest.offsetM > radiusM) continue;
    const maxOffsetM = Math.min(radiusM, nearest.offsetM + NEAR_RADIUS_M);
    return [nearest, ...others.filter(({ offsetM }) => offsetM <= maxOffsetM)];
  }
  throw new RangeError(`position must be finite, got lat ${position.lat} and lon ${position.lon}`);
}
