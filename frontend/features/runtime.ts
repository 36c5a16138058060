import { openDatabase } from '../database/database';
import '../i18n/setup';
import type { Services } from '../services/services';
import { createActivitiesController } from './activities/activities-controller';
import { createAlertsController } from './alerts/alerts-controller';
import { createDeviceStore } from './device/device-store';
import type { FeatureContext } from './feature-context';
import { createFileImportController } from './file-import/file-import-controller';
import { createGuidanceController } from './guidance/guidance-controller';
import { createLiveShareController } from './live-share/live-share-controller';
import { createLocationController } from './location/location-controller';
import { createMapSourcesController } from './map-sources/map-sources-controller';
import { createMapViewportController } from './map-viewport/map-viewport-controller';
import { createOfflinePacksController } from './offline-packs/offline-packs-controller';
import { createOrientationController } from './orientation/orientation-controller';
import { createRecordingController } from './recording/recording-controller';
import { createRouteSearchController } from './route-search/route-search-controller';
import { createRoutesController } from './routes/routes-controller';
import { createScheduler } from './scheduler/scheduler';
import { createSensorsController } from './sensors/sensors-controller';
import { createSettingsController } from './settings/settings-controller';
import { createSubscriptionController } from './subscription/subscription-controller';
import { createToastController } from './toasts/toast-controller';
import { createUploadsController } from './uploads/uploads-controller';
import { createUserDataController } from './user-data/user-data-controller';
import { createWaypointsController } from './waypoints/waypoints-controller';

export type Runtime = Awaited<ReturnType<typeof createRuntime>>;

/** Opens the database and restores every feature. It needs no React tree, so the location task can call it. */
export async function createRuntime(services: Services) {
  const database = await openDatabase(services.sqlDriver);
  const context: FeatureContext = {
    services,
    database,
    settings: await createSettingsController(database, services.configuration),
    deviceStore: createDeviceStore(services),
    scheduler: createScheduler(services.clock),
    toasts: createToastController(),
  };

  const location = await createLocationController(context);
  const orientation = await createOrientationController(context, { location });
  const alerts = await createAlertsController(context);
  const sensors = await createSensorsController(context);
  const activities = await createActivitiesController(context);
  const recording = await createRecordingController(context, { location, sensors, activities, alerts });
  const waypoints = await createWaypointsController(context);
  const routes = await createRoutesController(context, { waypoints, activities });
  const fileImport = await createFileImportController(context, { routes, waypoints, activities });
  const guidance = await createGuidanceController(context, { location, routes, waypoints, recording, alerts });
  const liveShare = await createLiveShareController(context, { location, alerts });
  const routeSearch = await createRouteSearchController(context, { routes });
  const uploads = await createUploadsController(context, { activities });
  const subscription = await createSubscriptionController(context);
  const mapViewport = await createMapViewportController(context);
  const mapSources = await createMapSourcesController(context);
  const offlinePacks = await createOfflinePacksController(context, { mapSources, routes });
  const userData = await createUserDataController(context, {
    activities,
    routes,
    waypoints,
    mapSources,
    // Running work ends before the data that it uses is deleted.
    wipeOrder: [
      liveShare,
      guidance,
      recording,
      fileImport,
      routeSearch,
      uploads,
      sensors,
      offlinePacks,
      mapSources,
      mapViewport,
      routes,
      waypoints,
      activities,
      orientation,
      alerts,
      location,
      context.settings,
      subscription,
    ],
  });

  await location.completeStartup();
  services.clock.subscribeToTicks(context.scheduler.runScheduledTasks);
  context.deviceStore.subscribe(() => void context.scheduler.runScheduledTasks());

  return {
    ...context,
    location,
    orientation,
    alerts,
    sensors,
    activities,
    recording,
    waypoints,
    routes,
    fileImport,
    guidance,
    liveShare,
    routeSearch,
    uploads,
    subscription,
    mapViewport,
    mapSources,
    offlinePacks,
    userData,
  };
}
