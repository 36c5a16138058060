import { drizzle, type SqliteRemoteDatabase } from 'drizzle-orm/sqlite-proxy';
import pLimit from 'p-limit';
import type { SqlDriver } from '../services/sql-driver';
import { applyMigrations } from './migrate';
import migrations from './migrations/statements.json';
import { executeTransaction } from './transaction';

/** Drizzle's query builder, and `executeSql` for per-fix and bulk statements, where the builder is too slow. */
export type Connection = SqliteRemoteDatabase & SqlDriver;

/** One queue serializes all access. A callback must not call `runQuery` or `runTransaction`: that would deadlock. */
export interface Database {
  runQuery<Result>(callback: (connection: Connection) => PromiseLike<Result>): Promise<Result>;
  /** Rolls back if `callback` rejects. Keep it short, because each fix waits in the same queue. */
  runTransaction<Result>(callback: (connection: Connection) => PromiseLike<Result>): Promise<Result>;
}

const CONNECTION_PRAGMAS = [
  'busy_timeout = 5000',
  'journal_mode = WAL',
  // In WAL mode, only FULL keeps a commit when the battery fails.
  'synchronous = FULL',
  'foreign_keys = ON',
];

/** Rejects if the file is damaged or has a newer format. The file is never deleted or replaced. */
export async function openDatabase(driver: SqlDriver): Promise<Database> {
  for (const pragma of CONNECTION_PRAGMAS) await driver.executeSql(`PRAGMA ${pragma}`);
  await applyMigrations(driver, migrations);

  const queryBuilder = drizzle(async (sql, parameters, method) => {
    const rows = await driver.executeSql(sql, parameters);
    // For `get`, Drizzle expects the single row, or undefined, in `rows`.
    return { rows: method === 'get' ? (rows[0] as unknown[]) : rows };
  });
  const connection: Connection = Object.assign(queryBuilder, { executeSql: driver.executeSql });
  const enqueueTask = pLimit(1);
  return {
    runQuery: (callback) => enqueueTask(async () => callback(connection)),
    runTransaction: (callback) => enqueueTask(() => executeTransaction(driver, () => callback(connection))),
  };
}
