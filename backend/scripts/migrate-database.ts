/** Usage: migrate-database [--skip-places]. Applies pending migrations, then loads the bundled places once. */
import { parseArgs } from 'node:util';
import { loadBundledPlaces } from '../catalog/bundled-places';
import { readDatabaseUrl } from '../configuration';
import { connectDatabase } from '../database/database';
import { migrateDatabase } from '../database/migrate';
import { runCommand } from './run-command';

await runCommand(async () => {
  const { values } = parseArgs({ options: { 'skip-places': { type: 'boolean' } } });
  const database = connectDatabase(readDatabaseUrl(process.env));
  console.log(`Applied ${await migrateDatabase(database)} migrations`);
  if (!values['skip-places']) await loadBundledPlaces(database, console.log);
  await database.closeDatabase();
});
