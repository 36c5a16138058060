// SKELETON
import type { FeatureContext } from '../feature-context';
import type { ActivitiesController } from '../activities/activities-controller';

interface UploadsDependencies {
  activities: ActivitiesController;
}

export type UploadsController = Awaited<ReturnType<typeof createUploadsController>>;

export async function createUploadsController(context: FeatureContext, dependencies: UploadsDependencies) {
  return { async wipeData() {} };
}
