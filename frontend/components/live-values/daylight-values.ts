import { computeSunTimes, type SunTimes } from '@tarnway/core/geo/sun';
import type { LiveSources } from '../../features/live-values/live-source-store';
import { findGpsProblem } from './missing-reasons';
import { formatRelativeTime, formatTimeOfDay } from './time-formats';
import type { LiveValueDefinition } from './types';

/** The last known position is precise enough, so the times outlast a loss of signal. */
function selectSunTimes({ location: { fix }, nowMs }: LiveSources): SunTimes | null {
  return fix && computeSunTimes(fix, nowMs);
}

function defineSunEvent(
  eventKey: 'sunriseMs' | 'sunsetMs',
  appearance: Pick<LiveValueDefinition, 'icon' | 'tone'>,
): LiveValueDefinition {
  const selectEventMs = (sources: LiveSources) => selectSunTimes(sources)?.[eventKey] ?? null;
  return {
    ...appearance,
    formatValue: (inputs) => formatTimeOfDay(selectEventMs(inputs)),
    getMissingReason(inputs) {
      const sunTimes = selectSunTimes(inputs);
      if (!sunTimes) return findGpsProblem(inputs) ?? 'noSignal';
      return sunTimes.isPolarDay ? 'polarDay' : 'polarNight';
    },
    formatDetail(inputs) {
      const eventMs = selectEventMs(inputs);
      return eventMs === null ? null : formatRelativeTime(eventMs, inputs.nowMs);
    },
  };
}

export const DAYLIGHT_VALUES = {
  timeOfDay: { icon: 'watch', tone: 'action', formatValue: ({ nowMs }) => formatTimeOfDay(nowMs) },
  sunrise: defineSunEvent('sunriseMs', { icon: 'sunny', tone: 'premium' }),
  sunset: defineSunEvent('sunsetMs', { icon: 'moon', tone: 'premium' }),
} satisfies Record<string, LiveValueDefinition>;
