// SKELETON
import type { FeatureContext } from '../feature-context';

export type SensorsController = Awaited<ReturnType<typeof createSensorsController>>;

export async function createSensorsController(context: FeatureContext) {
  return { async wipeData() {} };
}
