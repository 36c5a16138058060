import { toCoordinate } from '../geo/coordinate';
import { computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { createSpatialIndex } from './spatial-index';
import type { Waypoint } from './types';

export interface WaypointDistance {
  waypoint: Waypoint;
  distanceM: number;
}

/** Returns the waypoints within `radiusM` of `position` in a straight line, nearest first. */
export type WaypointFinder = (position: LatLon, radiusM: number) => WaypointDistance[];

export function createWaypointFinder(waypoints: readonly Waypoint[]): WaypointFinder {
  const spatialIndex = createSpatialIndex(waypoints.map((waypoint) => [toCoordinate(waypoint)]));
  return (position, radiusM) =>
    spatialIndex
      .findNearbyGroups(position, radiusM)
      .flatMap((waypointIndex) => waypoints[waypointIndex] ?? [])
      .map((waypoint) => ({ waypoint, distanceM: computeDistanceM(position, waypoint) }))
      .filter(({ distanceM }) => distanceM <= radiusM);
}
