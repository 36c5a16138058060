// SKELETON
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import type { AlertsController } from '../alerts/alerts-controller';

interface LiveShareDependencies {
  location: LocationController;
  alerts: AlertsController;
}

export type LiveShareController = Awaited<ReturnType<typeof createLiveShareController>>;

export async function createLiveShareController(context: FeatureContext, dependencies: LiveShareDependencies) {
  return { async wipeData() {} };
}
