import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';
import type { SqlDriver, SqlValue } from '../services/sql-driver';

const DATABASE_NAME = 'tarnway.db';

/** Opens the file at the first statement, and tries again at the next one if that fails. Calls must not overlap. */
export function createExpoSqlDriver(): SqlDriver {
  let connection: SQLiteDatabase | undefined;
  return {
    async executeSql(sql, parameters = []) {
      connection ??= await openDatabaseAsync(DATABASE_NAME);
      return executeStatement(connection, sql, parameters);
    },
  };
}

export async function executeStatement(connection: SQLiteDatabase, sql: string, parameters: SqlValue[]) {
  const statement = await connection.prepareAsync(sql);
  try {
    const result = await statement.executeForRawResultAsync<Record<string, SqlValue>>(parameters);
    return (await result.getAllAsync()) as SqlValue[][];
  } finally {
    await statement.finalizeAsync();
  }
}
