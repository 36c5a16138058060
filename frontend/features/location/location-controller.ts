// SKELETON
import type { FeatureContext } from '../feature-context';

export type LocationController = Awaited<ReturnType<typeof createLocationController>>;

export async function createLocationController(context: FeatureContext) {
  return { async wipeData() {}, async completeStartup() {} };
}
