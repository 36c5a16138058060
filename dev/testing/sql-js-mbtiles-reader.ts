import type { MbtilesReader } from '@tarnway/frontend/services/mbtiles-reader';
import initSqlJs from 'sql.js';

export function createSqlJsMbtilesReader(): MbtilesReader {
  return {
    async openDatabase(file) {
      const { Database } = await initSqlJs();
      const database = new Database(await file.readBytes(0, file.byteCount));
      return {
        executeSql: async (sql, parameters) => database.exec(sql, parameters)[0]?.values ?? [],
        closeDatabase: async () => database.close(),
      };
    },
  };
}
