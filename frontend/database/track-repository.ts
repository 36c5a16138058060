import {
  decodePoint,
  decodeSample,
  encodePoint,
  encodeSample,
  type PointRow,
  type SampleRow,
} from '@tarnway/core/track/encoding';
import { addRecord, createStatisticsAccumulator } from '@tarnway/core/track/statistics';
import type { SensorSample, TrackPoint } from '@tarnway/core/track/types';
import { inArray } from 'drizzle-orm';
import type { Database } from './database';
import { activities } from './schema/activities';
import { pointTable, sampleTable } from './track-rows';

/** An immutable snapshot of an activity's row. `getStatistics(activity.accumulator)` gives its statistics. */
export type Activity = typeof activities.$inferSelect;

type NewActivity = Pick<Activity, 'id' | 'state' | 'startedAtMs'> &
  Partial<Pick<Activity, 'name' | 'type' | 'timeOriginMs'>>;

export interface TrackChanges {
  state?: 'recording' | 'paused';
  points?: readonly TrackPoint[];
  samples?: readonly SensorSample[];
}

export interface TrackRows {
  points: readonly PointRow[];
  samples: readonly SampleRow[];
}

const UPDATE_TOTALS_SQL = 'UPDATE activities SET state = ?, ended_at_ms = ?, accumulator = ? WHERE key = ?';

export type TrackRepository = ReturnType<typeof createTrackRepository>;

/** Writes and reads the points and sensor samples of an activity. */
export function createTrackRepository(database: Database) {
  /** Rejects if `fields.state` is unfinished and an unfinished activity exists. */
  async function createActivity(fields: NewActivity): Promise<Activity> {
    const values = {
      name: '',
      type: 'other' as const,
      timeOriginMs: Math.round(fields.startedAtMs),
      endedAtMs: fields.startedAtMs,
      accumulator: createStatisticsAccumulator(),
      thumbnail: [],
      ...fields,
    };
    return database.runQuery((connection) => connection.insert(activities).values(values).returning().get());
  }

  async function findUnfinishedActivity(): Promise<Activity | null> {
    const isUnfinished = inArray(activities.state, ['recording', 'paused']);
    const [activity] = await database.runQuery((connection) =>
      connection.select().from(activities).where(isUnfinished),
    );
    return activity ?? null;
  }

  async function appendRows(activity: Activity, { points, samples }: TrackRows): Promise<Activity> {
    const { key, state, timeOriginMs } = activity;
    const accumulator = { ...activity.accumulator };
    // The accumulator takes segments in ascending order, and one call can span several.
    const records = [
      ...points.map((row) => decodePoint(row, timeOriginMs)),
      ...samples.map((row) => decodeSample(row, timeOriginMs)),
    ].sort((first, second) => first.segmentIndex - second.segmentIndex);
    for (const record of records) addRecord(accumulator, record);
    const endedAtMs = accumulator.lastSegment?.endMs ?? activity.endedAtMs;
    await database.runTransaction(async (connection) => {
      await pointTable.insertRows(connection, key, activity.accumulator.pointCount, points);
      await sampleTable.insertRows(connection, key, activity.accumulator.sampleCount, samples);
      await connection.executeSql(UPDATE_TOTALS_SQL, [state, endedAtMs, JSON.stringify(accumulator), key]);
    });
    return { ...activity, endedAtMs, accumulator };
  }

  /**
   * Commits `changes` and the totals over their stored, rounded values in one transaction. Resolves to the snapshot
   * for the next call; after a rejection, `activity` is still current. `segmentIndex` must not decrease between calls.
   */
  function appendToTrack(activity: Activity, changes: TrackChanges): Promise<Activity> {
    const { state = activity.state, points = [], samples = [] } = changes;
    const rows = {
      points: points.map((point) => encodePoint(point, activity.timeOriginMs)),
      samples: samples.map((sample) => encodeSample(sample, activity.timeOriginMs)),
    };
    return appendRows({ ...activity, state }, rows);
  }

  async function* readPointPages({ key, timeOriginMs }: Activity, firstSeq = 0): AsyncGenerator<TrackPoint[]> {
    for await (const rows of pointTable.readPages(database, key, firstSeq)) {
      yield rows.map((row) => decodePoint(row, timeOriginMs));
    }
  }

  async function* readSamplePages({ key, timeOriginMs }: Activity): AsyncGenerator<SensorSample[]> {
    for await (const rows of sampleTable.readPages(database, key)) {
      yield rows.map((row) => decodeSample(row, timeOriginMs));
    }
  }

  return { createActivity, findUnfinishedActivity, appendRows, appendToTrack, readPointPages, readSamplePages };
}
