import { parseArgs } from 'node:util';
import { ROUTE_TYPES, parseRouteType } from '@tarnway/core/api/search';
import { importCatalog } from '../catalog/import-catalog';
import { formatImportReport } from '../catalog/import-report';
import { readDatabaseUrl } from '../configuration';
import { connectDatabase } from '../database/database';
import { assertSchemaIsCurrent } from '../database/migrate';
import { runCommand } from './run-command';

const USAGE = `usage: import-routes [--type ${ROUTE_TYPES.join('|')}] FILE_OR_DIRECTORY...`;

await runCommand(async () => {
  const { values, positionals: inputPaths } = parseArgs({
    allowPositionals: true,
    options: { type: { type: 'string', default: 'hike' } },
  });
  const defaultType = parseRouteType(values.type);
  if (!defaultType || inputPaths.length === 0) throw new Error(USAGE);

  const database = connectDatabase(readDatabaseUrl(process.env));
  await assertSchemaIsCurrent(database);
  const report = await importCatalog(database, { inputPaths, defaultType, logProgress: console.error });
  await database.closeDatabase();
  console.log(formatImportReport(report));
  if (report.routeCount + report.placeCount === 0) process.exitCode = 1;
});
