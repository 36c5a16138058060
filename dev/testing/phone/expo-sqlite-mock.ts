/** The part of expo-sqlite that the app calls, over an in-memory sql.js database. */
import type { SqlValue } from '@tarnway/frontend/services/sql-driver';
import { createSqlJsDriver } from '../sql-js-driver';

export async function openDatabaseAsync() {
  const driver = await createSqlJsDriver();
  return {
    prepareAsync: async (sql: string) => ({
      async executeForRawResultAsync(parameters: SqlValue[]) {
        const rows = await driver.executeSql(sql, parameters);
        return { getAllAsync: async () => rows };
      },
      finalizeAsync: async () => {},
    }),
  };
}
