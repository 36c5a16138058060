import { eq } from 'drizzle-orm';
import type { Connection, Database } from './database';
import { storedValues } from './schema/stored-values';

/** Runs `write`, for example inside a larger transaction, and resolves when it is committed. */
export type CommitWrite = (write: (connection: Connection) => PromiseLike<unknown>) => Promise<unknown>;

export interface StoredValue<Value> {
  /** Resolves to null if the value is absent or unreadable, so that a damaged one cannot prevent start-up. */
  readValue(): Promise<Value | null>;
  writeValue(value: Value, commitWrite?: CommitWrite): Promise<void>;
  deleteValue(): Promise<void>;
}

/** `Value` must be JSON-serializable. It is part of the database format: an incompatible change needs a migration. */
export function createStoredValue<Value>(database: Database, key: string): StoredValue<Value> {
  const hasKey = eq(storedValues.key, key);
  return {
    async readValue() {
      try {
        const [row] = await database.runQuery((connection) => connection.select().from(storedValues).where(hasKey));
        return row ? (row.value as Value) : null;
      } catch (error) {
        console.error(`stored value ${key} is unreadable`, error);
        return null;
      }
    },
    async writeValue(value, commitWrite = database.runQuery) {
      await commitWrite((connection) =>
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
