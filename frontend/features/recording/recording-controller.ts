// SKELETON
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import type { SensorsController } from '../sensors/sensors-controller';
import type { ActivitiesController } from '../activities/activities-controller';
import type { AlertsController } from '../alerts/alerts-controller';

interface RecordingDependencies {
  location: LocationController;
  sensors: SensorsController;
  activities: ActivitiesController;
  alerts: AlertsController;
}

export type RecordingController = Awaited<ReturnType<typeof createRecordingController>>;

export async function createRecordingController(context: FeatureContext, dependencies: RecordingDependencies) {
  return { async wipeData() {} };
}
