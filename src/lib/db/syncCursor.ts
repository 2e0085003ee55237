/** The signed-in account's pull cursor and the progress of its first sync. */
import { selectFirstRow, type SqlConnection } from './connection';

type SqlBoolean = 0 | 1;

export interface SyncCursor {
  accountId: string;
  /** The server's cursor, which is opaque to the device. */
  lastPulledAt: string | null;
  lastSyncedAt: string | null;
  isFirstPullComplete: SqlBoolean;
  isFirstUploadComplete: SqlBoolean;
  /** The number of rows that were unsynced at sign-in. */
  uploadRowCount: number;
  receivedRowCount: number;
  serverRowCount: number | null;
  /** Whether a guest brought a business to the account at sign-in. */
  hasGuestRecords: SqlBoolean;
  /** Whether the account had a business of its own at sign-in. */
  hasAccountRecords: SqlBoolean;
  /** Whether this device sent `DELETE /account` and does not know the result. */
  isDeletionRequested: SqlBoolean;
}

const IS_CURRENT_ACCOUNT = 'accountId = (SELECT id FROM account)';

/** Returns null for a guest, and when there is no account. */
export function findSyncCursor(sql: SqlConnection): Promise<SyncCursor | null> {
  return selectFirstRow(sql, `SELECT * FROM syncCursor WHERE ${IS_CURRENT_ACCOUNT}`);
}

export function updateSyncCursor(
  sql: SqlConnection,
  changes: Partial<Omit<SyncCursor, 'accountId'>>,
): Promise<void> {
  const assignments = Object.keys(changes).map((column) => `${column} = ?`);
  return sql.runStatement(
    `UPDATE syncCursor SET ${assignments.join()} WHERE ${IS_CURRENT_ACCOUNT}`,
    Object.values(changes),
  );
}
