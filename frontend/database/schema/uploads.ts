import { primaryKey, sqliteTable, text } from 'drizzle-orm/sqlite-core';
import type { UploadSite } from '../../services/activity-uploader';
import { activities } from './activities';

export const UPLOAD_STATES = ['pending', 'uploading', 'done', 'failed'] as const;

export const uploads = sqliteTable(
  'uploads',
  {
    activityId: text('activity_id')
      .notNull()
      .references(() => activities.id, { onDelete: 'cascade' }),
    site: text('site').$type<UploadSite>().notNull(),
    state: text('state', { enum: UPLOAD_STATES }).notNull(),
    remoteId: text('remote_id'),
    error: text('error'),
  },
  (table) => [primaryKey({ columns: [table.activityId, table.site] })],
);

export type UploadRecord = typeof uploads.$inferSelect;
