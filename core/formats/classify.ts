import type { WaypointKind } from '../route/types';
import { normalizeName } from '../text/normalize-text';
import type { ActivityType } from '../track/types';

const WAYPOINT_KIND_PATTERNS: [WaypointKind, RegExp][] = [
  ['water', /\b(water|spring|fountain)\b/i],
  ['summit', /\b(summit|peak)\b/i],
  ['other', /\bother\b/i],
];

/** The numbers are Strava's activity types. */
const ACTIVITY_TYPE_PATTERNS: [ActivityType, RegExp][] = [
  ['run', /run|jog|^9$/i],
  ['bike', /bik|cycl|ride|mtb|^1$/i],
  ['hike', /hik|walk|trek|mountaineer|^(4|10)$/i],
  ['other', /^other$/i],
];

/** `category` is the symbol, type or tag that a file gives a waypoint. */
export function classifyWaypoint(category: string): WaypointKind {
  const words = normalizeName(category).replace(/_/g, ' ');
  return WAYPOINT_KIND_PATTERNS.find(([, pattern]) => pattern.test(words))?.[0] ?? 'poi';
}

export function classifyActivity(sport: string): ActivityType | null {
  return ACTIVITY_TYPE_PATTERNS.find(([, pattern]) => pattern.test(sport.trim()))?.[0] ?? null;
}
