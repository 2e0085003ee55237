import { selectSingleRow } from './connection';
import type { Database } from './database';
import { writeRecordDeletion } from './localEdits';
import { buildBusinessCondition } from './recordTable';
import { computeNextUpdatedAt, RECORD_KINDS } from '@/domain/records';

/**
 * Soft-deletes a business, stamped later than all of its records on this device. Another device
 * can then tell that an entry newer than the deletion was never seen by the user who deleted it.
 */
export function deleteBusiness(database: Database, id: string): Promise<void> {
  const updateTimes = RECORD_KINDS.map(
    (kind) => `SELECT updatedAt FROM ${kind} WHERE ${buildBusinessCondition(kind)}`,
  ).join(' UNION ALL ');

  return database.write(['business'], async (sql) => {
    const { latestUpdatedAt } = await selectSingleRow<{ latestUpdatedAt: string | null }>(
      sql,
      `SELECT max(updatedAt) AS latestUpdatedAt FROM (${updateTimes})`,
      { $businessId: id },
    );
    const now = new Date(computeNextUpdatedAt(database.getCurrentTime(), latestUpdatedAt));
    await writeRecordDeletion(sql, { kind: 'business', id, now }, true);
  });
}
