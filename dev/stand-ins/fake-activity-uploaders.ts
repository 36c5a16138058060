// SKELETON
import type { ActivityUploaders } from '@tarnway/frontend/services/activity-uploader';
import type { StandInContext } from './stand-in-context';

export function createFakeActivityUploaders(context: StandInContext) {
  return {} as ActivityUploaders;
}
