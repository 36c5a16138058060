import type { SqlDriver } from '@tarnway/frontend/services/sql-driver';
import initSqlJs from 'sql.js';

/** An empty in-memory SQLite database. */
export async function createSqlJsDriver(): Promise<SqlDriver> {
  const { Database } = await initSqlJs();
  const database = new Database();
  return { executeSql: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [] };
}
