import { createGpxTrackWriter } from '@tarnway/core/formats/gpx-writer';
import type { RouteLine } from '@tarnway/core/route/types';
import { collectTrackLine } from '@tarnway/core/track/track-line';
import { t } from 'i18next';
import type { Activity } from '../../database/track-repository';
import { UserError } from '../errors/user-error';
import { toSavedActivity } from './activity-list';
import type { ActivityDetail, Repositories, SavedActivity } from './types';

/** Reads single saved activities. A hidden or unfinished one counts as missing. */
export function createActivityReader({ activityRepository, trackRepository }: Repositories) {
  async function findSavedRow(activityId: string): Promise<Activity | null> {
    const activity = await activityRepository.findActivity(activityId);
    return activity?.state === 'saved' ? activity : null;
  }

  async function requireSavedRow(activityId: string): Promise<Activity> {
    const activity = await findSavedRow(activityId);
    if (!activity) throw new UserError(t('activities.errors.missing'));
    return activity;
  }

  async function readActivity(activityId: string): Promise<SavedActivity | null> {
    const activity = await findSavedRow(activityId);
    return activity && toSavedActivity(activity);
  }

  /** Reads no point, so its time does not depend on the length of the activity. */
  async function readActivityDetail(activityId: string): Promise<ActivityDetail | null> {
    const activity = await findSavedRow(activityId);
    if (!activity) return null;
    const summary = await activityRepository.findSummary(activity.key);
    return summary && { ...toSavedActivity(activity), summary };
  }

  async function readActivityLine(activityId: string, toleranceM?: number): Promise<RouteLine> {
    return collectTrackLine(trackRepository.readPointPages(await requireSavedRow(activityId)), toleranceM);
  }

  async function* generateGpxChunks(activityId: string): AsyncGenerator<string> {
    const activity = await requireSavedRow(activityId);
    const writer = createGpxTrackWriter({ name: activity.name, activityType: activity.type });
    yield writer.header;
    for await (const points of trackRepository.readPointPages(activity)) yield writer.formatPoints(points);
    // If the activity was deleted meanwhile, its pages ended early, and the document must not look complete.
    await requireSavedRow(activityId);
    yield writer.footer;
  }

  return { requireSavedRow, readActivity, readActivityDetail, readActivityLine, generateGpxChunks };
}
