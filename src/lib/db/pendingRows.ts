/** Reads the rows that await upload, and stores the server's result for each. */
import {
  computeNextUpdatedAt,
  listFieldNames,
  RECORD_KINDS,
  type RecordKind,
} from '@/domain/records';
import type { PushResult, SyncRow } from '@/domain/syncProtocol';
import { restoreBusinessesWithPendingEntries } from './businessRestoration';
import { selectSingleRow, type SqlConnection } from './connection';
import { findRecord, upsertRecords } from './recordTable';
import { applyServerRows, serializeVersions, VERSION_TABLE } from './serverRows';

// A business's deletion waits for the entries saved before it. Were it acknowledged first, they
// would look like sales made after the deletion, and restore the business.
const IS_BUSINESS_READY = `(deletedAt IS NULL OR NOT EXISTS (
  SELECT 1 FROM entry WHERE businessId = business.id AND syncState = 'pending'))`;

const PENDING_KINDS = RECORD_KINDS.map(
  (kind) =>
    `SELECT '${kind}' AS kind WHERE EXISTS (SELECT 1 FROM ${kind} WHERE syncState = 'pending')`,
).join(' UNION ALL ');

/** Returns up to `limit` pending rows, parents first, leaving out those in `excludedRows`. */
export async function listPendingRows(
  sql: SqlConnection,
  limit: number,
  excludedRows: readonly SyncRow[],
): Promise<SyncRow[]> {
  const rows: SyncRow[] = [];
  for (const { kind } of await sql.selectRows<{ kind: RecordKind }>(PENDING_KINDS)) {
    const fields = listFieldNames(kind).map((field) => `'${field}', ${field}`);
    const excludedIds = excludedRows.filter((row) => row.kind === kind).map((row) => row.id);
    // One JSON value crosses from SQLite to JavaScript much faster than a value for each column.
    const { rowsJson } = await selectSingleRow<{ rowsJson: string }>(
      sql,
      `SELECT json_group_array(json_object(
         'kind', '${kind}', 'id', id, 'fields', json_object(${fields.join()}),
         'updatedAt', updatedAt, 'deletedAt', deletedAt)) AS rowsJson
       FROM (
         SELECT * FROM ${kind}
         WHERE syncState = 'pending' AND id NOT IN (SELECT value FROM json_each(?))
           ${kind === 'business' ? `AND ${IS_BUSINESS_READY}` : ''}
         LIMIT ?)`,
      [JSON.stringify(excludedIds), limit - rows.length],
    );
    rows.push(...(JSON.parse(rowsJson) as SyncRow[]));
  }
  return rows;
}

/**
 * Stores the `results` of pushing `sentRows`, which match by index. The device must have pulled
 * every change that preceded the push. A row that was edited during the request stays pending.
 */
export async function applyPushResults(
  sql: SqlConnection,
  sentRows: readonly SyncRow[],
  results: readonly PushResult[],
  now: Date,
): Promise<void> {
  await restoreBusinessesWithPendingEntries(sql, now);

  const appliedRows: SyncRow[] = [];
  for (const [index, row] of sentRows.entries()) {
    const result = results[index];
    if (result?.status === 'applied') appliedRows.push(row);
    if (result?.status === 'stale') await resolveStaleRow(sql, result.row, now);
    if (result?.status === 'rejected') await markRejected(sql, row, result.error.message);
  }
  await markSynced(sql, appliedRows, now);
}

async function markSynced(sql: SqlConnection, rows: readonly SyncRow[], now: Date): Promise<void> {
  for (const kind of new Set(rows.map((row) => row.kind))) {
    await sql.runStatement(
      `UPDATE ${kind} SET syncState = 'synced', syncedAt = ?, syncError = NULL
       FROM ${VERSION_TABLE} WHERE id = versionId AND updatedAt = versionTime`,
      [now.toISOString(), serializeVersions(rows.filter((row) => row.kind === kind))],
    );
  }
}

function markRejected(sql: SqlConnection, row: SyncRow, reason: string): Promise<void> {
  return sql.runStatement(
    `UPDATE ${row.kind} SET syncState = 'conflict', syncError = ?
     WHERE id = ? AND updatedAt = ? AND syncState = 'pending'`,
    [reason, row.id, row.updatedAt],
  );
}

async function resolveStaleRow(sql: SqlConnection, serverRow: SyncRow, now: Date): Promise<void> {
  const record = await findRecord(sql, serverRow.kind, serverRow.id);
  // A pull has replaced the row since the push, possibly with a version newer than `serverRow`.
  if (record?.syncState !== 'pending') return;

  if (serverRow.deletedAt !== null && record.deletedAt === null) {
    // Pulling the deletion would have replaced this row, so it was saved afterwards: a goal or link
    // created again under its derived id after the purge, on a clock that is behind the deletion.
    const updatedAt = computeNextUpdatedAt(new Date(record.updatedAt), serverRow.updatedAt);
    await upsertRecords(sql, serverRow.kind, [{ ...record, updatedAt }]);
  } else {
    await applyServerRows(sql, [serverRow], now);
  }
}
