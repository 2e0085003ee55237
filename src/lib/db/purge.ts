/** Removes soft-deleted rows: after the retention period, or when the server has purged them. */
import { accountQuery } from './account';
import type { SqlConnection } from './connection';
import { buildBusinessCondition } from './recordTable';
import { RECORD_KINDS, type RecordKind } from '@/domain/records';
import { DELETION_RETENTION_DAYS, type SyncRow } from '@/domain/syncProtocol';

const RETENTION_MS = DELETION_RETENTION_DAYS * 24 * 60 * 60 * 1000;
const KINDS_CHILDREN_FIRST = [...RECORD_KINDS].reverse();

/** Selects the ids that live rows refer to. Those records stay, so that their names still show. */
const REFERENCED_IDS: Partial<Record<RecordKind, string>> = {
  material: 'SELECT materialId FROM productMaterial WHERE deletedAt IS NULL',
  product: `SELECT productId FROM productMaterial WHERE deletedAt IS NULL
            UNION SELECT productId FROM entry WHERE deletedAt IS NULL AND productId IS NOT NULL`,
};

/**
 * Purges the deletions that synced over 30 days ago. A guest's deletions never sync, and no other
 * device has the rows, so their 30 days run from `deletedAt`.
 */
export async function purgeExpiredDeletions(sql: SqlConnection, now: Date): Promise<void> {
  const account = await accountQuery.read(sql);
  const condition = `deletedAt IS NOT NULL AND ${account?.isGuest ? 'deletedAt' : 'syncedAt'} <= ?`;
  const cutoff = new Date(now.getTime() - RETENTION_MS).toISOString();

  if (account?.isGuest === false) {
    await sql.runStatement(
      `INSERT OR IGNORE INTO purgedBusiness SELECT ?, id FROM business WHERE ${condition}`,
      [account.id, cutoff],
    );
  }
  for (const kind of KINDS_CHILDREN_FIRST) await purgeRows(sql, kind, condition, cutoff);
}

/** Purges the local copies of `tombstones`, except those that are unsynced and strictly newer. */
export async function applyTombstones(
  sql: SqlConnection,
  kind: RecordKind,
  tombstones: readonly SyncRow[],
  now: Date,
): Promise<void> {
  const deletedRows = await sql.selectRows<{ id: string }>(
    `UPDATE ${kind}
     SET updatedAt = tombstone.value, deletedAt = tombstone.value,
         syncState = 'synced', syncedAt = ?, syncError = NULL
     FROM json_each(?) AS tombstone
     WHERE ${kind}.id = tombstone.key AND (syncState = 'synced' OR updatedAt <= tombstone.value)
     RETURNING id`,
    [
      now.toISOString(),
      JSON.stringify(Object.fromEntries(tombstones.map((row) => [row.id, row.updatedAt]))),
    ],
  );
  const ids = JSON.stringify(deletedRows.map((row) => row.id));
  await purgeRows(sql, kind, 'id IN (SELECT value FROM json_each(?))', ids);
}

/**
 * Clears the record of each purged business that a pull has brought back, and returns their number.
 * The server's copies of its records are behind the cursor, so only a full pull returns them.
 */
export async function reclaimPurgedBusinesses(sql: SqlConnection): Promise<number> {
  const rows = await sql.selectRows(
    `DELETE FROM purgedBusiness WHERE (accountId, id) IN (SELECT accountId, id FROM business)
     RETURNING id`,
  );
  return rows.length;
}

async function purgeRows(
  sql: SqlConnection,
  kind: RecordKind,
  condition: string,
  parameter: string,
): Promise<void> {
  const referencedIds = REFERENCED_IDS[kind];
  const purgedRows = await sql.selectRows<{ id: string }>(
    `DELETE FROM ${kind}
     WHERE ${condition} ${referencedIds ? `AND id NOT IN (${referencedIds})` : ''} RETURNING id`,
    [parameter],
  );
  if (kind !== 'business') return;
  for (const business of purgedRows) {
    for (const childKind of KINDS_CHILDREN_FIRST) {
      await sql.runStatement(
        `DELETE FROM ${childKind} WHERE ${buildBusinessCondition(childKind)}`,
        {
          $businessId: business.id,
        },
      );
    }
  }
}
