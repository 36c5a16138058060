import type { Coordinate, LatLon } from '../geo/types';

/** No line connects the last coordinate of a segment to the first coordinate of the next. */
export interface RouteLine {
  geometry: Coordinate[];
  /** Ascending indexes into `geometry`. The first is 0. */
  segmentStartIndexes: number[];
}

export const ROUTE_SOURCES = ['search', 'activity', 'import'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

export interface Route extends RouteLine {
  id: string;
  name: string;
  source: RouteSource;
  lengthM: number;
  createdAtMs: number;
}

export const WAYPOINT_KINDS = ['poi', 'water', 'summit', 'other'] as const;
export type WaypointKind = (typeof WAYPOINT_KINDS)[number];

export interface WaypointFields extends LatLon {
  name: string;
  kind: WaypointKind;
  note: string;
}

export interface Waypoint extends WaypointFields {
  id: string;
  /** Null for a standalone waypoint. */
  routeId: string | null;
}
