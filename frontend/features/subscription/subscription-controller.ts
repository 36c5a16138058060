// SKELETON
import type { FeatureContext } from '../feature-context';

export type SubscriptionController = Awaited<ReturnType<typeof createSubscriptionController>>;

export async function createSubscriptionController(context: FeatureContext) {
  return { async wipeData() {} };
}
