/** Removes soft-deleted rows once the retention period has passed. */
import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import { DELETION_RETENTION_DAYS } from '@/domain/syncProtocol';
import { accountQuery } from './account';
import type { SqlConnection } from './connection';
import { trackDeletedBusiness } from './deletedBusinesses';
import { buildBusinessCondition } from './recordTable';

const RETENTION_MS = DELETION_RETENTION_DAYS * 24 * 60 * 60 * 1000;
const KINDS_CHILDREN_FIRST = [...RECORD_KINDS].reverse();

/** Selects the ids that live rows refer to. Those records stay, so that their names still show. */
const REFERENCED_IDS: Partial<Record<RecordKind, string>> = {
  material: 'SELECT materialId FROM productMaterial WHERE deletedAt IS NULL',
  product: `SELECT productId FROM productMaterial WHERE deletedAt IS NULL
            UNION SELECT productId FROM entry WHERE deletedAt IS NULL AND productId IS NOT NULL`,
};

function computeRetentionCutoff(now: Date): string {
  return new Date(now.getTime() - RETENTION_MS).toISOString();
}

export function isPastRetention(instant: string, now: Date): boolean {
  return instant <= computeRetentionCutoff(now);
}

/**
 * Purges the deletions that synced 30 days ago or more, and all records of a purged business. A
 * guest's deletions never sync, and no other device has the rows, so they count from `deletedAt`.
 */
export async function purgeExpiredDeletions(sql: SqlConnection, now: Date): Promise<void> {
  const isGuest = (await accountQuery.read(sql))?.isGuest;
  for (const kind of KINDS_CHILDREN_FIRST) {
    const referencedIds = REFERENCED_IDS[kind];
    const purgedRows = await sql.selectRows<{ id: string }>(
      `DELETE FROM ${kind}
       WHERE deletedAt IS NOT NULL AND ${isGuest ? 'deletedAt' : 'syncedAt'} <= ?
         ${referencedIds ? `AND id NOT IN (${referencedIds})` : ''}
       RETURNING id`,
      [computeRetentionCutoff(now)],
    );
    if (kind !== 'business') continue;
    for (const { id } of purgedRows) {
      await deleteBusinessRecords(sql, id);
      await trackDeletedBusiness(sql, id, { isPurged: true });
    }
  }
}

async function deleteBusinessRecords(sql: SqlConnection, businessId: string): Promise<void> {
  for (const kind of KINDS_CHILDREN_FIRST) {
    await sql.runStatement(`DELETE FROM ${kind} WHERE ${buildBusinessCondition(kind)}`, {
      $businessId: businessId,
    });
  }
}
