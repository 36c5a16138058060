import { Directory, File, Paths } from 'expo-file-system';
import { openDatabaseAsync } from 'expo-sqlite';
import type { MbtilesReader } from '../services/mbtiles-reader';
import { executeStatement } from './expo-sql-driver';

const COPY_NAME = 'import.mbtiles';

/** SQLite cannot open a `content://` URI, and it writes journal files beside the database, so it reads a copy. */
export function createExpoMbtilesReader(): MbtilesReader {
  return {
    async openDatabase(file) {
      const directory = new Directory(Paths.cache, 'mbtiles');
      if (directory.exists) directory.delete();
      directory.create();
      try {
        await new File(file.uri).copy(new File(directory, COPY_NAME));
        const connection = await openDatabaseAsync(COPY_NAME, { useNewConnection: true }, directory.uri);
        return {
          executeSql: (sql, parameters = []) => executeStatement(connection, sql, parameters),
          closeDatabase: () => connection.closeAsync().finally(() => directory.delete()),
        };
      } catch (error) {
        directory.delete();
        throw error;
      }
    },
  };
}
