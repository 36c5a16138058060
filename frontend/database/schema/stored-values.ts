import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Small JSON documents that exist once, such as the settings. */
export const storedValues = sqliteTable('stored_values', {
  key: text('key').primaryKey(),
  value: text('value', { mode: 'json' }).notNull(),
});
