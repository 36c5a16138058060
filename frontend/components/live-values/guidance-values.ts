import { t } from 'i18next';
import { formatRelativeTime, formatTimeOfDay } from './time-formats';
import type { LiveValueDefinition } from './types';

export const GUIDANCE_VALUES = {
  remainingDistance: {
    icon: 'navigate',
    tone: 'route',
    formatValue: ({ guidance, formatter }) => formatter.formatDistance(guidance.progress?.remainingM ?? null),
    getMissingReason: () => 'notFollowing',
    formatDetail: ({ guidance }) => (guidance.isOffRoute ? t('liveValues.details.offRoute') : guidance.routeName),
  },
  remainingAscent: {
    icon: 'trending-up',
    tone: 'route',
    formatValue: ({ guidance, formatter }) => formatter.formatShortLength(guidance.progress?.remainingAscentM ?? null),
    getMissingReason: ({ guidance }) => (guidance.progress ? 'noElevation' : 'notFollowing'),
  },
  nextWaypoint: {
    icon: 'flag',
    tone: 'route',
    formatValue: ({ guidance, formatter }) =>
      formatter.formatDistance(guidance.progress?.nextWaypoint?.distanceM ?? null),
    getMissingReason: ({ guidance }) => (guidance.progress ? 'noWaypoint' : 'notFollowing'),
    formatDetail: ({ guidance }) => guidance.progress?.nextWaypoint?.waypoint.name ?? null,
  },
  arrivalTime: {
    icon: 'hourglass',
    tone: 'route',
    formatValue: ({ guidance }) => formatTimeOfDay(guidance.progress?.arrivalTimeMs ?? null),
    getMissingReason: () => 'notFollowing',
    formatDetail({ guidance: { progress }, nowMs }) {
      if (!progress) return null;
      if (progress.missedSunsetMs !== null) return t('liveValues.details.afterSunset');
      return formatRelativeTime(nowMs + progress.remainingTimeS * 1000, nowMs);
    },
  },
} satisfies Record<string, LiveValueDefinition>;
