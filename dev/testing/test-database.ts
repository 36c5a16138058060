import { randomBytes } from 'node:crypto';
import { readDatabaseUrl } from '@tarnway/backend/configuration';
import { connectDatabase } from '@tarnway/backend/database/database';
import { migrateDatabase } from '@tarnway/backend/database/migrate';

export type TestDatabase = Awaited<ReturnType<typeof createEmptyDatabase>>;

/** Creates a database of its own on the PostgreSQL server at `DATABASE_URL`. */
export async function createEmptyDatabase() {
  const serverUrl = readDatabaseUrl(process.env);
  const server = connectDatabase(serverUrl, { poolSize: 1 });
  const name = `tarnway_test_${randomBytes(8).toString('hex')}`;
  await server.runQuery({ text: `CREATE DATABASE ${name} TEMPLATE template0 ENCODING 'UTF8'` });
  const url = new URL(serverUrl);
  url.pathname = name;
  const database = connectDatabase(url.href);

  return {
    ...database,
    url: url.href,
    /** An outage ends the connections to this database and refuses new ones. */
    async setOutage(isDown: boolean): Promise<void> {
      await server.runQuery({ text: `ALTER DATABASE ${name} ALLOW_CONNECTIONS ${!isDown}` });
      if (!isDown) return;
      await server.runQuery({
        text: 'SELECT pg_terminate_backend(pid, 5000) FROM pg_stat_activity WHERE datname = $1 AND usename = current_user',
        values: [name],
      });
    },
    async dropDatabase(): Promise<void> {
      await database.closeDatabase();
      await server.runQuery({ text: `DROP DATABASE ${name} WITH (FORCE)` });
      await server.closeDatabase();
    },
  };
}

export async function createMigratedDatabase(): Promise<TestDatabase> {
  const database = await createEmptyDatabase();
  await migrateDatabase(database);
  return database;
}
