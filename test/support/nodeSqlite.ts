import { randomUUID } from 'node:crypto';
import { Database as WasmDatabase } from 'node-sqlite3-wasm';
import type { SqlConnection, SqlParameters } from '@/lib/db/connection';
import { initializeDatabase, type DatabaseEnvironment } from '@/lib/db/database';

/** Opens a real SQLite connection in Node, in memory unless `filePath` is given. */
export function openNodeConnection(filePath?: string): SqlConnection & { close(): void } {
  const sqlite = new WasmDatabase(filePath);
  // This build has no shared memory, without which WAL needs an exclusive lock.
  sqlite.exec('PRAGMA locking_mode = EXCLUSIVE');
  return {
    selectRows: async <Row>(statement: string, parameters?: SqlParameters) =>
      sqlite.all(statement, parameters) as Row[],
    runStatement: async (statement, parameters) => void sqlite.run(statement, parameters),
    runScript: async (script) => sqlite.exec(script),
    close: () => sqlite.close(),
  };
}

export function createTestDatabase(
  environment: Partial<DatabaseEnvironment> = {},
  connection: SqlConnection = openNodeConnection(),
) {
  return initializeDatabase(connection, {
    getCurrentTime: () => new Date(),
    generateId: randomUUID,
    ...environment,
  });
}
