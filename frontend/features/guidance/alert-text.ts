import { getCompassPoint, normalizeSignedDeg } from '@tarnway/core/geo/angle';
import type { GuidanceTarget } from '@tarnway/core/route/route-follower';
import type { Waypoint } from '@tarnway/core/route/types';
import type { Course } from '@tarnway/core/track/course-tracker';
import { t } from 'i18next';
import { createFormatter, formatClockTime, type Units } from '../../i18n/formatter';
import type { Alert } from '../alerts/alerts-controller';
import { formatSpokenDistance } from '../alerts/spoken-text';
import type { GuidanceAlert } from './guidance-session';

/** Off route, back on route and arrival replace each other in the notification shade. */
export const ROUTE_NOTIFICATION_ID = 'guidance-route';

export function getWaypointLabel({ name, kind }: Waypoint): string {
  return name || t(`guidance.waypointKinds.${kind}`);
}

export function describeTarget({ reason, distanceM, bearingDeg }: GuidanceTarget, units: Units) {
  return {
    title: t(`guidance.targets.${reason}.title`, { distance: createFormatter(units).formatDistance(distanceM).text }),
    body: t(`guidance.targets.${reason}.body`, { direction: t(`common.directions.${getCompassPoint(bearingDeg)}`) }),
  };
}

/** Left and right have a meaning only while the user moves. */
function describeDirection(bearingDeg: number, { headingDeg, isMoving }: Course): string {
  if (headingDeg === null || !isMoving) {
    return t('guidance.directions.compass', { direction: t(`common.directions.${getCompassPoint(bearingDeg)}`) });
  }
  const turnDeg = normalizeSignedDeg(bearingDeg - headingDeg);
  if (Math.abs(turnDeg) < 45) return t('guidance.directions.ahead');
  if (Math.abs(turnDeg) > 135) return t('guidance.directions.behind');
  return t(turnDeg < 0 ? 'guidance.directions.left' : 'guidance.directions.right');
}

export function describeAlert(alert: GuidanceAlert, routeName: string, units: Units, course: Course): Alert {
  const { type } = alert;
  if (type === 'waypoint') {
    const name = getWaypointLabel(alert.waypoint);
    return {
      type,
      title: t('guidance.waypointIn', { name, distance: createFormatter(units).formatDistance(alert.distanceM).text }),
      body: alert.waypoint.note || routeName,
      spokenText: t('guidance.waypointIn', { name, distance: formatSpokenDistance(alert.distanceM, units) }),
    };
  }
  if (type !== 'offRoute') {
    return { type, notificationId: ROUTE_NOTIFICATION_ID, title: t(`guidance.${type}`), body: routeName };
  }
  const spokenText = t(`guidance.targets.${alert.target.reason}.spoken`, {
    distance: formatSpokenDistance(alert.target.distanceM, units),
    direction: describeDirection(alert.target.bearingDeg, course),
  });
  return { type, notificationId: ROUTE_NOTIFICATION_ID, spokenText, ...describeTarget(alert.target, units) };
}

export function describeSunsetAlert(destination: Waypoint, sunsetMs: number): Alert {
  return {
    type: 'warning',
    notificationId: 'guidance-sunset',
    title: t('guidance.sunset.alertTitle', { name: getWaypointLabel(destination) }),
    body: t('guidance.sunset.alertBody', { time: formatClockTime(sunsetMs) }),
  };
}
