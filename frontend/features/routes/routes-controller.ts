// SKELETON
import type { FeatureContext } from '../feature-context';
import type { WaypointsController } from '../waypoints/waypoints-controller';
import type { ActivitiesController } from '../activities/activities-controller';

interface RoutesDependencies {
  waypoints: WaypointsController;
  activities: ActivitiesController;
}

export type RoutesController = Awaited<ReturnType<typeof createRoutesController>>;

export async function createRoutesController(context: FeatureContext, dependencies: RoutesDependencies) {
  return { async wipeData() {} };
}
