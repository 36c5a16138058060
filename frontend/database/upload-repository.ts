import { and, desc, eq } from 'drizzle-orm';
import type { Database } from './database';
import { uploads, type UploadRecord } from './schema/uploads';

export function createUploadRepository(database: Database) {
  return {
    listRecords(activityId: string): Promise<UploadRecord[]> {
      return database.runQuery((connection) =>
        connection.select().from(uploads).where(eq(uploads.activityId, activityId)).orderBy(desc(uploads.site)),
      );
    },
    async upsertRecord(record: UploadRecord): Promise<void> {
      await database.runQuery((connection) =>
        connection
          .insert(uploads)
          .values(record)
          .onConflictDoUpdate({ target: [uploads.activityId, uploads.site], set: record }),
      );
    },
    /** Does nothing if the activity has been deleted. */
    async updateRecord({ activityId, site, ...fields }: UploadRecord): Promise<void> {
      const hasKey = and(eq(uploads.activityId, activityId), eq(uploads.site, site));
      await database.runQuery((connection) => connection.update(uploads).set(fields).where(hasKey));
    },
    async deleteAllRecords(): Promise<void> {
      await database.runQuery((connection) => connection.delete(uploads));
    },
  };
}
