import type { LatLon } from '../geo/types';
import { buildRouteLine } from './route-line';
import { buildSegmentIndex } from './segment-index';
import type { RouteOutline } from './types';
import { locateWaypointPasses, type WaypointPosition } from './waypoint-positions';

/** Returns each waypoint at its first pass, in route order, without the full geometry of the route. */
export function locateOutlineWaypoints<Item extends LatLon>(
  { segments, distancesM }: RouteOutline,
  waypoints: readonly Item[],
): WaypointPosition<Item>[] {
  if (waypoints.length === 0) return [];
  const index = buildSegmentIndex(buildRouteLine(segments));
  // A simplified line is shorter than the route.
  index.distancesM.set(distancesM);
  const unlistedWaypoints = new Set(waypoints);
  return locateWaypointPasses(index, waypoints).filter(({ waypoint }) => unlistedWaypoints.delete(waypoint));
}
