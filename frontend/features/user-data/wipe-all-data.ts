import { EXPORT_DIRECTORY } from '../file-export/export-file';
import type { UserDataContext } from './types';

/** Runs every step even if one fails, and then rejects with the first failure. */
export async function wipeAllData({ wipeOrder, database, services }: UserDataContext): Promise<void> {
  const steps = [
    ...wipeOrder.map((feature) => () => feature.wipeData()),
    () => services.fileStorage.deleteDirectory(EXPORT_DIRECTORY),
    // Deleted rows stay readable in free pages and in the write-ahead log until both files are rewritten.
    () => database.runQuery(({ executeSql }) => executeSql('VACUUM')),
    () => database.runQuery(({ executeSql }) => executeSql('PRAGMA wal_checkpoint(TRUNCATE)')),
  ];
  const errors: unknown[] = [];
  for (const runStep of steps) await runStep().catch((error: unknown) => errors.push(error));
  if (errors.length > 0) throw errors[0];
}
