import { computeBearingDeg, computeDistanceM } from '../geo/sphere';
import type { LatLon } from '../geo/types';
import { findLastIndexAtMost } from '../math/sorted-search';
import type { Fix } from '../track/types';
import { applyOffRouteRule, isOffRoute, ON_ROUTE_STATE, type OffRouteState } from './off-route-rule';
import { createMatcherState, matchProgress, type MatcherState } from './progress-matcher';
import {
  getEdgePosition,
  getRoutePosition,
  projectOntoRoute,
  type RoutePosition,
  type RouteProjection,
  type SegmentIndex,
} from './segment-index';

/** A point that the user should head for, as seen from `origin`. */
export interface GuidanceTarget {
  /** `join`: the route has not been joined yet. `rejoin`: the user has left it. `gap`: the next segment starts there. */
  reason: 'join' | 'rejoin' | 'gap';
  origin: LatLon;
  position: LatLon;
  distanceM: number;
  bearingDeg: number;
}

/** JSON-serializable, so that guidance continues after a restart. */
export interface FollowerState {
  matcher: MatcherState;
  offRoute: OffRouteState;
  /** The last position matched on the route. It stays there while the user is off the route. */
  position: RoutePosition;
  hasJoined: boolean;
  /**
   * True from joining at the end of the route until the user is well along it. Meanwhile switchbacks that are walked
   * backward can match their neighboring legs forward, which is neither progress nor an arrival.
   */
  isLeavingEnd: boolean;
  /** False until the user has been on the route away from its end, so that starting there is no arrival. */
  canArrive: boolean;
  hasArrived: boolean;
  isMovingBackward: boolean;
}

export type RouteAlert = { type: 'offRoute'; target: GuidanceTarget } | { type: 'onRoute' } | { type: 'arrival' };

export const ARRIVAL_RADIUS_M = 25;
const MAX_ARRIVAL_OFFSET_M = 50;
/** A recorded route often ends with this much GPS noise around one spot. */
const MAX_ARRIVAL_REMAINING_M = 200;
/** Guidance resumes for a user who is on the route this far from its end again, as on a second lap. */
const ARRIVAL_RESET_M = 200;
const DEPARTURE_M = 100;
/** The way to the start of a loop often follows its last stretch, and that is no arrival. */
const LOOP_DEPARTURE_M = 300;
const END_JOIN_RADIUS_M = 50;
const END_DEPARTURE_M = 1000;
const BACKWARD_THRESHOLD_M = 100;
const GAP_APPROACH_M = 50;
/** A shorter gap, as a pause in a recording leaves, needs no directions. */
const MIN_GAP_M = 25;

export function createFollowerState(index: SegmentIndex, distanceAlongM = 0): FollowerState {
  return {
    matcher: createMatcherState(distanceAlongM),
    offRoute: ON_ROUTE_STATE,
    position: getRoutePosition(index, distanceAlongM),
    hasJoined: false,
    isLeavingEnd: false,
    canArrive: false,
    hasArrived: false,
    isMovingBackward: false,
  };
}

function isAwayFromEnd(index: SegmentIndex, position: RoutePosition): boolean {
  const distanceFromEndsM = Math.min(position.distanceAlongM, index.lengthM - position.distanceAlongM);
  if (distanceFromEndsM >= index.lengthM / 4) return true;
  const end = getRoutePosition(index, index.lengthM);
  const isLoop = computeDistanceM(getRoutePosition(index, 0), end) < DEPARTURE_M;
  return computeDistanceM(position, end) >= DEPARTURE_M && (!isLoop || distanceFromEndsM >= LOOP_DEPARTURE_M);
}

function hasReachedEnd(index: SegmentIndex, previous: FollowerState, projection: RouteProjection): boolean {
  const remainingM = index.lengthM - projection.distanceAlongM;
  const distanceToEndM = computeDistanceM(projection, getRoutePosition(index, index.lengthM));
  if (previous.hasArrived) return distanceToEndM <= ARRIVAL_RESET_M;
  if (!previous.canArrive || remainingM > Math.min(MAX_ARRIVAL_REMAINING_M, index.lengthM / 2)) return false;
  return distanceToEndM <= ARRIVAL_RADIUS_M && projection.offsetM <= MAX_ARRIVAL_OFFSET_M;
}

