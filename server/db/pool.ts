import { DatabaseError, Pool, type PoolClient, type QueryResultRow } from 'pg';
import type { Logger } from 'pino';
import { ApiError } from '../apiError';

const CONNECTION_TIMEOUT_MS = 10_000;
const STATEMENT_TIMEOUT_MS = 30_000;

// SQLSTATE classes: connection exception, transaction rollback, insufficient resources and
// operator intervention.
const TRANSIENT_SQLSTATE_PATTERN = /^(08|40|53|57)/;

export interface SqlExecutor {
  runQuery<Row extends QueryResultRow>(statement: string, parameters?: unknown[]): Promise<Row[]>;
}

export interface DatabasePool extends SqlExecutor {
  runTransaction<Result>(operation: (sql: SqlExecutor) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

function throwUnavailableError(cause: unknown): never {
  throw new ApiError('service_unavailable', 'The database is unavailable.', { cause });
}

function createExecutor(client: PoolClient): SqlExecutor {
  return {
    async runQuery(statement, parameters) {
      try {
        return (await client.query(statement, parameters)).rows;
      } catch (error) {
        // An error without a SQLSTATE comes from the socket.
        const isTransient =
          !(error instanceof DatabaseError) || TRANSIENT_SQLSTATE_PATTERN.test(error.code ?? '');
        if (isTransient) throwUnavailableError(error);
        throw error;
      }
    },
  };
}

/** Creates a connection pool that reports transient failures as `service_unavailable`. */
export function createDatabasePool(databaseUrl: string, logger: Logger): DatabasePool {
  const pool = new Pool({
    connectionString: databaseUrl,
    application_name: 'tallytent',
    keepAlive: true,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    statement_timeout: STATEMENT_TIMEOUT_MS,
    // Releases an account's lock when the process that holds it hangs or loses its network.
    idle_in_transaction_session_timeout: STATEMENT_TIMEOUT_MS,
  });

  // An `error` event without a listener ends the process. The pool listens only to idle clients,
  // so each client gets its own listener, and the pool's repeat of the event is ignored.
  pool.on('connect', (client) => {
    client.on('error', (error) => logger.warn({ error }, 'Database connection lost'));
  });
  pool.on('error', () => {});

  async function runWithClient<Result>(
    operation: (sql: SqlExecutor) => Promise<Result>,
  ): Promise<Result> {
    const client = await pool.connect().catch(throwUnavailableError);
    try {
      const result = await operation(createExecutor(client));
      client.release();
      return result;
    } catch (error) {
      // A client that cannot roll back is broken, and `release(true)` discards it.
      await client.query('ROLLBACK').then(
        () => client.release(),
        () => client.release(true),
      );
      throw error;
    }
  }

  return {
    runQuery: (statement, parameters) =>
      runWithClient((sql) => sql.runQuery(statement, parameters)),
    runTransaction: (operation) =>
      runWithClient(async (sql) => {
        await sql.runQuery('BEGIN');
        const result = await operation(sql);
        await sql.runQuery('COMMIT');
        return result;
      }),
    close: () => pool.end(),
  };
}
