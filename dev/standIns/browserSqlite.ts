import type { SqlConnection } from '@/lib/db/connection';
import { openSqliteConnection } from '@/lib/services/sqlite';

/** A browser has no shared memory, so SQLite needs an exclusive lock to use WAL as phones do. */
export async function openBrowserConnection(): Promise<SqlConnection> {
  const connection = await openSqliteConnection();
  await connection.runScript('PRAGMA locking_mode = EXCLUSIVE');
  return connection;
}
