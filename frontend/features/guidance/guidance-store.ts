import type { LatLon } from '@tarnway/core/geo/types';
import type { Waypoint } from '@tarnway/core/route/types';

/** A point that the user should head for, as seen from the latest fix. */
export interface GuidanceTarget {
  /** `join`: the route has not been joined yet. `rejoin`: the user has left it. `gap`: the start of the next segment. */
  reason: 'join' | 'rejoin' | 'gap';
  origin: LatLon;
  position: LatLon;
  distanceM: number;
  bearingDeg: number;
}

/** The remaining values refer to today's destination if one is chosen, otherwise to the end of the route. */
export interface GuidanceProgress {
  distanceAlongM: number;
  remainingM: number;
  /** Null if the route has no elevation. */
  remainingAscentM: number | null;
  remainingDescentM: number | null;
  remainingTimeS: number;
  arrivalTimeMs: number;
  /** The time of sunset, if arrival is later than that. */
  missedSunsetMs: number | null;
  /** `distanceM` is measured along the route. */
  nextWaypoint: { waypoint: Waypoint; distanceM: number } | null;
}

export interface GuidanceState {
  status: 'idle' | 'following' | 'paused';
  /** Null while idle, and for a backtrack. */
  routeId: string | null;
  routeName: string;
  /** Null while idle. */
  progress: GuidanceProgress | null;
  isOffRoute: boolean;
  target: GuidanceTarget | null;
}

export const IDLE_GUIDANCE_STATE: GuidanceState = {
  status: 'idle',
  routeId: null,
  routeName: '',
  progress: null,
  isOffRoute: false,
  target: null,
};
