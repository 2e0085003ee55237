import type { DateRange } from '@/domain/calendar';
import { computeNextUpdatedAt, RECORD_KINDS, type Business } from '@/domain/records';
import { selectSingleRow } from './connection';
import type { Database } from './database';
import { writeRecordDeletion } from './localEdits';
import { defineQuery, type Page } from './query';
import { buildBusinessCondition, findRecord, listRecordColumns } from './recordTable';
import { NET_CENTS } from './totals';

export interface BusinessWithNet extends Business {
  netCents: number;
}

export const businessQuery = defineQuery(['business'], (sql, id: string) =>
  findRecord(sql, 'business', id),
);

/** One page of the businesses in name order, each with its net over the date range. */
export const businessesQuery = defineQuery(
  ['business', 'entry'],
  (sql, { startDate, endDate, limit, offset }: DateRange & Page) =>
    sql.selectRows<BusinessWithNet>(
      `SELECT ${listRecordColumns('business').join()},
         (SELECT ${NET_CENTS} FROM dailyTotal
          WHERE businessId = business.id AND date BETWEEN ? AND ?) AS netCents
       FROM business WHERE deletedAt IS NULL ORDER BY searchText, createdAt LIMIT ? OFFSET ?`,
      [startDate, endDate, limit, offset],
    ),
);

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
