import type { StateStorage } from 'zustand/middleware';
import { selectFirstRow } from './connection';
import type { Database } from './database';

/** Stores zustand state in the `preference` table, so the app keeps a single SQLite connection. */
export function createPreferenceStorage(database: Database): StateStorage<Promise<void>> {
  return {
    async getItem(key) {
      const row = await database.read((sql) =>
        selectFirstRow<{ value: string }>(sql, 'SELECT value FROM preference WHERE key = ?', [key]),
      );
      return row?.value ?? null;
    },
    setItem: (key, value) =>
      database.write([], (sql) =>
        sql.runStatement('INSERT OR REPLACE INTO preference VALUES (?, ?)', [key, value]),
      ),
    removeItem: (key) =>
      database.write([], (sql) => sql.runStatement('DELETE FROM preference WHERE key = ?', [key])),
  };
}
