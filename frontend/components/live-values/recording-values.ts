import type { ActivityStatistics } from '@tarnway/core/track/types';
import { t } from 'i18next';
import {
  createMeasurement,
  formatDuration,
  formatQuantity,
  MISSING_VALUE,
  type Measurement,
} from '../../i18n/formatter';
import { findRecordingProblem } from './missing-reasons';
import type { LiveInputs, LiveValueDefinition, MissingReason } from './types';

function getMissingReason(inputs: LiveInputs): MissingReason {
  return findRecordingProblem(inputs) ?? 'notMoving';
}

function getMissingSlopeReason(inputs: LiveInputs): MissingReason {
  return findRecordingProblem(inputs) ?? (inputs.recording.ele === null ? 'noElevation' : 'notMoving');
}

/** Defines a value that exists whenever a recording does, also while it is paused. */
function defineStatistic(
  appearance: Pick<LiveValueDefinition, 'icon' | 'tone' | 'formatDetail'>,
  formatStatistic: (statistics: ActivityStatistics, inputs: LiveInputs) => Measurement,
): LiveValueDefinition {
  return {
    ...appearance,
    getMissingReason,
    formatValue(inputs) {
      const { statistics } = inputs.recording;
      return statistics ? formatStatistic(statistics, inputs) : createMeasurement(MISSING_VALUE);
    },
  };
}

function formatMovingTimeDetail({ recording: { statistics } }: LiveInputs): string | null {
  return statistics && t('liveValues.details.moving', { duration: formatDuration(statistics.movingTimeS) });
}

export const RECORDING_VALUES = {
  duration: defineStatistic({ icon: 'time', tone: 'action', formatDetail: formatMovingTimeDetail }, (_, inputs) =>
    createMeasurement(formatDuration(inputs.recording.elapsedS)),
  ),
  movingTime: defineStatistic({ icon: 'stopwatch', tone: 'action' }, ({ movingTimeS }) =>
    createMeasurement(formatDuration(movingTimeS)),
  ),
  distance: defineStatistic({ icon: 'resize', tone: 'action' }, ({ distanceM }, { formatter }) =>
    formatter.formatDistance(distanceM, 2),
  ),
  avgSpeed: defineStatistic({ icon: 'speedometer-outline', tone: 'action' }, ({ avgSpeed }, { formatter }) =>
    formatter.formatSpeed(avgSpeed),
  ),
  maxSpeed: defineStatistic({ icon: 'rocket', tone: 'record' }, ({ maxSpeed }, { formatter }) =>
    formatter.formatSpeed(maxSpeed),
  ),
  avgPace: defineStatistic({ icon: 'footsteps', tone: 'action' }, ({ avgSpeed }, { formatter }) =>
    formatter.formatPace(avgSpeed),
  ),
  ascent: defineStatistic({ icon: 'trending-up', tone: 'success' }, ({ ascentM }, { formatter }) =>
    formatter.formatShortLength(ascentM),
  ),
  descent: defineStatistic({ icon: 'trending-down', tone: 'success' }, ({ descentM }, { formatter }) =>
    formatter.formatShortLength(descentM),
  ),
  gradient: {
    icon: 'analytics',
    tone: 'success',
    formatValue: ({ recording: { gradient } }) => formatQuantity(gradient === null ? null : gradient * 100, '%'),
    getMissingReason: getMissingSlopeReason,
    trend: { selectSample: ({ recording }) => recording.gradient, minSpan: 0.1 },
  },
  verticalSpeed: {
    icon: 'swap-vertical',
    tone: 'success',
    formatValue({ recording: { verticalSpeedMps }, formatter }) {
      const { value, unit } = formatter.formatShortLength(verticalSpeedMps === null ? null : verticalSpeedMps * 3600);
      return createMeasurement(value, t('liveValues.perHour', { unit }));
    },
    getMissingReason: getMissingSlopeReason,
    trend: { selectSample: ({ recording }) => recording.verticalSpeedMps, minSpan: 0.1 },
  },
} satisfies Record<string, LiveValueDefinition>;
