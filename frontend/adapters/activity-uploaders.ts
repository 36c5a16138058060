// SKELETON
import type { ActivityUploaders } from '../services/activity-uploader';

export function createActivityUploaders(dependencies: object): ActivityUploaders {
  return {} as ActivityUploaders;
}
