import {
  placesResponseSchema,
  routeDetailSchema,
  routesResponseSchema,
  type Place,
  type RouteResult,
  type RouteType,
} from '@tarnway/core/api/search';
import type { LatLon } from '@tarnway/core/geo/types';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { BackendError, createBackendClient } from '../backend-client/backend-client';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import type { RoutesController } from '../routes/types';

const REQUEST_TIMEOUT_MS = 8000;
const ORIGIN_KEY_PREFIX = 'search:';

/** A proxy answers with these when it cannot reach the server. */
const GATEWAY_STATUSES = [502, 503, 504];

export type SearchProblem = 'needsConnection' | 'serverProblem' | 'unavailable';

export function classifySearchError(error: unknown): SearchProblem {
  const isUnreachable =
    error instanceof BackendError && (error.status === null || GATEWAY_STATUSES.includes(error.status));
  return isUnreachable ? 'needsConnection' : 'serverProblem';
}

function throwSaveError(error: unknown): never {
  const isNotFound = error instanceof BackendError && error.status === 404;
  throw new UserError(
    t(isNotFound ? 'routeSearch.routeGone' : `routeSearch.problems.${classifySearchError(error)}.title`),
  );
}

export async function createRouteSearchController(context: FeatureContext, { routes }: { routes: RoutesController }) {
  const { sendRequest } = createBackendClient(context, REQUEST_TIMEOUT_MS);
  const enqueueSave = pLimit(1);

  /** Maps the catalog id of each saved result to the id of its route. */
  async function readSavedRouteIds(): Promise<Map<string, string>> {
    const savedRouteIds = new Map<string, string>();
    for (const { id, originKey } of await routes.listRoutes()) {
      if (originKey?.startsWith(ORIGIN_KEY_PREFIX)) savedRouteIds.set(originKey.slice(ORIGIN_KEY_PREFIX.length), id);
    }
    return savedRouteIds;
  }

  async function downloadRoute(catalogId: string): Promise<string> {
    const path = `/routes/${encodeURIComponent(catalogId)}`;
    const { name, geometry, segmentStartIndexes, waypoints } = await sendRequest({ path }, routeDetailSchema).catch(
      throwSaveError,
    );
    const originKey = ORIGIN_KEY_PREFIX + catalogId;
    return routes.createRoute({ name, source: 'search', originKey, geometry, segmentStartIndexes }, waypoints);
  }

  return {
    readSavedRouteIds,
    searchPlaces(query: string, signal?: AbortSignal): Promise<Place[]> {
      return sendRequest({ path: `/places?${new URLSearchParams({ q: query })}`, signal }, placesResponseSchema);
    },
    searchRoutes({ lat, lon }: LatLon, type: RouteType | null, signal?: AbortSignal): Promise<RouteResult[]> {
      const path = `/routes?near=${lat.toFixed(4)},${lon.toFixed(4)}&type=${type ?? ''}`;
      return sendRequest({ path, signal }, routesResponseSchema);
    },
    /** Stores the full geometry and waypoints of a result, once. Resolves to the id of the saved route. */
    saveRoute(catalogId: string): Promise<string> {
      return enqueueSave(async () => (await readSavedRouteIds()).get(catalogId) ?? downloadRoute(catalogId));
    },
    /** Waits for a running save, so that the wipe of the routes includes its result. */
    wipeData: () => enqueueSave(() => {}),
  };
}
