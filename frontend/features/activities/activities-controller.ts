// SKELETON
import type { FeatureContext } from '../feature-context';

export type ActivitiesController = Awaited<ReturnType<typeof createActivitiesController>>;

export async function createActivitiesController(context: FeatureContext) {
  return { async wipeData() {} };
}
