import { scaleProgress } from '@tarnway/core/formats/progress';
import type { ProgressCallback } from '@tarnway/core/formats/types';
import { summarizeRoute } from '@tarnway/core/route/route-summary';
import type { WaypointFields } from '@tarnway/core/route/types';
import { createRouteRepository, updateRouteState } from '../../database/route-repository';
import { insertWaypoints } from '../../database/waypoint-repository';
import type { FeatureContext } from '../feature-context';
import type { NewRoute, RoutePublication, RouteRecord } from './types';

const SUMMARY_PROGRESS_FRACTION = 0.6;

/** Writes a route in short statements while it is hidden, then shows it in one transaction. */
export function createRouteCreator({ services, database }: FeatureContext, onPublish: () => void) {
  const repository = createRouteRepository(database);

  async function stageRoute(route: RouteRecord, onProgress?: ProgressCallback): Promise<boolean> {
    if (route.geometry.length < 2) {
      throw new RangeError(`geometry must have at least 2 coordinates, got ${route.geometry.length}`);
    }
    if (await repository.readRouteOverview(route.id)) return false;

    async function reportProgress(fraction: number): Promise<void> {
      await services.clock.yieldToEventLoop();
      await onProgress?.(fraction);
    }

    const summary =
      route.summary ?? (await summarizeRoute(route, scaleProgress(reportProgress, 0, SUMMARY_PROGRESS_FRACTION)));
    await repository.insertStagedRoute(
      { ...route, ...summary, originKey: route.originKey ?? null },
      scaleProgress(reportProgress, route.summary ? 0 : SUMMARY_PROGRESS_FRACTION, 1),
    );
    return true;
  }

  async function publishRoutes({ routeIds, waypoints, extendTransaction }: RoutePublication): Promise<void> {
    await database.runTransaction(async (connection) => {
      await updateRouteState(connection, routeIds, { from: 'staged', to: 'saved' });
      await insertWaypoints(connection, waypoints);
      await extendTransaction?.(connection);
    });
    onPublish();
  }

  /** Never rejects, so that the caller reports the failure that led to the discard. */
  async function discardStagedRoutes(routeIds: readonly string[]): Promise<void> {
    await repository
      .purgeRoutes(routeIds, 'staged')
      .catch((error: unknown) => console.warn('purgeRoutes failed', error));
  }

  async function createRoute(route: NewRoute, waypointFields: readonly WaypointFields[] = []): Promise<string> {
    const routeId = services.generateId();
    const waypoints = waypointFields.map((fields) => ({ ...fields, id: services.generateId(), routeId }));
    try {
      await stageRoute({ ...route, id: routeId, createdAtMs: services.clock.getNowMs() });
      await publishRoutes({ routeIds: [routeId], waypoints });
    } catch (error) {
      await discardStagedRoutes([routeId]);
      throw error;
    }
    return routeId;
  }

  return { stageRoute, publishRoutes, discardStagedRoutes, createRoute };
}
