import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import { format } from 'date-fns/format';
import { isSameDay } from 'date-fns/isSameDay';
import { isSameYear } from 'date-fns/isSameYear';
import { t } from 'i18next';
import type { SavedActivity } from '../../features/activities/types';
import { formatClockTime } from '../../i18n/formatter';

export function formatMonth(timeMs: number, nowMs: number): string {
  return format(timeMs, isSameYear(timeMs, nowMs) ? 'MMMM' : 'MMMM y');
}

/** Today, Yesterday, a weekday within the last week, and otherwise the date. */
export function formatRelativeDay(timeMs: number, nowMs: number): string {
  const dayCount = differenceInCalendarDays(nowMs, timeMs);
  if (dayCount === 0) return t('activities.today');
  if (dayCount === 1) return t('activities.yesterday');
  return format(timeMs, dayCount > 0 && dayCount < 7 ? 'EEEE' : 'MMM d');
}

export function formatPeriod(
  { startedAtMs, endedAtMs }: Pick<SavedActivity, 'startedAtMs' | 'endedAtMs'>,
  nowMs: number,
): string {
  const values = {
    day: format(startedAtMs, isSameYear(startedAtMs, nowMs) ? 'EEE, MMM d' : 'MMM d, y'),
    start: formatClockTime(startedAtMs),
    endDay: format(endedAtMs, 'MMM d'),
    end: formatClockTime(endedAtMs),
  };
  return isSameDay(startedAtMs, endedAtMs)
    ? t('activities.detail.period', values)
    : t('activities.detail.longPeriod', values);
}
