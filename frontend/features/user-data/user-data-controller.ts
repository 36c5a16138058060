// SKELETON
import type { FeatureContext } from '../feature-context';
import type { ActivitiesController } from '../activities/activities-controller';
import type { RoutesController } from '../routes/routes-controller';
import type { WaypointsController } from '../waypoints/waypoints-controller';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import type { UploadsController } from '../uploads/uploads-controller';

interface UserDataDependencies {
  activities: ActivitiesController;
  routes: RoutesController;
  waypoints: WaypointsController;
  mapSources: MapSourcesController;
  uploads: UploadsController;
  wipeOrder: { wipeData(): Promise<unknown> }[];
}

export type UserDataController = Awaited<ReturnType<typeof createUserDataController>>;

export async function createUserDataController(context: FeatureContext, dependencies: UserDataDependencies) {
  return { async wipeData() {} };
}
