import { isOffRoute } from '@tarnway/core/route/off-route-rule';
import type { GuidanceTarget } from '@tarnway/core/route/route-follower';
import type { RoutePosition } from '@tarnway/core/route/segment-index';
import type { Waypoint } from '@tarnway/core/route/types';
import type { FollowedRoute, WaypointPass } from './followed-route';
import { computeProgress, type GuidanceProgress } from './guidance-progress';
import { isDestinationReached, type GuidanceSession } from './guidance-session';

export interface GuidanceState {
  status: 'idle' | 'following' | 'paused';
  /** Null while idle, and for a backtrack. */
  routeId: string | null;
  routeName: string;
  /** Null while idle and while the route loads after a restart, as are `position` and `progress`. */
  route: FollowedRoute | null;
  position: RoutePosition | null;
  progress: GuidanceProgress | null;
  destination: WaypointPass | null;
  isOffRoute: boolean;
  isMuted: boolean;
  target: GuidanceTarget | null;
  announcedWaypoint: Waypoint | null;
  isReverseOffered: boolean;
  arrival: 'routeEnd' | 'destination' | null;
}

export const IDLE_GUIDANCE_STATE: GuidanceState = {
  status: 'idle',
  routeId: null,
  routeName: '',
  route: null,
  position: null,
  progress: null,
  destination: null,
  isOffRoute: false,
  isMuted: false,
  target: null,
  announcedWaypoint: null,
  isReverseOffered: false,
  arrival: null,
};

function getArrival(session: GuidanceSession): GuidanceState['arrival'] {
  if (session.follower.hasArrived) return 'routeEnd';
  return isDestinationReached(session) ? 'destination' : null;
}

export function buildGuidanceState(session: GuidanceSession, nowMs: number): GuidanceState {
  const { route, follower } = session;
  const progress = computeProgress(session, nowMs);
  return {
    status: session.isPaused ? 'paused' : 'following',
    routeId: session.routeId,
    routeName: route.name,
    route,
    position: follower.position,
    progress,
    destination: session.destination,
    isOffRoute: isOffRoute(follower.offRoute),
    isMuted: follower.offRoute.isMuted,
    target: session.target,
    announcedWaypoint: session.announcement?.waypoint ?? null,
    isReverseOffered: follower.isMovingBackward && !session.isReverseDeclined,
    arrival: getArrival(session),
  };
}
