// SKELETON
import type { FeatureContext } from '../feature-context';

export type MapSourcesController = Awaited<ReturnType<typeof createMapSourcesController>>;

export async function createMapSourcesController(context: FeatureContext) {
  return { async wipeData() {} };
}
