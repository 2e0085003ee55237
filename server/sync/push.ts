import { isDeepStrictEqual } from 'node:util';
import type { PushResult, SyncRow } from '../../src/domain/syncProtocol';
import { lockAccount } from '../auth/accounts';
import type { DatabasePool, SqlExecutor } from '../db/pool';
import { advanceCursor, INITIAL_CURSOR, selectLatestCursor } from './cursor';
import { isValidRow, parseRow, type RowRejection } from './parseRow';

interface PushOutcome {
  results: (PushResult | RowRejection)[];
  cursor?: string;
}

function getRowKey({ kind, id }: SyncRow): string {
  return `${kind}:${id}`;
}

function selectStoredRows(
  sql: SqlExecutor,
  accountId: string,
  rows: SyncRow[],
): Promise<SyncRow[]> {
  // LIMIT forces one primary key lookup a row. A plain join may scan the whole account instead.
  return sql.runQuery<SyncRow>(
    `SELECT stored.* FROM unnest($2::uuid[], $3::text[]) AS pushed (id, kind), LATERAL (
       SELECT kind, id, fields, updated_at AS "updatedAt", deleted_at AS "deletedAt" FROM records
       WHERE account_id = $1 AND id = pushed.id AND kind = pushed.kind LIMIT 1
     ) AS stored`,
    [accountId, rows.map((row) => row.id), rows.map((row) => row.kind)],
  );
}

/** Applies last-write-wins in request order, so a repeated id competes with its earlier row. */
function resolveConflicts(
  pushedRows: (SyncRow | RowRejection)[],
  storedRows: SyncRow[],
): { results: PushOutcome['results']; changedRows: SyncRow[] } {
  const storedRowsByKey = new Map(storedRows.map((row) => [getRowKey(row), row]));
  const changedRowsByKey = new Map<string, SyncRow>();

  function resolveRow(row: SyncRow): PushResult {
    const { kind, id } = row;
    const key = getRowKey(row);
    const currentRow = changedRowsByKey.get(key) ?? storedRowsByKey.get(key);
    if (currentRow === undefined || row.updatedAt > currentRow.updatedAt) {
      changedRowsByKey.set(key, row);
    } else if (!isDeepStrictEqual(row, currentRow)) {
      return { kind, id, status: 'stale', row: currentRow };
    }
    return { kind, id, status: 'applied' };
  }

  const results = pushedRows.map((row) => (isValidRow(row) ? resolveRow(row) : row));
  return { results, changedRows: [...changedRowsByKey.values()] };
}

/** Stores `rows` with consecutive `changed_at` values, and returns the last as the new cursor. */
async function upsertRows(sql: SqlExecutor, accountId: string, rows: SyncRow[]): Promise<string> {
  const cursor = await advanceCursor(sql, accountId, rows.length);
  await sql.runQuery(
    `INSERT INTO records (account_id, kind, id, fields, updated_at, deleted_at, changed_at)
     SELECT $1, kind, id, fields, "updatedAt", "deletedAt",
       $3::timestamptz - ($4 - ordinality) * interval '1 microsecond'
     FROM ROWS FROM (
       json_to_recordset($2) AS (kind text, id uuid, fields json, "updatedAt" text, "deletedAt" text)
     ) WITH ORDINALITY
     ON CONFLICT (account_id, id, kind) DO UPDATE
     SET fields = excluded.fields, updated_at = excluded.updated_at,
       deleted_at = excluded.deleted_at, changed_at = excluded.changed_at`,
    [accountId, JSON.stringify(rows), cursor, rows.length],
  );
  return cursor;
}

/** Stores a push in one transaction. The account's lock keeps cursors in commit order. */
export function pushRows(
  database: DatabasePool,
  accountId: string,
  inputRows: unknown[],
  since: string = INITIAL_CURSOR,
): Promise<PushOutcome> {
  const pushedRows = inputRows.map(parseRow);

  return database.runTransaction(async (sql) => {
    await lockAccount(sql, accountId);
    const previousCursor = await selectLatestCursor(sql, accountId);
    const storedRows = await selectStoredRows(sql, accountId, pushedRows.filter(isValidRow));
    const { results, changedRows } = resolveConflicts(pushedRows, storedRows);
    const cursor =
      changedRows.length > 0 ? await upsertRows(sql, accountId, changedRows) : previousCursor;

    // A device that is behind keeps its cursor, or it would skip other devices' changes.
    return since === previousCursor ? { results, cursor } : { results };
  });
}
