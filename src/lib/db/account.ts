import type { Account } from '@/domain/records';
import { selectFirstRow } from './connection';
import type { Database } from './database';
import { defineQuery } from './query';

/** The device's account, or null before the user has left Welcome. */
export const accountQuery = defineQuery(['account'], async (sql): Promise<Account | null> => {
  const row = await selectFirstRow<Omit<Account, 'isGuest'> & { isGuest: number }>(
    sql,
    'SELECT id, contactEmail, createdAt, isGuest FROM account',
  );
  return row && { ...row, isGuest: row.isGuest === 1 };
});

export function createGuestAccount(database: Database): Promise<void> {
  return database.write(['account'], (sql) =>
    sql.runStatement(
      `INSERT INTO account (id, createdAt, isGuest)
       SELECT ?, ?, 1 WHERE NOT EXISTS (SELECT 1 FROM account)`,
      [database.generateId(), database.getCurrentTime().toISOString()],
    ),
  );
}
