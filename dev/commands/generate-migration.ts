/** Generates the next app database migration from the schema. Arguments go to `drizzle-kit generate`. */
import { execFileSync } from 'node:child_process';
import { writeFileSync } from 'node:fs';
import { readMigrationFiles } from 'drizzle-orm/migrator';

const SCHEMA_PATTERN = 'frontend/database/schema/*.ts';
const OUTPUT_DIRECTORY = 'frontend/database/migrations';

/** Drizzle cannot declare WITHOUT ROWID. Without it, SQLite stores each composite primary key twice. */
function omitRowId(statement: string): string {
  const hasCompositeKey = statement.startsWith('CREATE TABLE') && statement.includes('PRIMARY KEY(');
  return hasCompositeKey ? statement.replace(/;$/, ' WITHOUT ROWID;') : statement;
}

const options = ['--dialect=sqlite', `--schema=${SCHEMA_PATTERN}`, `--out=${OUTPUT_DIRECTORY}`];
execFileSync('npx', ['drizzle-kit', 'generate', ...options, ...process.argv.slice(2)], { stdio: 'inherit' });

const migrations = readMigrationFiles({ migrationsFolder: OUTPUT_DIRECTORY }).map(({ sql }) =>
  sql.map((statement) => omitRowId(statement.trim())),
);
writeFileSync(`${OUTPUT_DIRECTORY}/statements.json`, `${JSON.stringify(migrations, null, 2)}\n`);
