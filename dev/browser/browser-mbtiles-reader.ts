import { executeStatement } from '@tarnway/frontend/adapters/expo-sql-driver';
import type { MbtilesReader } from '@tarnway/frontend/services/mbtiles-reader';
import { deserializeDatabaseAsync } from 'expo-sqlite';

/** Loads the whole file into memory. */
export function createBrowserMbtilesReader(): MbtilesReader {
  return {
    async openDatabase(file) {
      const connection = await deserializeDatabaseAsync(await file.readBytes(0, file.byteCount));
      return {
        executeSql: (sql, parameters = []) => executeStatement(connection, sql, parameters),
        closeDatabase: () => connection.closeAsync(),
      };
    },
  };
}
