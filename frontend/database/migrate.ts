import type { SqlDriver } from '../services/sql-driver';
import { executeTransaction } from './transaction';

/** Applies each pending migration, a list of statements, atomically. `PRAGMA user_version` counts applied ones. */
export async function applyMigrations(driver: SqlDriver, migrations: readonly string[][]): Promise<void> {
  const [versionRow] = await driver.executeSql('PRAGMA user_version');
  const storedVersion = Number(versionRow?.[0]);
  if (storedVersion > migrations.length) {
    throw new RangeError(`database user_version must be at most ${migrations.length}, got ${storedVersion}`);
  }
  for (const [offset, statements] of migrations.slice(storedVersion).entries()) {
    await executeTransaction(driver, async () => {
      for (const statement of statements) await driver.executeSql(statement);
      await driver.executeSql(`PRAGMA user_version = ${storedVersion + offset + 1}`);
    });
  }
}
