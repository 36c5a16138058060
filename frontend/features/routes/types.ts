import type { ProgressCallback } from '@tarnway/core/formats/types';
import type {
  Route,
  RouteLine,
  RouteListItem,
  RouteOverview,
  RouteSource,
  RouteSummary,
  Waypoint,
  WaypointFields,
} from '@tarnway/core/route/types';
import type { StoreApi } from 'zustand/vanilla';
import type { Connection } from '../../database/database';
import type { Unsubscribe } from '../../services/subscription';

/** `geometry` needs at least 2 coordinates. */
export interface NewRoute extends RouteLine {
  name: string;
  source: RouteSource;
  /** Identifies what the route was made from, such as `search:<catalog id>`. */
  originKey?: string | null;
}

/** A route with its identity, as a backup holds it. */
export interface RouteRecord extends NewRoute {
  id: string;
  createdAtMs: number;
  /** Computed from the line if absent. */
  summary?: RouteSummary;
}

export interface RouteChange {
  routeId: string;
  type: 'renamed' | 'reversed' | 'deleted';
}

export interface RoutePublication {
  routeIds: readonly string[];
  /** Standalone or of any route. One whose id exists is skipped. */
  waypoints: readonly Waypoint[];
  /** Further statements for the same transaction. */
  extendTransaction?(connection: Connection): Promise<void>;
}

export interface RoutesController {
  /** `revision` grows with each change to a route. */
  store: StoreApi<{ revision: number }>;
  /** Newest first. Reads no geometry. */
  listRoutes(): Promise<RouteListItem[]>;
  /** Statistics, a simplified line and the profile, in constant time. */
  readRouteOverview(routeId: string): Promise<RouteOverview | null>;
  /** The full geometry, read in chunks. */
  readRoute(routeId: string): Promise<Route | null>;
  /** Resolves to the new id. */
  createRoute(route: NewRoute, waypoints?: readonly WaypointFields[]): Promise<string>;
  /** Resolves to the id of the route. Rejects with a `UserError` if the activity has no line. */
  createRouteFromActivity(activityId: string): Promise<string>;
  renameRoute(routeId: string, name: string): Promise<void>;
  reverseRoute(routeId: string): Promise<void>;
  /** Hides the route and its waypoints, and shows a toast with Undo. */
  deleteRoute(routeId: string): Promise<void>;
  /** Opens the share sheet with a GPX file. */
  exportRoute(routeId: string): Promise<void>;
  /** The change resolves after its listeners. */
  subscribeToChanges(listener: (change: RouteChange) => void | Promise<void>): Unsubscribe;
  /** Step 1 of an import or restore: stores a hidden route. Resolves to false, storing nothing, if its id exists. */
  stageRoute(route: RouteRecord, onProgress?: ProgressCallback): Promise<boolean>;
  /** Step 2: shows staged routes and adds waypoints, in one transaction. */
  publishRoutes(publication: RoutePublication): Promise<void>;
  /** Removes staged routes after a failure. Start-up removes any that remain. */
  discardStagedRoutes(routeIds: readonly string[]): Promise<void>;
  wipeData(): Promise<void>;
}
