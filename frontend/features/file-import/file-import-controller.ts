// SKELETON
import type { FeatureContext } from '../feature-context';
import type { RoutesController } from '../routes/routes-controller';
import type { WaypointsController } from '../waypoints/waypoints-controller';
import type { ActivitiesController } from '../activities/activities-controller';

interface FileImportDependencies {
  routes: RoutesController;
  waypoints: WaypointsController;
  activities: ActivitiesController;
}

export type FileImportController = Awaited<ReturnType<typeof createFileImportController>>;

export async function createFileImportController(context: FeatureContext, dependencies: FileImportDependencies) {
  return { async wipeData() {} };
}
