import type { SqlDriver } from '../services/sql-driver';

export async function executeTransaction<Result>(
  driver: SqlDriver,
  callback: () => PromiseLike<Result>,
): Promise<Result> {
  await driver.executeSql('BEGIN IMMEDIATE');
  try {
    const result = await callback();
    await driver.executeSql('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already, and ROLLBACK then fails.
    await driver.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
