import type { BoundingBox, Coordinate, LatLon } from '../geo/types';
import type { SeriesPoint } from '../track/types';

/** No line connects the last coordinate of a segment to the first coordinate of the next. */
export interface RouteLine {
  geometry: Coordinate[];
  /** Ascending indexes into `geometry`. The first is 0. */
  segmentStartIndexes: number[];
}

export const ROUTE_SOURCES = ['search', 'activity', 'import'] as const;
export type RouteSource = (typeof ROUTE_SOURCES)[number];

interface RouteHeader {
  id: string;
  name: string;
  source: RouteSource;
  /** Identifies the catalog entry, activity or file content that the route was made from. */
  originKey: string | null;
  /** Summed within segments. */
  lengthM: number;
  createdAtMs: number;
}

export interface Route extends RouteHeader, RouteLine {}

export interface ElevationStatistics {
  ascentM: number;
  descentM: number;
  minEle: number;
  maxEle: number;
}

/** A simplified route, for drawing. */
export interface RouteShape {
  segments: Coordinate[][];
  /** Elevation against distance, both in meters. Empty without elevation. */
  profile: SeriesPoint[];
}

export interface RouteOutline extends RouteShape {
  /** The distance along the full route of each coordinate of `segments`. */
  distancesM: number[];
  bounds: BoundingBox;
  /** False if `segments` has every coordinate of the route. */
  isSimplified: boolean;
}

export interface RouteSummary {
  lengthM: number;
  /** Null if the route has no elevation. */
  elevation: ElevationStatistics | null;
  thumbnail: RouteShape;
  outline: RouteOutline;
}

export interface RouteListItem extends RouteHeader, Omit<RouteSummary, 'outline'> {
  waypointCount: number;
}

export interface RouteOverview extends RouteHeader, Omit<RouteSummary, 'thumbnail'> {}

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
