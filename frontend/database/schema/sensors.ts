import type { SensorType } from '@tarnway/core/gatt/profiles';
import { integer, sqliteTable, text } from 'drizzle-orm/sqlite-core';

export const sensors = sqliteTable('sensors', {
  id: text('id').primaryKey(),
  type: text('type').$type<SensorType>().notNull(),
  name: text('name').notNull(),
  lastBattery: integer('last_battery'),
});
