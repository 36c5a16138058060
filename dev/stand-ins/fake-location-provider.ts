// SKELETON
import type { LocationProvider } from '@tarnway/frontend/services/location-provider';
import type { StandInContext } from './stand-in-context';

export function createFakeLocationProvider(context: StandInContext) {
  return {} as LocationProvider;
}
