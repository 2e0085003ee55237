/** Undoes a business's deletion when it would hide an entry that the deleting device never saw. */
import { computeNextUpdatedAt, RECORD_KINDS, type RecordVersion } from '@/domain/records';
import type { SyncRow } from '@/domain/syncProtocol';
import { selectFirstRow, type SqlConnection } from './connection';
import {
  listRestoredBusinesses,
  trackDeletedBusiness,
  untrackDeletedBusiness,
  wasBusinessDeleted,
} from './deletedBusinesses';
import { isPastRetention } from './purge';
import { buildBusinessCondition, findRecord } from './recordTable';
import { findSyncCursor } from './syncCursor';

type Deletion = Pick<RecordVersion, 'id' | 'updatedAt'>;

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
  await trackDeletedBusiness(sql, deletion.id, { isPurged: false });
  if (business === null) return;
  if (business.syncState !== 'synced' && business.updatedAt > deletion.updatedAt) return;

  // A rejected entry never uploads, so it must not undo a deletion that this device made.
  const isUnsynced =
    business.deletedAt === null ? "syncState != 'synced'" : "syncState = 'pending'";
  const unseenEntry = await selectFirstRow(
    sql,
    `SELECT id FROM entry
     WHERE businessId = ? AND deletedAt IS NULL AND (updatedAt > ? OR ${isUnsynced}) LIMIT 1`,
    [deletion.id, deletion.updatedAt],
  );
  if (unseenEntry !== null) await restoreBusiness(sql, deletion, now);
}

/**
 * Handles a live business from the server, before it is stored. If another device restored it after
 * the server's purge, the server has only that device's records, so this one pushes its own too.
 */
export async function resolveLiveBusiness(
  sql: SqlConnection,
  row: SyncRow,
  now: Date,
): Promise<void> {
  if (await mayHaveBeenRestored(sql, row, now)) await markRecordsPending(sql, row.id);
}

async function mayHaveBeenRestored(sql: SqlConnection, row: SyncRow, now: Date): Promise<boolean> {
  if (await wasBusinessDeleted(sql, row.id)) return true;
  const business = await findRecord(sql, 'business', row.id);
  if (business === null) return false;
  if (business.deletedAt !== null) return business.updatedAt <= row.updatedAt;
  if (business.updatedAt === row.updatedAt && business.syncState === 'synced') return false;
  // A device that was away for the whole retention period can have missed the deletion itself.
  const lastSyncedAt = (await findSyncCursor(sql))?.lastSyncedAt ?? business.syncedAt;
  return lastSyncedAt === null || isPastRetention(lastSyncedAt, now);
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

/**
 * Runs at the end of a pull. Returns true if the pull brought back a business that this device had
 * purged: its records may be behind the cursor, so only a full pull is sure to return them.
 */
export async function reconcileRestoredBusinesses(sql: SqlConnection): Promise<boolean> {
  const businesses = await listRestoredBusinesses(sql);
  for (const { id, isPurged, isSynced } of businesses) {
    // Until the restoration reaches the server, it can still purge the rows that were just pulled.
    if (!isSynced) await markRecordsPending(sql, id);
    if (isSynced || isPurged) await untrackDeletedBusiness(sql, id);
  }
  return businesses.some(({ isPurged }) => isPurged);
}

async function restoreBusiness(sql: SqlConnection, deletion: Deletion, now: Date): Promise<void> {
  await sql.runStatement('UPDATE business SET deletedAt = NULL, updatedAt = ? WHERE id = ?', [
    computeNextUpdatedAt(now, deletion.updatedAt),
    deletion.id,
  ]);
  await markRecordsPending(sql, deletion.id);
}

/** The records keep their `updatedAt`, so another device's later edits and deletions still win. */
async function markRecordsPending(sql: SqlConnection, businessId: string): Promise<void> {
  for (const kind of RECORD_KINDS) {
    await sql.runStatement(
      `UPDATE ${kind} SET syncState = 'pending', syncedAt = NULL
       WHERE syncState = 'synced' AND ${buildBusinessCondition(kind)}`,
      { $businessId: businessId },
    );
  }
}
