import type { LatLon } from '../geo/types';
import { buildSegmentIndex, projectOntoRoute, type SegmentIndex } from './segment-index';
import type { RouteLine } from './types';

export interface WaypointPosition<Item extends LatLon> {
  waypoint: Item;
  distanceAlongM: number;
  /** The distance from the route to the waypoint. */
  offsetM: number;
}

/** The route passes a waypoint wherever it comes this close to its nearest approach. */
const PASS_TOLERANCE_M = 30;
const MIN_PASS_SEPARATION_M = 200;

function compareDistanceAlong(first: { distanceAlongM: number }, second: { distanceAlongM: number }): number {
  return first.distanceAlongM - second.distanceAlongM;
}

function findPasses<Item extends LatLon>(index: SegmentIndex, waypoint: Item): WaypointPosition<Item>[] {
  const projections = projectOntoRoute(index, waypoint);
  const passes: WaypointPosition<Item>[] = [];
  for (const { distanceAlongM, offsetM } of projections) {
    if (offsetM > projections[0].offsetM + PASS_TOLERANCE_M) break;
    const isSeparate = passes.every((pass) => Math.abs(pass.distanceAlongM - distanceAlongM) >= MIN_PASS_SEPARATION_M);
    if (isSeparate) passes.push({ waypoint, distanceAlongM, offsetM });
  }
  return passes.sort(compareDistanceAlong);
}

/** Returns every pass of every waypoint in route order. An out-and-back route passes a waypoint twice. */
export function locateWaypointPasses<Item extends LatLon>(
  index: SegmentIndex,
  waypoints: readonly Item[],
): WaypointPosition<Item>[] {
  return waypoints.flatMap((waypoint) => findPasses(index, waypoint)).sort(compareDistanceAlong);
}

/** Returns each waypoint once, at its first pass, in route order. It indexes `line`, so keep the result. */
export function locateWaypoints<Item extends LatLon>(
  line: RouteLine,
  waypoints: readonly Item[],
): WaypointPosition<Item>[] {
  if (waypoints.length === 0) return [];
  const index = buildSegmentIndex(line);
  return waypoints.flatMap((waypoint) => findPasses(index, waypoint).slice(0, 1)).sort(compareDistanceAlong);
}
