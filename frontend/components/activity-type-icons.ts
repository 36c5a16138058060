import type { ActivityType } from '@tarnway/core/track/types';
import type { IconName } from './Icon';

export const ACTIVITY_TYPE_ICONS: Record<ActivityType, IconName> = {
  hike: 'footsteps',
  run: 'walk',
  bike: 'bicycle',
  other: 'compass',
};
