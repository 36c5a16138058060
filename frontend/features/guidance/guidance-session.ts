import { ON_ROUTE_STATE } from '@tarnway/core/route/off-route-rule';
import { INITIAL_PACE, updatePace, type Pace } from '@tarnway/core/route/pace';
import {
  ARRIVAL_RADIUS_M,
  createFollowerState,
  followRoute,
  type FollowerState,
  type GuidanceTarget,
  type RouteAlert,
} from '@tarnway/core/route/route-follower';
import { reverseRouteLine } from '@tarnway/core/route/route-line';
import type { Waypoint } from '@tarnway/core/route/types';
import type { WaypointDistance } from '@tarnway/core/route/waypoint-proximity';
import type { Fix } from '@tarnway/core/track/types';
import type { Settings } from '../settings/settings-schema';
import { buildFollowedRoute, indexWaypoints, type FollowedRoute, type WaypointPass } from './followed-route';

/** What survives a restart. It is stored as JSON, so an incompatible change needs a migration. */
export interface GuidanceCheckpoint {
  /** Null for a backtrack. */
  routeId: string | null;
  /** Whether the user follows the stored line from its end. */
  isReversed: boolean;
  isReverseDeclined: boolean;
  isPaused: boolean;
  follower: FollowerState;
  pace: Pace;
  alertedWaypointIds: string[];
  /** Today's destination. Null means the end of the route. */
  destination: WaypointPass | null;
  hasWarnedOfSunset: boolean;
  target: GuidanceTarget | null;
  /** The latest waypoint alert, while its banner is shown. */
  announcement: { waypoint: Waypoint; timeMs: number } | null;
}

export interface GuidanceSession extends GuidanceCheckpoint {
  route: FollowedRoute;
}

export type GuidanceAlert = RouteAlert | ({ type: 'waypoint' } & WaypointDistance);

const ANNOUNCEMENT_DURATION_MS = 45_000;
/** A user who continues this far past today's destination is heading for the end of the route again. */
const DESTINATION_PASSED_M = 200;

export function createSession(routeId: string | null, route: FollowedRoute): GuidanceSession {
  return {
    routeId,
    route,
    isReversed: false,
    isReverseDeclined: false,
    isPaused: false,
    follower: createFollowerState(route.index),
    pace: INITIAL_PACE,
    alertedWaypointIds: [],
    destination: null,
    hasWarnedOfSunset: false,
    target: null,
    announcement: null,
  };
}

/** Applies one accurate fix. */
export function advanceSession(
  previous: GuidanceSession,
  fix: Fix,
  { offRouteM, poiRadiusM }: Settings,
): { session: GuidanceSession; alerts: GuidanceAlert[] } {
  const { route, destination, announcement, alertedWaypointIds } = previous;
  const { state: follower, target, alerts } = followRoute(route.index, previous.follower, fix, offRouteM);
  const { distanceAlongM } = follower.position;
  const session = { ...previous, follower, target };
  if (follower.hasJoined)
    session.pace = updatePace(previous.pace, { timeMs: fix.timeMs, distanceAlongM }, route.elevation);
  if (destination && distanceAlongM > destination.distanceAlongM + DESTINATION_PASSED_M) session.destination = null;
  if (announcement && Math.abs(fix.timeMs - announcement.timeMs) > ANNOUNCEMENT_DURATION_MS)
    session.announcement = null;

  const reached = route
    .findWaypoints(fix, poiRadiusM)
    .filter(({ waypoint }) => !alertedWaypointIds.includes(waypoint.id));
  if (reached[0]) {
    session.alertedWaypointIds = alertedWaypointIds.concat(reached.map(({ waypoint }) => waypoint.id));
    session.announcement = { waypoint: reached[0].waypoint, timeMs: fix.timeMs };
  }
  return { session, alerts: [...alerts, ...reached.map((entry) => ({ type: 'waypoint' as const, ...entry }))] };
}

export function isDestinationReached({ destination, follower }: GuidanceSession): boolean {
  if (!destination || !follower.hasJoined) return false;
  return follower.position.distanceAlongM >= destination.distanceAlongM - ARRIVAL_RADIUS_M;
}

/** A pause at today's destination ends the day, so it also clears the destination. */
export function pauseSession(session: GuidanceSession): GuidanceSession {
  const follower = { ...session.follower, offRoute: ON_ROUTE_STATE };
  const destination = isDestinationReached(session) ? null : session.destination;
  return { ...session, isPaused: true, follower, destination, target: null, announcement: null };
}

export function muteSession(session: GuidanceSession, isMuted: boolean): GuidanceSession {
  return { ...session, follower: { ...session.follower, offRoute: { ...session.follower.offRoute, isMuted } } };
}

/** Turns the direction of travel around at the user's position. Waypoints that have alerted stay silent. */
export function reverseSession(session: GuidanceSession): GuidanceSession {
  const { name, index, waypoints } = session.route;
  const { position, hasJoined, offRoute } = session.follower;
  const route = buildFollowedRoute(name, reverseRouteLine(index), waypoints);
  const follower = createFollowerState(route.index, hasJoined ? index.lengthM - position.distanceAlongM : 0);
  return {
    ...session,
    route,
    isReversed: !session.isReversed,
    isReverseDeclined: false,
    follower: { ...follower, hasJoined, offRoute },
    pace: { ...session.pace, lastSample: null },
    destination: null,
  };
}

/** Today's destination moves with its waypoint, and is cleared if the waypoint is deleted. */
export function replaceWaypoints(session: GuidanceSession, waypoints: Waypoint[]): GuidanceSession {
  const route = { ...session.route, ...indexWaypoints(session.route.index, waypoints) };
  const measureShiftM = (pass: WaypointPass) =>
    Math.abs(pass.distanceAlongM - (session.destination?.distanceAlongM ?? 0));
  const [destination = null] = route.passes
    .filter(({ waypoint }) => waypoint.id === session.destination?.waypoint.id)
    .sort((first, second) => measureShiftM(first) - measureShiftM(second));
  return { ...session, route, destination, announcement: null };
}
