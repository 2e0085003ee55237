import { RECORD_KINDS, type SyncState } from '@/domain/records';
import { selectSingleRow, type SqlConnection } from './connection';

export interface UnsyncedCounts {
  /** Rows that the server does not have yet, rejected ones included. */
  unsyncedCount: number;
  rejectedCount: number;
}

// The state is a literal, because SQLite picks a partial index when it prepares the statement.
function buildCountExpression(syncState: SyncState): string {
  return RECORD_KINDS.map(
    (kind) => `(SELECT count(*) FROM ${kind} WHERE syncState = '${syncState}')`,
  ).join(' + ');
}

export async function countUnsyncedRows(sql: SqlConnection): Promise<UnsyncedCounts> {
  const counts = await selectSingleRow<{ pending: number; rejected: number }>(
    sql,
    `SELECT ${buildCountExpression('pending')} AS pending,
            ${buildCountExpression('conflict')} AS rejected`,
  );
  return { unsyncedCount: counts.pending + counts.rejected, rejectedCount: counts.rejected };
}

export async function countLiveBusinesses(sql: SqlConnection): Promise<number> {
  const { businessCount } = await selectSingleRow<{ businessCount: number }>(
    sql,
    'SELECT count(*) AS businessCount FROM business WHERE deletedAt IS NULL',
  );
  return businessCount;
}
