// SKELETON
import type { FeatureContext } from '../feature-context';

export type WaypointsController = Awaited<ReturnType<typeof createWaypointsController>>;

export async function createWaypointsController(context: FeatureContext) {
  return { async wipeData() {} };
}
