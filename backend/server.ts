import closeWithGrace from 'close-with-grace';
import { createApp } from './app';
import { readServerConfiguration } from './configuration';
import { connectDatabase } from './database/database';
import { assertSchemaIsCurrent } from './database/migrate';
import { createPostgresRepositories } from './repositories/postgres-repositories';
import { runCommand } from './scripts/run-command';

/** Shorter than the app's timeouts, so that a client receives the 503. */
const STATEMENT_TIMEOUT_MS = 4000;
const SHUTDOWN_TIMEOUT_MS = 10_000;

await runCommand(async () => {
  const configuration = readServerConfiguration(process.env);
  const database = connectDatabase(configuration.DATABASE_URL, {
    poolSize: configuration.DATABASE_POOL_SIZE,
    statementTimeoutMs: STATEMENT_TIMEOUT_MS,
  });
  await assertSchemaIsCurrent(database);

  const app = await createApp({
    repositories: createPostgresRepositories(database),
    getNowMs: Date.now,
    log: { level: configuration.LOG_LEVEL },
    publicUrl: configuration.PUBLIC_URL,
    trustedProxies: configuration.TRUSTED_PROXIES,
    tiles: {
      urlTemplate: configuration.TILE_URL_TEMPLATE,
      attribution: configuration.TILE_ATTRIBUTION,
      maxZoom: configuration.TILE_MAX_ZOOM,
    },
  });

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS }, async ({ err, signal }) => {
    if (err) app.log.error({ err }, 'shutting down after an uncaught error');
    else app.log.info({ signal }, 'shutting down');
    await app.close();
    await database.closeDatabase();
  });
  await app.listen({ host: configuration.HOST, port: configuration.PORT });
});
