import type { LatLon } from '../geo/types';
import { buildRouteLine } from './route-line';
import { buildSegmentIndex, projectOntoRoute, type SegmentIndex } from './segment-index';
import type { RouteOutline } from './types';
import { locateWaypointPasses, type WaypointPosition } from './waypoint-positions';

/** Indexes the simplified line with the distances of the full route, which is longer. */
export function buildOutlineIndex({ segments, distancesM }: RouteOutline): SegmentIndex {
  const index = buildSegmentIndex(buildRouteLine(segments));
  index.distancesM.set(distancesM);
  return { ...index, lengthM: distancesM.at(-1) ?? 0 };
}

/** Returns each waypoint at its first pass, in route order. */
export function locateOutlineWaypoints<Item extends LatLon>(
  outline: RouteOutline,
  waypoints: readonly Item[],
): WaypointPosition<Item>[] {
  if (waypoints.length === 0) return [];
  const unlistedWaypoints = new Set(waypoints);
  const passes = locateWaypointPasses(buildOutlineIndex(outline), waypoints);
  return passes.filter(({ waypoint }) => unlistedWaypoints.delete(waypoint));
}

/** Returns a function that gives the index of the outline nearest to a position. */
export function createNearestOutlineFinder(outlines: readonly RouteOutline[]): (position: LatLon) => number {
  const index = buildSegmentIndex(buildRouteLine(outlines.flatMap(({ segments }) => segments)));
  const outlineIndexes = outlines.flatMap(({ distancesM }, outlineIndex) => distancesM.map(() => outlineIndex));
  return (position) => outlineIndexes[projectOntoRoute(index, position)[0].edgeIndex] ?? 0;
}
