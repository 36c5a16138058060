import { buildRouteElevation, sampleProfile, type RouteElevation } from '@tarnway/core/route/route-elevation';
import { buildSegmentIndex, type SegmentIndex } from '@tarnway/core/route/segment-index';
import type { RouteLine, Waypoint } from '@tarnway/core/route/types';
import { locateWaypointPasses, type WaypointPosition } from '@tarnway/core/route/waypoint-positions';
import { createWaypointFinder, type WaypointFinder } from '@tarnway/core/route/waypoint-proximity';
import type { SeriesPoint } from '@tarnway/core/track/types';

export type WaypointPass = WaypointPosition<Waypoint>;

/** A route in the direction of travel, indexed so that the work per fix does not depend on its size. */
export interface FollowedRoute {
  name: string;
  index: SegmentIndex;
  elevation: RouteElevation | null;
  /** Empty without elevation. */
  profile: SeriesPoint[];
  waypoints: Waypoint[];
  /** In route order. */
  passes: WaypointPass[];
  passDistancesM: number[];
  findWaypoints: WaypointFinder;
}

export function indexWaypoints(index: SegmentIndex, waypoints: Waypoint[]) {
  const passes = locateWaypointPasses(index, waypoints);
  const passDistancesM = passes.map((pass) => pass.distanceAlongM);
  return { waypoints, passes, passDistancesM, findWaypoints: createWaypointFinder(waypoints) };
}

export function buildFollowedRoute(name: string, line: RouteLine, waypoints: Waypoint[]): FollowedRoute {
  const index = buildSegmentIndex(line);
  const elevation = buildRouteElevation(index);
  const profile = elevation ? sampleProfile(elevation, index.lengthM) : [];
  return { name, index, elevation, profile, ...indexWaypoints(index, waypoints) };
}
