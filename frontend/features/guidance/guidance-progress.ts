import { computeSunTimes } from '@tarnway/core/geo/sun';
import { findLastIndexAtMost } from '@tarnway/core/math/sorted-search';
import { estimateRemainingTimeS } from '@tarnway/core/route/pace';
import { measureEffort } from '@tarnway/core/route/route-elevation';
import type { WaypointPass } from './followed-route';
import type { GuidanceSession } from './guidance-session';

/** What is left between the user and a point ahead on the route. */
interface RemainingRoute {
  remainingM: number;
  /** Null if the route has no elevation. */
  remainingAscentM: number | null;
  remainingDescentM: number | null;
  remainingTimeS: number;
  arrivalTimeMs: number;
  /** The time of today's sunset, if arrival is later than that. */
  missedSunsetMs: number | null;
}

/** The remaining values refer to today's destination if one is chosen, otherwise to the end of the route. */
export interface GuidanceProgress extends RemainingRoute {
  distanceAlongM: number;
  distanceToEndM: number;
  /** `distanceM` is measured along the route. */
  nextWaypoint: (WaypointPass & { distanceM: number }) | null;
}

export interface DestinationChoice extends RemainingRoute {
  /** Null for the end of the route. */
  pass: WaypointPass | null;
}

const MAX_DESTINATION_COUNT = 100;

function measureRemainingRoute(
  session: GuidanceSession,
  destination: WaypointPass | null,
  nowMs: number,
): RemainingRoute {
  const { elevation, index } = session.route;
  const { position } = session.follower;
  const effort = measureEffort(elevation, position.distanceAlongM, destination?.distanceAlongM ?? index.lengthM);
  const remainingTimeS = estimateRemainingTimeS(session.pace, effort);
  const arrivalTimeMs = nowMs + remainingTimeS * 1000;
  const { sunsetMs } = computeSunTimes(position, nowMs);
  return {
    remainingM: effort.lengthM,
    remainingAscentM: elevation && effort.ascentM,
    remainingDescentM: elevation && effort.descentM,
    remainingTimeS,
    arrivalTimeMs,
    missedSunsetMs: sunsetMs !== null && arrivalTimeMs > sunsetMs ? sunsetMs : null,
  };
}

function listPassesAhead({ route, follower }: GuidanceSession, maxCount: number): WaypointPass[] {
  const startIndex = findLastIndexAtMost(route.passDistancesM, follower.position.distanceAlongM) + 1;
  return route.passes.slice(startIndex, startIndex + maxCount);
}

export function listDestinationChoices(session: GuidanceSession, nowMs: number): DestinationChoice[] {
  const passes = [...listPassesAhead(session, MAX_DESTINATION_COUNT), null];
  return passes.map((pass) => ({ pass, ...measureRemainingRoute(session, pass, nowMs) }));
}

export function computeProgress(session: GuidanceSession, nowMs: number): GuidanceProgress {
  const { index } = session.route;
  const { distanceAlongM } = session.follower.position;
  const [nextPass] = listPassesAhead(session, 1);
  return {
    ...measureRemainingRoute(session, session.destination, nowMs),
    distanceAlongM,
    distanceToEndM: index.lengthM - distanceAlongM,
    nextWaypoint: nextPass ? { ...nextPass, distanceM: nextPass.distanceAlongM - distanceAlongM } : null,
  };
}
