// SKELETON
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';

interface OrientationDependencies {
  location: LocationController;
}

export type OrientationController = Awaited<ReturnType<typeof createOrientationController>>;

export async function createOrientationController(context: FeatureContext, dependencies: OrientationDependencies) {
  return { async wipeData() {} };
}
