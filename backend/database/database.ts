import pg from 'pg';

const CONNECTION_TIMEOUT_MS = 3000;

/** SQLSTATE prefixes: connection, read-only standby, login, no such database, resources, not ready, shutdown. */
const UNAVAILABLE_CODE_PATTERN = /^(08|25006|28|3D|53|55|57)/;

export class DatabaseUnavailableError extends Error {
  readonly code: string | undefined;

  constructor(cause: Error & { code?: string }) {
    super(`PostgreSQL at DATABASE_URL is unavailable: ${cause.message || cause.code}`, { cause });
    this.code = cause.code;
  }
}

export interface Queryable {
  /** A statement with a `name` is prepared once per connection. */
  runQuery<Row extends pg.QueryResultRow>(statement: pg.QueryConfig<unknown[]>): Promise<Row[]>;
}

export interface Database extends Queryable {
  runTransaction<Result>(operation: (transaction: Queryable) => Promise<Result>): Promise<Result>;
  closeDatabase(): Promise<void>;
}

/** The driver reports network failures and timeouts as plain errors, and SQL failures as `DatabaseError`. */
function throwClassifiedError(error: Error): never {
  const isStatementError = error instanceof pg.DatabaseError && !UNAVAILABLE_CODE_PATTERN.test(error.code ?? '');
  throw isStatementError ? error : new DatabaseUnavailableError(error);
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  return { runQuery: (statement) => client.query(statement).then(({ rows }) => rows, throwClassifiedError) };
}

/** An `error` event without a listener ends the process. The pool drops the connection, and its query rejects. */
function ignoreConnectionError(): void {}

export function connectDatabase(url: string, { poolSize = 10, statementTimeoutMs = 0 } = {}): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: statementTimeoutMs,
    query_timeout: statementTimeoutMs,
    // The planner overestimates the search for typo corrections, and would spend longer compiling it than running it.
    options: '-c jit=off',
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    ...createQueryable(pool),
    async runTransaction(operation) {
      const client = await pool.connect().catch(throwClassifiedError);
      const transaction = createQueryable(client);
      try {
        await transaction.runQuery({ text: 'BEGIN' });
        const result = await operation(transaction);
        await transaction.runQuery({ text: 'COMMIT' });
        client.release();
        return result;
      } catch (error) {
        // Closing the connection rolls the transaction back.
        client.release(true);
        throw error;
      }
    },
    closeDatabase: () => pool.end(),
  };
}
