import type { ActivityStatistics, ActivityType } from '@tarnway/core/track/types';
import { t } from 'i18next';

const MIN_RUN_SPEED_MPS = 2;
const MIN_BIKE_SPEED_MPS = 4.5;

export function suggestActivityType(statistics: ActivityStatistics | null): ActivityType {
  const avgSpeed = statistics?.avgSpeed ?? 0;
  if (statistics?.maxCadence || avgSpeed >= MIN_BIKE_SPEED_MPS) return 'bike';
  return avgSpeed >= MIN_RUN_SPEED_MPS ? 'run' : 'hike';
}

function getDayPeriod(hour: number) {
  if (hour < 4 || hour >= 22) return 'night';
  if (hour < 12) return 'morning';
  return hour < 18 ? 'afternoon' : 'evening';
}

export function suggestActivityName(type: ActivityType, startedAtMs: number): string {
  const period = t(`recording.dayPeriods.${getDayPeriod(new Date(startedAtMs).getHours())}`);
  return t(`recording.defaultNames.${type}`, { period });
}
