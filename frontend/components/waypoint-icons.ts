import type { WaypointKind } from '@tarnway/core/route/types';
import type { Tone } from '../styles/theme';
import type { IconName } from './Icon';

export const WAYPOINT_ICONS: Record<WaypointKind, IconName> = {
  poi: 'star',
  water: 'water',
  summit: 'triangle',
  other: 'flag',
};

export const WAYPOINT_TONES: Record<WaypointKind, Tone> = {
  poi: 'premium',
  water: 'action',
  summit: 'route',
  other: 'neutral',
};
