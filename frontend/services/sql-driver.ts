export type SqlValue = string | number | Uint8Array | null;

export interface SqlDriver {
  /** Runs one statement on the single connection. Each row is an array of values in column order. */
  executeSql(sql: string, parameters?: SqlValue[]): Promise<SqlValue[][]>;
}
