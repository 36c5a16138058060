import { formatDecimalPosition } from '@tarnway/core/geo/format-degrees';
import { t } from 'i18next';
import type { LiveSources } from '../../features/live-values/live-source-store';
import { selectCurrentFix } from '../../features/location/location-state';
import { formatHeading } from '../../i18n/format-bearing';
import { createMeasurement, MISSING_VALUE } from '../../i18n/formatter';
import { findGpsProblem } from './missing-reasons';
import type { LiveValueDefinition } from './types';

function selectSpeedMps({ recording, sensors, location }: LiveSources): number | null {
  return sensors.values.speedSensor ?? recording.speedMps ?? selectCurrentFix(location)?.speedMps ?? null;
}

function selectElevationM({ recording, location }: LiveSources): number | null {
  const fix = selectCurrentFix(location);
  if (!fix) return null;
  return recording.status === 'recording' ? (recording.ele ?? fix.ele) : fix.ele;
}

export const POSITION_VALUES = {
  speed: {
    icon: 'speedometer',
    tone: 'action',
    formatValue: (inputs) => inputs.formatter.formatSpeed(selectSpeedMps(inputs)),
    getMissingReason: (inputs) => findGpsProblem(inputs) ?? 'notMoving',
    formatSummary: ({ recording: { statistics }, formatter: { formatSpeed } }) =>
      statistics && { average: formatSpeed(statistics.avgSpeed), maximum: formatSpeed(statistics.maxSpeed) },
    trend: { selectSample: selectSpeedMps, minSpan: 1 },
  },
  pace: {
    icon: 'walk',
    tone: 'action',
    formatValue: (inputs) => inputs.formatter.formatPace(selectSpeedMps(inputs)),
    getMissingReason: (inputs) => findGpsProblem(inputs) ?? 'notMoving',
  },
  elevation: {
    icon: 'triangle',
    tone: 'success',
    formatValue: (inputs) => inputs.formatter.formatShortLength(selectElevationM(inputs)),
    getMissingReason: (inputs) => findGpsProblem(inputs) ?? 'noElevation',
    formatDetail: ({ recording: { statistics }, formatter }) =>
      statistics && t('liveValues.details.climbed', { ascent: formatter.formatShortLength(statistics.ascentM).text }),
    trend: { selectSample: selectElevationM, minSpan: 20 },
  },
  heading: {
    icon: 'compass',
    tone: 'premium',
    // The direction of travel is unaffected by the magnet in a phone mount.
    formatValue: ({ location, compassHeadingDeg }) =>
      formatHeading(location.isMoving ? location.headingDeg : compassHeadingDeg),
    getMissingReason: (inputs) => findGpsProblem(inputs) ?? 'notMoving',
  },
  coordinates: {
    icon: 'location',
    tone: 'route',
    formatValue({ location }) {
      const fix = selectCurrentFix(location);
      return createMeasurement(fix ? formatDecimalPosition(fix) : MISSING_VALUE);
    },
    getMissingReason: (inputs) => findGpsProblem(inputs) ?? 'noSignal',
  },
  accuracy: {
    icon: 'cellular',
    tone: 'success',
    formatValue: ({ location, formatter }) =>
      formatter.formatShortLength(selectCurrentFix(location)?.accuracyM ?? null),
    getMissingReason: (inputs) => findGpsProblem(inputs) ?? 'noSignal',
  },
} satisfies Record<string, LiveValueDefinition>;
