import { openDatabaseAsync } from 'expo-sqlite';
import type { SqlConnection } from '@/lib/db/connection';

const DATABASE_FILE_NAME = 'tallytent.db';

// expo-sqlite fails on Android when one file is opened twice, so a retry or a remount reuses this.
let connection: SqlConnection | undefined;

export async function openSqliteConnection(): Promise<SqlConnection> {
  if (connection) return connection;
  // A cached native connection does not survive a restart of the JavaScript runtime on Android.
  const sqlite = await openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true });
  connection = {
    selectRows: (statement, parameters = []) => sqlite.getAllAsync(statement, parameters),
    async runStatement(statement, parameters = []) {
      await sqlite.runAsync(statement, parameters);
    },
    runScript: (script) => sqlite.execAsync(script),
  };
  return connection;
}
