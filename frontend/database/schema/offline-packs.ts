import type { BoundingBox } from '@tarnway/core/geo/types';
import type { PackFailure, PackState } from '@tarnway/core/tiles/pack';
import type { TileRange } from '@tarnway/core/tiles/types';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const offlinePacks = sqliteTable('offline_packs', {
  id: text('id').primaryKey(),
  name: text('name').notNull(),
  sourceId: text('source_id').notNull(),
  sourceName: text('source_name').notNull(),
  attribution: text('attribution').notNull(),
  tileSize: integer('tile_size').notNull(),
  featured: integer('featured', { mode: 'boolean' }).notNull(),
  bbox: text('bbox', { mode: 'json' }).$type<BoundingBox>().notNull(),
  minZoom: integer('min_zoom').notNull(),
  maxZoom: integer('max_zoom').notNull(),
  tileRanges: text('tile_ranges', { mode: 'json' }).$type<readonly TileRange[]>().notNull(),
  elevationRanges: text('elevation_ranges', { mode: 'json' }).$type<readonly TileRange[]>().notNull(),
  tileCount: integer('tile_count').notNull(),
  storedTileCount: integer('stored_tile_count').notNull(),
  absentTileCount: integer('absent_tile_count').notNull(),
  bytes: integer('bytes').notNull(),
  /** Not a foreign key: the pack outlives its route. */
  routeId: text('route_id'),
  state: text('state').$type<PackState>().notNull(),
  failure: text('failure').$type<PackFailure>(),
  createdAtMs: integer('created_at_ms').notNull(),
  /** True during an import or a deletion. Start-up purges such packs. */
  isHidden: integer('is_hidden', { mode: 'boolean' }).notNull().default(false),
});
