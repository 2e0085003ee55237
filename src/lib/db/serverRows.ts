/** Stores the rows that the server sends, inside the caller's transaction. */
import { RECORD_KINDS, type RecordKind, type StoredRecord } from '@/domain/records';
import type { PullResponse, SyncRow } from '@/domain/syncProtocol';
import {
  reconcileRestoredBusinesses,
  resolveBusinessDeletion,
  resolveLiveBusiness,
  restoreBusinessesWithNewerEntries,
} from './businessRestoration';
import type { SqlConnection } from './connection';
import { upsertRecords } from './recordTable';
import { updateSyncCursor, type SyncCursor } from './syncCursor';

/** A subquery with the `id` and `updatedAt` of many rows, so that one statement updates them all. */
export const VERSION_TABLE =
  '(SELECT value ->> 0 AS versionId, value ->> 1 AS versionTime FROM json_each(?))';

/** Each row replaces the local copy, unless that is unsynced and strictly newer. */
export async function applyServerRows(
  sql: SqlConnection,
  rows: readonly SyncRow[],
  now: Date,
): Promise<void> {
  if (rows.length === 0) return;
  for (const row of rows) {
    if (row.kind !== 'business') continue;
    if (row.deletedAt === null) await resolveLiveBusiness(sql, row, now);
    else await resolveBusinessDeletion(sql, row, now);
  }

  const syncedAt = now.toISOString();
  for (const kind of RECORD_KINDS) {
    const records: StoredRecord<RecordKind>[] = [];
    const tombstones: SyncRow[] = [];
    for (const row of rows) {
      if (row.kind !== kind) continue;
      const { id, updatedAt, deletedAt, fields } = row;
      if (fields === null) tombstones.push(row);
      else
        records.push({
          id,
          updatedAt,
          deletedAt,
          syncState: 'synced',
          syncedAt,
          syncError: null,
          ...fields,
        });
    }
    if (tombstones.length > 0) await applyTombstones(sql, kind, tombstones, now);
    if (records.length > 0) {
      await upsertRecords(
        sql,
        kind,
        records,
        "syncState = 'synced' OR updatedAt <= excluded.updatedAt",
      );
    }
  }
  await restoreBusinessesWithNewerEntries(sql, rows, now);
}

/** Marks the local copies as deleted. The purge then removes them like any other deletion. */
function applyTombstones(
  sql: SqlConnection,
  kind: RecordKind,
  tombstones: readonly SyncRow[],
  now: Date,
): Promise<void> {
  return sql.runStatement(
    `UPDATE ${kind}
     SET updatedAt = versionTime, deletedAt = versionTime,
         syncState = 'synced', syncedAt = ?, syncError = NULL
     FROM ${VERSION_TABLE}
     WHERE id = versionId AND (syncState = 'synced' OR updatedAt <= versionTime)`,
    [now.toISOString(), serializeVersions(tombstones)],
  );
}

/** Returns the parameter of `VERSION_TABLE`. */
export function serializeVersions(rows: readonly SyncRow[]): string {
  return JSON.stringify(rows.map((row) => [row.id, row.updatedAt]));
}

/**
 * Stores a pulled page together with its cursor. Returns the stored cursor, which is null when the
 * next pull must start from the beginning.
 */
export async function applyPulledPage(
  sql: SqlConnection,
  cursor: SyncCursor,
  page: PullResponse,
  now: Date,
): Promise<string | null> {
  await applyServerRows(sql, page.rows, now);

  if (!cursor.isFirstPullComplete) {
    const hasBusiness = page.rows.some((row) => row.kind === 'business' && row.deletedAt === null);
    await updateSyncCursor(sql, {
      isFirstPullComplete: page.hasMore ? 0 : 1,
      receivedRowCount: cursor.receivedRowCount + page.rows.length,
      serverRowCount: page.totalRowCount ?? cursor.serverRowCount,
      hasAccountRecords: hasBusiness ? 1 : cursor.hasAccountRecords,
    });
  }

  const needsFullPull = !page.hasMore && (await reconcileRestoredBusinesses(sql));
  const lastPulledAt = needsFullPull ? null : page.cursor;
  await updateSyncCursor(sql, { lastPulledAt });
  return lastPulledAt;
}
