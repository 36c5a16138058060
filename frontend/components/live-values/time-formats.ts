import { t } from 'i18next';
import {
  createMeasurement,
  formatClockTime,
  formatTimeSpan,
  MISSING_VALUE,
  type Measurement,
} from '../../i18n/formatter';

/** A suffix such as `PM` becomes the unit. */
export function formatTimeOfDay(timeMs: number | null): Measurement {
  if (timeMs === null) return createMeasurement(MISSING_VALUE);
  const text = formatClockTime(timeMs);
  const [, digits = text, suffix] = /^([\d:.]+)\s(\D+)$/.exec(text) ?? [];
  return createMeasurement(digits, suffix);
}

export function formatRelativeTime(timeMs: number, nowMs: number): string {
  const timeSpan = formatTimeSpan(Math.abs(timeMs - nowMs) / 1000);
  return t(timeMs <= nowMs ? 'liveValues.details.past' : 'liveValues.details.future', { timeSpan });
}
