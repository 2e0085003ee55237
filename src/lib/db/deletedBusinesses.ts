/**
 * Remembers the businesses that were deleted on the server. The server and each device purge a
 * deleted business's records at different times, so one that comes back needs them exchanged again.
 */
import { selectFirstRow, type SqlConnection } from './connection';

/** `isPurged` says that the device has neither the business nor its records. Ignored for a guest. */
export function trackDeletedBusiness(
  sql: SqlConnection,
  id: string,
  { isPurged }: { isPurged: boolean },
): Promise<void> {
  return sql.runStatement(
    `INSERT INTO deletedBusiness SELECT id, ?, ? FROM account WHERE NOT isGuest
     ON CONFLICT DO UPDATE SET isPurged = max(isPurged, excluded.isPurged)`,
    [id, Number(isPurged)],
  );
}

export async function wasBusinessDeleted(sql: SqlConnection, id: string): Promise<boolean> {
  const row = await selectFirstRow(
    sql,
    'SELECT id FROM deletedBusiness WHERE accountId = (SELECT id FROM account) AND id = ?',
    [id],
  );
  return row !== null;
}

interface RestoredBusiness {
  id: string;
  isPurged: number;
  isSynced: number;
}

/** Returns the tracked businesses that are live on the device. */
export function listRestoredBusinesses(sql: SqlConnection): Promise<RestoredBusiness[]> {
  return sql.selectRows(
    `SELECT id, isPurged, syncState = 'synced' AS isSynced
     FROM deletedBusiness JOIN business USING (accountId, id) WHERE deletedAt IS NULL`,
  );
}

export function untrackDeletedBusiness(sql: SqlConnection, id: string): Promise<void> {
  return sql.runStatement(
    'DELETE FROM deletedBusiness WHERE accountId = (SELECT id FROM account) AND id = ?',
    [id],
  );
}
