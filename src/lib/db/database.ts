import type { RecordKind } from '@/domain/records';
import { createSerialQueue } from '@/lib/serialQueue';
import { runTransaction, type SqlConnection } from './connection';
import { applyMigrations } from './migrate';

/** The tables that live queries observe. `dailyTotal` changes only with `entry`. */
export type TableName = RecordKind | 'account' | 'syncCursor';

export type CommitListener = (changedTables: readonly TableName[]) => void;

type Operation<Result> = (sql: SqlConnection) => Promise<Result>;

export interface DatabaseEnvironment {
  getCurrentTime: () => Date;
  generateId: () => string;
}

/**
 * The app's SQLite database. Reads and writes share one FIFO queue, because overlapping statements
 * crash expo-sqlite on Android. An operation must not await `read` or `write`: that deadlocks.
 */
export interface Database extends DatabaseEnvironment {
  read<Result>(operation: Operation<Result>): Promise<Result>;
  /** Runs `operation` in a transaction, and resolves once it is durably committed. */
  write<Result>(changedTables: readonly TableName[], operation: Operation<Result>): Promise<Result>;
  /** Calls `listener` after each commit. Returns the function that unsubscribes it. */
  subscribeToCommits(listener: CommitListener): () => void;
}

// synchronous = FULL syncs the log on each commit, so a confirmed save survives a power loss.
// On iOS that also takes fullfsync, because fsync there does not flush the drive's cache.
// A negative cache_size is in KiB: 64 MiB holds 100,000 entries with their indexes.
const CONNECTION_SETTINGS = `
  PRAGMA journal_mode = WAL;
  PRAGMA synchronous = FULL;
  PRAGMA fullfsync = ON;
  PRAGMA cache_size = -65536;
  PRAGMA temp_store = MEMORY;
  PRAGMA foreign_keys = ON;
`;

/** Configures and migrates `connection`. After a failure, it can be called again to retry. */
export async function initializeDatabase(
  connection: SqlConnection,
  environment: DatabaseEnvironment,
): Promise<Database> {
  await connection.runScript(CONNECTION_SETTINGS);
  await applyMigrations(connection);

  const listeners = new Set<CommitListener>();
  const enqueueOperation = createSerialQueue();

  return {
    ...environment,
    read: (operation) => enqueueOperation(() => operation(connection)),
    async write(changedTables, operation) {
      const result = await enqueueOperation(() => runTransaction(connection, operation));
      listeners.forEach((listener) => listener(changedTables));
      return result;
    },
    subscribeToCommits(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
