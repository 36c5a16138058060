import { eq } from 'drizzle-orm';
import type { Database } from './database';
import { storedValues } from './schema/stored-values';

export interface StoredValue<Value> {
  /** Resolves to null if no value is stored. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value): Promise<void>;
  deleteValue(): Promise<void>;
}

/** `Value` must be JSON-serializable. It is part of the database format: an incompatible change needs a migration. */
export function createStoredValue<Value>(database: Database, key: string): StoredValue<Value> {
  const hasKey = eq(storedValues.key, key);
  return {
    async readValue() {
      const [row] = await database.runQuery((connection) => connection.select().from(storedValues).where(hasKey));
      return row ? (row.value as Value) : null;
    },
    async writeValue(value) {
      await database.runQuery((connection) =>
        connection
          .insert(storedValues)
          .values({ key, value })
          .onConflictDoUpdate({ target: storedValues.key, set: { value } }),
      );
    },
    async deleteValue() {
      await database.runQuery((connection) => connection.delete(storedValues).where(hasKey));
    },
  };
}
