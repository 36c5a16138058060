import type { ProgressCallback } from '@tarnway/core/formats/types';
import { createActivityRepository, publishActivities } from '@tarnway/frontend/database/activity-repository';
import { createTrackRepository } from '@tarnway/frontend/database/track-repository';
import type { ImportedActivity } from '@tarnway/frontend/features/activities/types';
import type { Runtime } from '@tarnway/frontend/features/runtime';

async function collectPages<Item>(pages: AsyncIterable<Item[]>): Promise<Item[]> {
  const items: Item[] = [];
  for await (const page of pages) items.push(...page);
  return items;
}

/** Saves points as an import does, without a file. Resolves to the id of the activity. */
export async function storeActivity(
  { activities, database }: Pick<Runtime, 'activities' | 'database'>,
  activity: ImportedActivity,
  onProgress?: ProgressCallback,
): Promise<string> {
  const activityId = await activities.stageActivity(activity, onProgress);
  await database.runQuery((connection) => publishActivities(connection, [activityId]));
  activities.incrementRevision();
  return activityId;
}

export async function countRows({ database }: Pick<Runtime, 'database'>, tableName: string): Promise<number> {
  const [row] = await database.runQuery(({ executeSql }) => executeSql(`SELECT count(*) FROM ${tableName}`));
  return Number(row?.[0]);
}

export async function readStoredTrack({ database }: Pick<Runtime, 'database'>, activityId: string) {
  const activity = await createActivityRepository(database).findActivity(activityId);
  if (!activity) throw new RangeError(`activityId must exist, got ${activityId}`);
  const { readPointPages, readSamplePages } = createTrackRepository(database);
  return {
    points: await collectPages(readPointPages(activity)),
    samples: await collectPages(readSamplePages(activity)),
  };
}
