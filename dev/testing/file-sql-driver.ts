import type { SqlDriver, SqlValue } from '@tarnway/frontend/services/sql-driver';
import Database from 'libsql';

/** libsql returns a BLOB as an ArrayBuffer. */
function toSqlValue(value: SqlValue | ArrayBuffer): SqlValue {
  return value instanceof ArrayBuffer ? new Uint8Array(value) : value;
}

/** Native SQLite on `filePath`, which may be `:memory:`. Unlike sql.js, it runs under `node --jitless`. */
export function createFileSqlDriver(filePath: string): SqlDriver & { closeDatabase(): void } {
  const database = new Database(filePath);
  return {
    async executeSql(sql, parameters = []) {
      const statement = database.prepare(sql);
      if (statement.columns().length === 0) {
        statement.run(parameters);
        return [];
      }
      const rows = statement.raw().all(parameters) as (SqlValue | ArrayBuffer)[][];
      return rows.map((row) => row.map(toSqlValue));
    },
    closeDatabase: () => void database.close(),
  };
}
