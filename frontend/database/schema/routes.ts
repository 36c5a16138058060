import type { Coordinate } from '@tarnway/core/geo/types';
import type {
  ElevationStatistics,
  RouteOutline,
  RouteShape,
  RouteSource,
  WaypointKind,
} from '@tarnway/core/route/types';
import { index, integer, primaryKey, real, sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** `staged` and `deleted` are hidden from the user, and start-up purges them. */
export type RouteState = 'staged' | 'saved' | 'deleted';

export const routes = sqliteTable('routes', {
  id: text('id').primaryKey(),
  state: text('state').$type<RouteState>().notNull(),
  name: text('name').notNull(),
  source: text('source').$type<RouteSource>().notNull(),
  originKey: text('origin_key'),
  createdAtMs: integer('created_at_ms').notNull(),
  /** The chunks and `segmentStartIndexes` keep their original direction, so a reversal updates only this row. */
  isReversed: integer('is_reversed', { mode: 'boolean' }).notNull(),
  lengthM: real('length_m').notNull(),
  elevation: text('elevation', { mode: 'json' }).$type<ElevationStatistics>(),
  thumbnail: text('thumbnail', { mode: 'json' }).$type<RouteShape>().notNull(),
  segmentStartIndexes: text('segment_start_indexes', { mode: 'json' }).$type<number[]>().notNull(),
  /** The largest column comes last, so that SQLite does not read it for a list. */
  outline: text('outline', { mode: 'json' }).$type<RouteOutline>().notNull(),
});

export const routeChunks = sqliteTable(
  'route_chunks',
  {
    routeId: text('route_id')
      .notNull()
      .references(() => routes.id, { onDelete: 'cascade' }),
    chunkIndex: integer('chunk_index').notNull(),
    coordinates: text('coordinates', { mode: 'json' }).$type<Coordinate[]>().notNull(),
  },
  (table) => [primaryKey({ columns: [table.routeId, table.chunkIndex] })],
);

export const waypoints = sqliteTable(
  'waypoints',
  {
    id: text('id').primaryKey(),
    routeId: text('route_id').references(() => routes.id, { onDelete: 'cascade' }),
    name: text('name').notNull(),
    kind: text('kind').$type<WaypointKind>().notNull(),
    note: text('note').notNull(),
    lat: real('lat').notNull(),
    lon: real('lon').notNull(),
  },
  (table) => [index('waypoints_by_route').on(table.routeId)],
);
