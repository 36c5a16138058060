import type { ActivitiesController } from '../activities/activities-controller';
import type { FeatureContext } from '../feature-context';
import type { MapSourcesController } from '../map-sources/map-sources-controller';
import type { RoutesController } from '../routes/types';
import type { WaypointsController } from '../waypoints/types';

export interface UserDataDependencies {
  activities: ActivitiesController;
  routes: RoutesController;
  waypoints: WaypointsController;
  mapSources: MapSourcesController;
  wipeOrder: { wipeData(): Promise<unknown> }[];
}

export type UserDataContext = FeatureContext & UserDataDependencies;

/** What a restore added. Items that were already on the phone are not counted. */
export interface RestoreCounts {
  activityCount: number;
  routeCount: number;
  waypointCount: number;
}
