import type { SqlDriver } from '@tarnway/frontend/services/sql-driver';
import initSqlJs from 'sql.js';

/** sql.js can hold about 1,300 open databases, and a long fault run creates more. */
const unreachableDatabaseCloser = new FinalizationRegistry<{ close(): void }>((database) => database.close());

/** An empty in-memory SQLite database. */
export async function createSqlJsDriver(): Promise<SqlDriver> {
  const { Database } = await initSqlJs();
  const database = new Database();
  const executeSql: SqlDriver['executeSql'] = async (sql, parameters) =>
    database.exec(sql, parameters)[0]?.values ?? [];
  unreachableDatabaseCloser.register(executeSql, database);
  return { executeSql };
}
