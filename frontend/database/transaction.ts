import type { SqlDriver } from '../services/sql-driver';

export async function executeTransaction<Result>(
  driver: SqlDriver,
  callback: () => PromiseLike<Result>,
): Promise<Result> {
  try {
    // BEGIN fails if an earlier ROLLBACK failed. The ROLLBACK below then ends that transaction.
    await driver.executeSql('BEGIN IMMEDIATE');
    const result = await callback();
    await driver.executeSql('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or an I/O error, SQLite may have rolled back already, and ROLLBACK then fails.
    await driver.executeSql('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
