// SKELETON
import type { FeatureContext } from '../feature-context';

export type AlertsController = Awaited<ReturnType<typeof createAlertsController>>;

export async function createAlertsController(context: FeatureContext) {
  return { async wipeData() {} };
}
