import type { Waypoint } from '@tarnway/core/route/types';
import type { StoreApi } from 'zustand/vanilla';

type NewWaypoint = Omit<Waypoint, 'id'>;

/** Reads omit the waypoints of a route that is deleted or not yet published. */
export interface WaypointsController {
  /** `revision` grows with each change that a read can show. */
  store: StoreApi<{ revision: number }>;
  /** Standalone waypoints and those of all routes, in order of creation. */
  listWaypoints(): Promise<Waypoint[]>;
  listRouteWaypoints(routeId: string): Promise<Waypoint[]>;
  readWaypoint(waypointId: string): Promise<Waypoint | null>;
  /** Resolves to the new id. */
  createWaypoint(waypoint: NewWaypoint): Promise<string>;
  updateWaypoint(waypoint: Waypoint): Promise<void>;
  /** Shows a toast with Undo. */
  deleteWaypoint(waypointId: string): Promise<void>;
  /** For the routes controller, whose changes add and remove waypoints. */
  incrementRevision(): void;
  wipeData(): Promise<void>;
}
