import { getStatistics } from '@tarnway/core/track/statistics';
import { addDays } from 'date-fns/addDays';
import { addMonths } from 'date-fns/addMonths';
import { isSameDay } from 'date-fns/isSameDay';
import { startOfISOWeek } from 'date-fns/startOfISOWeek';
import { startOfMonth } from 'date-fns/startOfMonth';
import type { ActivityRepository } from '../../database/activity-repository';
import type { Activity } from '../../database/track-repository';
import type { SavedActivity } from './types';

const PAGE_ACTIVITY_COUNT = 30;
const DAYS_PER_WEEK = 7;

/** The activities of a page that started in one month of the phone's time zone. */
export interface ActivityMonth {
  monthStartMs: number;
  /** Counts the whole month, which can continue on another page. */
  activityCount: number;
  activities: SavedActivity[];
}

export interface ActivityPage {
  months: ActivityMonth[];
  /** Null on the last page. */
  nextOffset: number | null;
}

export interface WeekTotals {
  distanceM: number;
  durationS: number;
  ascentM: number;
  /** Monday to Sunday. */
  days: { dayStartMs: number; distanceM: number }[];
}

export function toSavedActivity({
  id,
  name,
  type,
  startedAtMs,
  endedAtMs,
  thumbnail,
  accumulator,
}: Activity): SavedActivity {
  return { id, name, type, startedAtMs, endedAtMs, thumbnail, statistics: getStatistics(accumulator) };
}

function sumStatistic(activities: SavedActivity[], name: 'distanceM' | 'durationS' | 'ascentM'): number {
  return activities.reduce((sum, activity) => sum + activity.statistics[name], 0);
}

export function createActivityList(activityRepository: ActivityRepository) {
  /** Newest first. */
  async function listActivities(offset = 0, limit = PAGE_ACTIVITY_COUNT): Promise<SavedActivity[]> {
    return (await activityRepository.listSaved(offset, limit)).map(toSavedActivity);
  }

  async function readActivityPage(offset: number): Promise<ActivityPage> {
    const activities = await listActivities(offset);
    const months: ActivityMonth[] = [];
    for (const activity of activities) {
      const monthStartMs = startOfMonth(activity.startedAtMs).getTime();
      if (months.at(-1)?.monthStartMs !== monthStartMs) {
        const activityCount = await activityRepository.countSavedBetween(
          monthStartMs,
          addMonths(monthStartMs, 1).getTime(),
        );
        months.push({ monthStartMs, activityCount, activities: [] });
      }
      months.at(-1)?.activities.push(activity);
    }
    return { months, nextOffset: activities.length === PAGE_ACTIVITY_COUNT ? offset + PAGE_ACTIVITY_COUNT : null };
  }

  /** The totals of the week that contains `timeMs`. An activity counts on the day of its start. */
  async function readWeekTotals(timeMs: number): Promise<WeekTotals> {
    const weekStartMs = startOfISOWeek(timeMs).getTime();
    const rows = await activityRepository.listSavedBetween(weekStartMs, addDays(weekStartMs, DAYS_PER_WEEK).getTime());
    const activities = rows.map(toSavedActivity);
    return {
      distanceM: sumStatistic(activities, 'distanceM'),
      durationS: sumStatistic(activities, 'durationS'),
      ascentM: sumStatistic(activities, 'ascentM'),
      days: Array.from({ length: DAYS_PER_WEEK }, (_, dayIndex) => {
        const dayStartMs = addDays(weekStartMs, dayIndex).getTime();
        const dayActivities = activities.filter((activity) => isSameDay(activity.startedAtMs, dayStartMs));
        return { dayStartMs, distanceM: sumStatistic(dayActivities, 'distanceM') };
      }),
    };
  }

  return { listActivities, readActivityPage, readWeekTotals };
}
