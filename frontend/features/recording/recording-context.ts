import type { StoreApi } from 'zustand/vanilla';
import type { TrackRepository } from '../../database/track-repository';
import type { ActivitiesController } from '../activities/activities-controller';
import type { AlertsController } from '../alerts/alerts-controller';
import type { FeatureContext } from '../feature-context';
import type { LocationController } from '../location/location-controller';
import type { SensorsController } from '../sensors/sensors-controller';
import type { RecordingState } from './recording-state';

export interface RecordingDependencies {
  location: LocationController;
  sensors: SensorsController;
  activities: ActivitiesController;
  alerts: AlertsController;
}

/** What the parts of the recording controller share. */
export interface RecordingContext extends FeatureContext, RecordingDependencies {
  store: StoreApi<RecordingState>;
  trackRepository: TrackRepository;
}
