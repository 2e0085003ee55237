import { openDatabaseAsync, type SQLiteDatabase, type SQLiteStatement } from 'expo-sqlite';
import type { SqlConnection, SqlParameters } from '@/lib/db/connection';

const DATABASE_FILE_NAME = 'tallytent.db';

function createConnection(sqlite: SQLiteDatabase): SqlConnection {
  // Reuse halves the native calls of a query. Values are always bound, so the set stays small.
  const preparedStatements = new Map<string, SQLiteStatement>();

  async function runPrepared<Result>(
    source: string,
    operation: (statement: SQLiteStatement) => Promise<Result>,
  ): Promise<Result> {
    const statement = preparedStatements.get(source) ?? (await sqlite.prepareAsync(source));
    preparedStatements.set(source, statement);
    try {
      return await operation(statement);
    } catch (error) {
      // A failed statement keeps its error state, which finalizing it reports once more.
      preparedStatements.delete(source);
      await statement.finalizeAsync().catch(() => undefined);
      throw error;
    }
  }

  return {
    selectRows: <Row>(source: string, parameters: SqlParameters = []) =>
      runPrepared(source, async (statement) =>
        (await statement.executeAsync<Row>(parameters)).getAllAsync(),
      ),
    async runStatement(source, parameters = []) {
      await runPrepared(source, (statement) => statement.executeAsync(parameters));
    },
    runScript: (script) => sqlite.execAsync(script),
  };
}

// expo-sqlite fails on Android when one file is opened twice, so every caller shares this.
let sharedConnection: Promise<SqlConnection> | undefined;

export function openSqliteConnection(): Promise<SqlConnection> {
  // A cached native connection does not survive a restart of the JavaScript runtime on Android.
  sharedConnection ??= openDatabaseAsync(DATABASE_FILE_NAME, { useNewConnection: true }).then(
    createConnection,
    (error: unknown) => {
      sharedConnection = undefined;
      throw error;
    },
  );
  return sharedConnection;
}
