/** expo-sqlite's native module, backed by a real SQLite file that is new for each test. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import type { SqlValue } from '@/lib/db/connection';
import { openNodeConnection } from '../../support/nodeSqlite';

let directory: string;
let connection: ReturnType<typeof openNodeConnection> | undefined;

export function getDatabasePath() {
  return path.join(directory, 'tallytent.db');
}

/** Returns the connection that the app's statements run on. */
export function getConnection() {
  connection ??= openNodeConnection(getDatabasePath());
  return connection;
}

export function closeConnection() {
  connection?.close();
  connection = undefined;
}

beforeEach(() => {
  directory = mkdtempSync(path.join(tmpdir(), 'tallytent-native-'));
});

afterEach(() => {
  closeConnection();
  rmSync(directory, { recursive: true });
});

class NativeStatement {
  source = '';
  private rows: Record<string, SqlValue>[] = [];

  async runAsync(
    _database: NativeDatabase,
    parameters: Record<string, SqlValue>,
    _blobParameters: unknown,
    isPositional: boolean,
  ) {
    const values = isPositional ? Object.values(parameters) : parameters;
    this.rows = await getConnection().selectRows(this.source, values);
    return { firstRowValues: Object.values(this.rows[0] ?? {}) };
  }

  async getColumnNamesAsync() {
    return Object.keys(this.rows[0] ?? {});
  }

  /** Returns the rows after the first, which `runAsync` has returned. */
  async getAllAsync() {
    return this.rows.slice(1).map((row) => Object.values(row));
  }

  async finalizeAsync() {
    this.rows = [];
  }
}

export const openNativeDatabase = jest.fn();

class NativeDatabase {
  constructor(
    private readonly databasePath: string,
    private readonly options: object,
  ) {}

  async initAsync() {
    await openNativeDatabase(this.databasePath, this.options);
  }

  async execAsync(script: string) {
    await getConnection().runScript(script);
  }

  async prepareAsync(statement: NativeStatement, source: string) {
    statement.source = source;
  }
}

export const sqliteModule = {
  defaultDatabaseDirectory: 'SQLite',
  ensureDatabasePathExistsAsync: jest.fn(),
  NativeDatabase,
  NativeStatement,
};
