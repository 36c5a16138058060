import type { Coordinate } from '@tarnway/core/geo/types';
import type { StatisticsAccumulator } from '@tarnway/core/track/statistics';
import type { ActivitySummary } from '@tarnway/core/track/summary-types';
import type { ActivityType } from '@tarnway/core/track/types';
import { sql } from 'drizzle-orm';
import { index, integer, primaryKey, sqliteTable, text, uniqueIndex } from 'drizzle-orm/sqlite-core';

/** `importing` and `deleted` are hidden from the user, and start-up purges them. */
export type ActivityState = 'recording' | 'paused' | 'saved' | 'importing' | 'deleted';

export const activities = sqliteTable(
  'activities',
  {
    /** Points and samples refer to this small integer, not to the UUID. */
    key: integer('key').primaryKey(),
    id: text('id').notNull().unique(),
    name: text('name').notNull(),
    type: text('type').$type<ActivityType>().notNull(),
    state: text('state').$type<ActivityState>().notNull(),
    /** The base of the time offsets of points and samples. Unlike `startedAtMs`, a trim does not change it. */
    timeOriginMs: integer('time_origin_ms').notNull(),
    startedAtMs: integer('started_at_ms').notNull(),
    endedAtMs: integer('ended_at_ms').notNull(),
    accumulator: text('accumulator', { mode: 'json' }).$type<StatisticsAccumulator>().notNull(),
    thumbnail: text('thumbnail', { mode: 'json' }).$type<Coordinate[][]>().notNull(),
  },
  (table) => [
    index('activities_by_start').on(table.state, table.startedAtMs),
    // The indexed expression is 1 for every unfinished activity, so only one can exist.
    uniqueIndex('activities_single_unfinished')
      .on(sql`(state <> 'saved')`)
      .where(sql`state IN ('recording', 'paused')`),
  ],
);

function createActivityKeyColumn() {
  return integer('activity_key')
    .notNull()
    .references(() => activities.key, { onDelete: 'cascade' });
}

export const activitySummaries = sqliteTable('activity_summaries', {
  activityKey: createActivityKeyColumn().primaryKey(),
  summary: text('summary', { mode: 'json' }).$type<ActivitySummary>().notNull(),
});

/** After the two key columns, the order is that of `SampleRow`. */
function createSampleColumns() {
  return {
    activityKey: createActivityKeyColumn(),
    seq: integer('seq').notNull(),
    segmentIndex: integer('segment_index').notNull(),
    timeOffsetMs: integer('time_offset_ms').notNull(),
    hr: integer('hr'),
    cadence: integer('cadence'),
    powerW: integer('power_w'),
    speedSensorCmps: integer('speed_sensor_cmps'),
  };
}

export const sensorSamples = sqliteTable('sensor_samples', createSampleColumns(), (table) => [
  primaryKey({ columns: [table.activityKey, table.seq] }),
]);

/** After the two key columns, the order is that of `PointRow`. */
export const trackPoints = sqliteTable(
  'track_points',
  {
    ...createSampleColumns(),
    latE7: integer('lat_e7').notNull(),
    lonE7: integer('lon_e7').notNull(),
    eleCm: integer('ele_cm'),
    accuracyDm: integer('accuracy_dm'),
    rawLatOffsetE7: integer('raw_lat_offset_e7').notNull(),
    rawLonOffsetE7: integer('raw_lon_offset_e7').notNull(),
    rawEleOffsetCm: integer('raw_ele_offset_cm'),
    rawSpeedCmps: integer('raw_speed_cmps'),
  },
  (table) => [primaryKey({ columns: [table.activityKey, table.seq] })],
);