function isLeavingRouteEnd(index: SegmentIndex, previous: FollowerState, position: RoutePosition): boolean {
  if (index.lengthM - position.distanceAlongM >= Math.min(END_DEPARTURE_M, index.lengthM / 2)) return false;
  if (previous.hasJoined) return previous.isLeavingEnd;
  return computeDistanceM(position, getRoutePosition(index, index.lengthM)) <= END_JOIN_RADIUS_M;
}

function advanceProgress(
  index: SegmentIndex,
  previous: FollowerState,
  fix: Fix,
  projections: [RouteProjection, ...RouteProjection[]],
): FollowerState {
  const { match, state: matcher } = matchProgress(index, previous.matcher, fix, projections);
  const isLeavingEnd = isLeavingRouteEnd(index, previous, match.projection);
  const remainingM = index.lengthM - match.distanceAlongM;
  const backwardM = Math.max(match.backwardM, match.lostProgressM);
  return {
    ...previous,
    matcher,
    position: match.projection,
    hasJoined: true,
    isLeavingEnd,
    canArrive: previous.canArrive || (!isLeavingEnd && isAwayFromEnd(index, match.projection)),
    hasArrived: hasReachedEnd(index, previous, match.projection),
    isMovingBackward: isLeavingEnd
      ? previous.isMovingBackward || remainingM >= BACKWARD_THRESHOLD_M
      : backwardM >= BACKWARD_THRESHOLD_M,
  };
}

/** Returns the start of the next segment if `position` is at a gap, otherwise null. */
function findGapEnd(index: SegmentIndex, position: RoutePosition): LatLon | null {
  const { segmentStartIndexes } = index;
  const nextStartIndex = segmentStartIndexes[findLastIndexAtMost(segmentStartIndexes, position.edgeIndex) + 1];
  if (nextStartIndex === undefined) return null;
  const gapEnd = getEdgePosition(index, nextStartIndex);
  if (gapEnd.distanceAlongM - position.distanceAlongM > GAP_APPROACH_M) return null;
  return computeDistanceM(getEdgePosition(index, nextStartIndex - 1), gapEnd) >= MIN_GAP_M ? gapEnd : null;
}

function createTarget(reason: GuidanceTarget['reason'], origin: LatLon, position: LatLon): GuidanceTarget {
  const distanceM = computeDistanceM(origin, position);
  return { reason, origin, position, distanceM, bearingDeg: computeBearingDeg(origin, position) };
}

function findTarget(index: SegmentIndex, state: FollowerState, fix: Fix, nearest: LatLon): GuidanceTarget {
  if (!state.hasJoined) return createTarget('join', fix, nearest);
  const gapEnd = findGapEnd(index, state.position);
  return gapEnd ? createTarget('gap', fix, gapEnd) : createTarget('rejoin', fix, nearest);
}

/** In a gap, true only if the distance to the next segment exceeds the length of the gap by `offRouteM`. */
function canRepeatAlert(target: GuidanceTarget, lastPosition: LatLon, offRouteM: number): boolean {
  if (target.reason !== 'gap') return target.reason === 'rejoin';
  return target.distanceM > computeDistanceM(lastPosition, target.position) + offRouteM;
}

/** Applies one accurate fix. After arrival, leaving the route raises no alert. */
export function followRoute(
  index: SegmentIndex,
  previous: FollowerState,
  fix: Fix,
  offRouteM: number,
): { state: FollowerState; target: GuidanceTarget | null; alerts: RouteAlert[] } {
  const projections = projectOntoRoute(index, fix, previous.position.edgeIndex);
  const offsetRatio = projections[0].offsetM / offRouteM;
  const state = offsetRatio > 1 ? previous : advanceProgress(index, previous, fix, projections);
  if (state.hasArrived) {
    const alerts: RouteAlert[] = previous.hasArrived ? [] : [{ type: 'arrival' }];
    return { state: { ...state, offRoute: ON_ROUTE_STATE }, target: null, alerts };
  }

  const target = findTarget(index, state, fix, projections[0]);
  const { state: offRoute, alertType } = applyOffRouteRule(previous.offRoute, {
    timeMs: fix.timeMs,
    offsetRatio,
    canRepeat: canRepeatAlert(target, state.position, offRouteM),
  });
  return {
    state: { ...state, offRoute },
    target: isOffRoute(offRoute) || target.reason === 'gap' ? target : null,
    alerts: alertType ? [{ type: alertType, target }] : [],
  };
}
