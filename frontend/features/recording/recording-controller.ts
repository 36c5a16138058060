// SKELETON
import type { RouteLine } from '@tarnway/core/route/types';
import type { ActivityType } from '@tarnway/core/track/types';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { ActivitiesController } from '../activities/activities-controller';
import type { AlertsController } from '../alerts/alerts-controller';
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import type { SensorsController } from '../sensors/sensors-controller';
import { IDLE_RECORDING_STATE, type RecordingState } from './recording-state';

interface RecordingDependencies {
  location: LocationController;
  sensors: SensorsController;
  activities: ActivitiesController;
  alerts: AlertsController;
}

/** A command that does not apply to the current status does nothing, so a double tap is harmless. */
export interface RecordingController {
  store: StoreApi<RecordingState>;
  /** Asks for location first. Resolves to whether a recording exists afterwards. */
  startRecording(): Promise<boolean>;
  pauseRecording(): Promise<void>;
  resumeRecording(): Promise<void>;
  /** Resolves to the id of the saved activity, or to null if nothing was being recorded. */
  saveRecording(details: { name: string; type: ActivityType }): Promise<string | null>;
  discardRecording(): Promise<void>;
  /** The stored track in recorded order. Null while idle. */
  readTrackLine(): Promise<RouteLine | null>;
  dismissGap(): void;
  wipeData(): Promise<void>;
}

export async function createRecordingController(context: FeatureContext, dependencies: RecordingDependencies) {
  return { store: createStore(() => IDLE_RECORDING_STATE), async wipeData() {} } as RecordingController;
}
