// SKELETON
import type { FeatureContext } from '../feature-context';

export type MapViewportController = Awaited<ReturnType<typeof createMapViewportController>>;

export async function createMapViewportController(context: FeatureContext) {
  return { async wipeData() {} };
}
