import type { ActivitySummary } from '@tarnway/core/track/summary-types';
import { and, count, desc, eq, gt, gte, inArray, lt } from 'drizzle-orm';
import type { Connection, Database } from './database';
import { activities, activitySummaries, type ActivityState } from './schema/activities';
import type { Activity } from './track-repository';
import { pointTable, sampleTable } from './track-rows';

const LIST_PAGE_ROW_COUNT = 200;
const PURGE_ROW_COUNT = 10_000;

export const HIDDEN_STATES: ActivityState[] = ['importing', 'deleted'];

const isSaved = eq(activities.state, 'saved');

interface RowCounts {
  pointCount: number;
  sampleCount: number;
}

export interface SummaryUpdate {
  fields: Partial<Activity>;
  summary: ActivitySummary;
  removedRows?: Record<'first' | 'last', RowCounts>;
}

function isSavedBetween(startMs: number, endMs: number) {
  return and(isSaved, gte(activities.startedAtMs, startMs), lt(activities.startedAtMs, endMs));
}

/** Shows staged activities. It takes a connection, so that a restore can publish all its data in one transaction. */
export async function publishActivities(connection: Connection, activityIds: readonly string[]): Promise<void> {
  await connection.executeSql(
    "UPDATE activities SET state = 'saved' WHERE state = 'importing' AND id IN (SELECT value FROM json_each(?))",
    [JSON.stringify(activityIds)],
  );
}

export type ActivityRepository = ReturnType<typeof createActivityRepository>;

export function createActivityRepository({ runQuery, runTransaction }: Database) {
  /** Finds an activity in any state. */
  async function findActivity(activityId: string): Promise<Activity | null> {
    const [activity] = await runQuery((connection) =>
      connection.select().from(activities).where(eq(activities.id, activityId)),
    );
    return activity ?? null;
  }

  async function findSummary(activityKey: number): Promise<ActivitySummary | null> {
    const [row] = await runQuery((connection) =>
      connection.select().from(activitySummaries).where(eq(activitySummaries.activityKey, activityKey)),
    );
    return row?.summary ?? null;
  }

  /** Newest first. */
  function listSaved(offset: number, limit: number): Promise<Activity[]> {
    return runQuery((connection) =>
      connection
        .select()
        .from(activities)
        .where(isSaved)
        .orderBy(desc(activities.startedAtMs), desc(activities.key))
        .limit(limit)
        .offset(offset),
    );
  }

  /** In order of creation, read in pages. */
  async function listAllSaved(): Promise<Activity[]> {
    const rows: Activity[] = [];
    for (;;) {
      const isUnread = and(isSaved, gt(activities.key, rows.at(-1)?.key ?? 0));
      const page = await runQuery((connection) =>
        connection.select().from(activities).where(isUnread).orderBy(activities.key).limit(LIST_PAGE_ROW_COUNT),
      );
      if (page.length === 0) return rows;
      rows.push(...page);
    }
  }

  function listSavedBetween(startMs: number, endMs: number): Promise<Activity[]> {
    return runQuery((connection) => connection.select().from(activities).where(isSavedBetween(startMs, endMs)));
  }

  async function countSavedBetween(startMs: number, endMs: number): Promise<number> {
    const [row] = await runQuery((connection) =>
      connection.select({ activityCount: count() }).from(activities).where(isSavedBetween(startMs, endMs)),
    );
    return row?.activityCount ?? 0;
  }

  async function listIds(states: ActivityState[]): Promise<string[]> {
    const rows = await runQuery((connection) =>
      connection.select({ id: activities.id }).from(activities).where(inArray(activities.state, states)),
    );
    return rows.map((row) => row.id);
  }

  /** Resolves to false, and changes nothing, unless the activity is in `expectedState`. */
  async function updateActivity(activityId: string, expectedState: ActivityState, fields: Partial<Activity>) {
    const isMatch = and(eq(activities.id, activityId), eq(activities.state, expectedState));
    const rows = await runQuery((connection) =>
      connection.update(activities).set(fields).where(isMatch).returning({ key: activities.key }),
    );
    return rows.length > 0;
  }

  function storeSummary({ key }: Activity, { fields, summary, removedRows }: SummaryUpdate): Promise<void> {
    return runTransaction(async (connection) => {
      if (removedRows) {
        for (const side of ['first', 'last'] as const) {
          await pointTable.deleteRows(connection, key, side, removedRows[side].pointCount);
          await sampleTable.deleteRows(connection, key, side, removedRows[side].sampleCount);
        }
      }
      await connection
        .insert(activitySummaries)
        .values({ activityKey: key, summary })
        .onConflictDoUpdate({ target: activitySummaries.activityKey, set: { summary } });
      await connection.update(activities).set(fields).where(eq(activities.key, key));
    });
  }

  /** Deletes a hidden activity in short statements, so that a recording does not wait for it. */
  async function purgeHiddenActivity(activityId: string): Promise<void> {
    const activity = await findActivity(activityId);
    if (!activity || !HIDDEN_STATES.includes(activity.state)) return;
    const { pointCount, sampleCount } = activity.accumulator;
    for (let rowCount = Math.max(pointCount, sampleCount); rowCount > PURGE_ROW_COUNT; rowCount -= PURGE_ROW_COUNT) {
      await runQuery((connection) => pointTable.deleteRows(connection, activity.key, 'last', PURGE_ROW_COUNT));
      await runQuery((connection) => sampleTable.deleteRows(connection, activity.key, 'last', PURGE_ROW_COUNT));
    }
    await deleteActivity(activityId);
  }

  /** The schema cascades the deletion to points, samples, the summary and upload records. */
  async function deleteActivity(activityId: string): Promise<void> {
    await runQuery((connection) => connection.delete(activities).where(eq(activities.id, activityId)));
  }

  async function deleteAllActivities(): Promise<void> {
    await runQuery((connection) => connection.delete(activities));
  }

  return {
    findActivity,
    findSummary,
    listSaved,
    listAllSaved,
    listSavedBetween,
    countSavedBetween,
    listIds,
    updateActivity,
    storeSummary,
    purgeHiddenActivity,
    deleteActivity,
    deleteAllActivities,
  };
}
