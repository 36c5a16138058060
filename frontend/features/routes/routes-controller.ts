import { generateRouteGpx, GPX_MIME_TYPE } from '@tarnway/core/formats/gpx-writer';
import { reverseRouteLine } from '@tarnway/core/route/route-line';
import { summarizeRoute } from '@tarnway/core/route/route-summary';
import type { Route } from '@tarnway/core/route/types';
import { t } from 'i18next';
import pLimit from 'p-limit';
import { createStore } from 'zustand/vanilla';
import { createRouteRepository, updateRouteState } from '../../database/route-repository';
import type { ActivitiesController } from '../activities/activities-controller';
import { UserError } from '../errors/user-error';
import type { FeatureContext } from '../feature-context';
import { shareExportFile } from '../file-export/export-file';
import type { WaypointsController } from '../waypoints/types';
import { createRouteCreator } from './route-creator';
import type { RouteChange, RoutesController } from './types';

export type { RoutesController };

interface RoutesDependencies {
  waypoints: WaypointsController;
  activities: ActivitiesController;
}

export async function createRoutesController(
  context: FeatureContext,
  { waypoints, activities }: RoutesDependencies,
): Promise<RoutesController> {
  const { services, database, toasts } = context;
  const repository = createRouteRepository(database);
  const store = createStore(() => ({ revision: 0 }));
  const changeListeners = new Set<(change: RouteChange) => void | Promise<void>>();
  /** Serializes the long writes, so that none outlasts a wipe. */
  const enqueueWrite = pLimit(1);
  const creator = createRouteCreator(context, incrementRevision);

  function incrementRevision(): void {
    store.setState(({ revision }) => ({ revision: revision + 1 }));
    waypoints.incrementRevision();
  }

  async function emitChange(change: RouteChange): Promise<void> {
    incrementRevision();
    for (const listener of changeListeners) await listener(change);
  }

  async function requireRoute(routeId: string): Promise<Route> {
    const route = await repository.readRoute(routeId, services.clock.yieldToEventLoop);
    if (!route) throw new UserError(t('routes.missing.title'));
    return route;
  }

  async function createRouteFromActivity(activityId: string): Promise<string> {
    const activity = await activities.readActivity(activityId);
    const line = activity && (await activities.readActivityLine(activityId));
    if (!activity || !line || line.geometry.length < 2) throw new UserError(t('routes.activityHasNoLine'));
    // A trim changes the point count, and so makes a different route.
    const originKey = `activity:${activityId}:${line.geometry.length}`;
    const existingRoute = (await repository.listRoutes()).find((route) => route.originKey === originKey);
    return existingRoute?.id ?? creator.createRoute({ ...line, name: activity.name, source: 'activity', originKey });
  }

  async function reverseRoute(routeId: string): Promise<void> {
    const reversedLine = reverseRouteLine(await requireRoute(routeId));
    await repository.reverseRoute(routeId, await summarizeRoute(reversedLine, services.clock.yieldToEventLoop));
  }

  async function restoreDeletedRoute(routeId: string): Promise<void> {
    await database.runQuery((connection) => updateRouteState(connection, [routeId], { from: 'deleted', to: 'saved' }));
    incrementRevision();
  }

  async function deleteRoute(routeId: string): Promise<void> {
    const isHidden = await database.runQuery((connection) =>
      updateRouteState(connection, [routeId], { from: 'saved', to: 'deleted' }),
    );
    if (!isHidden) return;
    await emitChange({ routeId, type: 'deleted' });
    toasts.showToast({
      message: t('routes.deleted'),
      action: { label: t('common.actions.undo'), onPress: () => restoreDeletedRoute(routeId) },
      onExpire: () => repository.purgeRoutes([routeId], 'deleted'),
    });
  }

  async function exportRoute(routeId: string): Promise<void> {
    const route = await requireRoute(routeId);
    const routeWaypoints = await waypoints.listRouteWaypoints(routeId);
    await shareExportFile(services.fileStorage, {
      name: route.name,
      extension: 'gpx',
      mimeType: GPX_MIME_TYPE,
      async writeContent(writeChunk) {
        for (const chunk of generateRouteGpx(route, routeWaypoints)) {
          await writeChunk(chunk);
          await services.clock.yieldToEventLoop();
        }
        // A wipe can have deleted the route and the start of the file meanwhile.
        if (!(await repository.readRouteOverview(routeId))) throw new UserError(t('routes.missing.title'));
      },
    });
  }

  // Hidden rows have no effect if a full disk prevents the purge.
  await repository.purgeHiddenRoutes().catch((error: unknown) => console.warn('purgeHiddenRoutes failed', error));

  return {
    ...creator,
    store,
    listRoutes: repository.listRoutes,
    readRouteOverview: repository.readRouteOverview,
    // Guidance reads a route while timers are frozen, so this must not wait for one.
    readRoute: (routeId) => repository.readRoute(routeId),
    createRoute: (route, waypointFields) => enqueueWrite(creator.createRoute, route, waypointFields),
    createRouteFromActivity: (activityId) => enqueueWrite(createRouteFromActivity, activityId),
    deleteRoute,
    exportRoute,
    async renameRoute(routeId, name) {
      await repository.renameRoute(routeId, name);
      await emitChange({ routeId, type: 'renamed' });
    },
    async reverseRoute(routeId) {
      await enqueueWrite(reverseRoute, routeId);
      await emitChange({ routeId, type: 'reversed' });
    },
    subscribeToChanges(listener) {
      changeListeners.add(listener);
      return () => void changeListeners.delete(listener);
    },
    async wipeData() {
      await enqueueWrite(repository.deleteAllRoutes);
      incrementRevision();
    },
  };
}
