import type { FilePoint } from '@tarnway/core/formats/types';
import type { Coordinate } from '@tarnway/core/geo/types';
import type { ActivitySummary } from '@tarnway/core/track/summary-types';
import type { ActivityStatistics, ActivityType } from '@tarnway/core/track/types';
import type { ActivityRepository } from '../../database/activity-repository';
import type { TrackRepository } from '../../database/track-repository';

export interface ActivityLabel {
  name: string;
  type: ActivityType;
}

export interface SavedActivity extends ActivityLabel {
  id: string;
  startedAtMs: number;
  endedAtMs: number;
  statistics: ActivityStatistics;
  thumbnail: Coordinate[][];
}

export interface ActivityDetail extends SavedActivity {
  summary: ActivitySummary;
}

export interface ImportedActivity extends ActivityLabel {
  /** At least 1 point must have a time. */
  points: readonly FilePoint[];
}

export interface Repositories {
  activityRepository: ActivityRepository;
  trackRepository: TrackRepository;
}
