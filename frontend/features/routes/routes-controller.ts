// SKELETON
import { createStore } from 'zustand/vanilla';
import type { RoutesController } from './types';
import type { FeatureContext } from '../feature-context';
import type { WaypointsController } from '../waypoints/waypoints-controller';
import type { ActivitiesController } from '../activities/activities-controller';

interface RoutesDependencies {
  waypoints: WaypointsController;
  activities: ActivitiesController;
}

export type { RoutesController };

export async function createRoutesController(context: FeatureContext, dependencies: RoutesDependencies) {
  return {
    async wipeData() {},
    store: createStore(() => ({ revision: 0 })),
    subscribeToChanges() {},
  } as unknown as RoutesController;
}
