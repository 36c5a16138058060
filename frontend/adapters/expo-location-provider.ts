// SKELETON
import type { LocationProvider } from '../services/location-provider';

export function createExpoLocationProvider(loadRuntime: () => Promise<unknown>): LocationProvider {
  return {} as LocationProvider;
}
