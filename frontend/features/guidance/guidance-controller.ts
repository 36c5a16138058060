// SKELETON
import { createStore } from 'zustand/vanilla';
import { IDLE_GUIDANCE_STATE } from './guidance-store';
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import type { RoutesController } from '../routes/routes-controller';
import type { WaypointsController } from '../waypoints/waypoints-controller';
import type { RecordingController } from '../recording/recording-controller';
import type { AlertsController } from '../alerts/alerts-controller';

interface GuidanceDependencies {
  location: LocationController;
  routes: RoutesController;
  waypoints: WaypointsController;
  recording: RecordingController;
  alerts: AlertsController;
}

export type GuidanceController = Awaited<ReturnType<typeof createGuidanceController>>;

export async function createGuidanceController(context: FeatureContext, dependencies: GuidanceDependencies) {
  const store = createStore(() => IDLE_GUIDANCE_STATE);
  return {
    store,
    /** Asks for the location permission first. Resolves to whether guidance started. */
    startGuidance: async (routeId: string) => false,
    startBacktrack: async () => false,
    async stopGuidance() {},
    async wipeData() {},
  };
}
