/** Undoes a business's deletion when it would hide an entry that the deleting device never saw. */
import { selectFirstRow, type SqlConnection } from './connection';
import { buildBusinessCondition, findRecord } from './recordTable';
import { computeNextUpdatedAt, RECORD_KINDS, type RecordVersion } from '@/domain/records';
import type { SyncRow } from '@/domain/syncProtocol';

type Deletion = Pick<RecordVersion, 'id' | 'updatedAt'>;

const SET_PENDING = "syncState = 'pending', syncedAt = NULL, syncError = NULL";

/**
 * Handles a business's deletion or tombstone from the server, before it is stored. A restored
 * business is pending and newer than `deletion`, so storing `deletion` then changes nothing.
 */
export async function resolveBusinessDeletion(
  sql: SqlConnection,
  deletion: SyncRow,
  now: Date,
): Promise<void> {
  const business = await findRecord(sql, 'business', deletion.id);
  if (business === null) return;
  const isLive = business.deletedAt === null;

  if (business.syncState !== 'synced' && business.updatedAt > deletion.updatedAt) {
    if (!isLive) return;
  } else {
    // A rejected entry never uploads, so it must not undo a deletion that this device made.
    const unseenEntry = await selectFirstRow(
      sql,
      `SELECT id FROM entry
       WHERE businessId = ? AND deletedAt IS NULL
         AND (updatedAt > ? OR ${isLive ? "syncState != 'synced'" : "syncState = 'pending'"})
       LIMIT 1`,
      [deletion.id, deletion.updatedAt],
    );
    if (unseenEntry === null) return;
    await restoreBusiness(sql, deletion, now);
  }
  if (deletion.fields === null) await supersedeTombstones(sql, deletion);
}

/** Restores each deleted business of which `rows` holds a live entry newer than the deletion. */
export async function restoreBusinessesWithNewerEntries(
  sql: SqlConnection,
  rows: readonly SyncRow[],
  now: Date,
): Promise<void> {
  const deletions = await sql.selectRows<Deletion>(
    'SELECT id, updatedAt FROM business WHERE deletedAt IS NOT NULL',
  );
  for (const deletion of deletions) {
    const hasNewerEntry = rows.some(
      (row) =>
        row.kind === 'entry' &&
        row.fields?.businessId === deletion.id &&
        row.deletedAt === null &&
        row.updatedAt > deletion.updatedAt,
    );
    if (hasNewerEntry) await restoreBusiness(sql, deletion, now);
  }
}

/**
 * Restores each business that got an entry after its deletion arrived, from a form that was open.
 * The device's own deletions never match: they upload only after the business's pending entries.
 */
export async function restoreBusinessesWithPendingEntries(
  sql: SqlConnection,
  now: Date,
): Promise<void> {
  const deletions = await sql.selectRows<Deletion>(
    `SELECT id, updatedAt FROM business
     WHERE deletedAt IS NOT NULL AND syncState = 'synced' AND EXISTS (
       SELECT 1 FROM entry
       WHERE businessId = business.id AND syncState = 'pending' AND deletedAt IS NULL)`,
  );
  for (const deletion of deletions) await restoreBusiness(sql, deletion, now);
}

async function restoreBusiness(sql: SqlConnection, deletion: Deletion, now: Date): Promise<void> {
  await sql.runStatement('UPDATE business SET deletedAt = NULL, updatedAt = ? WHERE id = ?', [
    computeNextUpdatedAt(now, deletion.updatedAt),
    deletion.id,
  ]);
  // The records keep their `updatedAt`, so another device's later edits still win.
  for (const kind of RECORD_KINDS) {
    await sql.runStatement(
      `UPDATE ${kind} SET ${SET_PENDING} WHERE ${buildBusinessCondition(kind)}`,
      { $businessId: deletion.id },
    );
  }
}

/** The server holds tombstones for a purged business's records, and only newer rows replace them. */
async function supersedeTombstones(sql: SqlConnection, deletion: Deletion): Promise<void> {
  const updatedAt = computeNextUpdatedAt(new Date(0), deletion.updatedAt);
  for (const kind of RECORD_KINDS) {
    await sql.runStatement(
      `UPDATE ${kind} SET ${SET_PENDING},
         updatedAt = max($updatedAt, strftime('%Y-%m-%dT%H:%M:%fZ', updatedAt, '+0.001 seconds'))
       WHERE ${buildBusinessCondition(kind)}`,
      { $businessId: deletion.id, $updatedAt: updatedAt },
    );
  }
}
