import { fileURLToPath } from 'node:url';
import Postgrator from 'postgrator';
import type { Database, Queryable } from './database';

function createMigrator(connection: Queryable): Postgrator {
  return new Postgrator({
    driver: 'pg',
    migrationPattern: fileURLToPath(new URL('../migrations/*.sql', import.meta.url)),
    schemaTable: 'schema_versions',
    newline: 'LF',
    execQuery: async (text) => ({ rows: await connection.runQuery({ text }) }),
  });
}

/** Applies all pending migrations or none, and resolves to their count. Concurrent calls run one after another. */
export function migrateDatabase(database: Database): Promise<number> {
  return database.runTransaction(async (transaction) => {
    await transaction.runQuery({ text: "SELECT pg_advisory_xact_lock(hashtext('schema_versions'))" });
    return (await createMigrator(transaction).migrate()).length;
  });
}

export async function assertSchemaIsCurrent(database: Database): Promise<void> {
  const migrator = createMigrator(database);
  const version = await migrator.getDatabaseVersion();
  const expectedVersion = await migrator.getMaxVersion();
  if (version < expectedVersion) {
    throw new Error(
      `database schema version is ${version}, expected ${expectedVersion}: run "npm run migrate-database"`,
    );
  }
}
