import type { PushResult, SyncRow } from '../../src/domain/syncProtocol';
import { lockAccount } from '../auth/accounts';
import type { DatabasePool, SqlExecutor } from '../db/pool';
import { resolveConflicts } from './conflicts';
import { advanceCursor, INITIAL_CURSOR, selectLatestCursor } from './cursor';
import { isValidRow, parseRow, type RowRejection } from './parseRow';

interface PushOutcome {
  results: (PushResult | RowRejection)[];
  cursor?: string;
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

const REPLACE_ON_CONFLICT = `ON CONFLICT (account_id, id, kind) DO UPDATE
  SET fields = excluded.fields, updated_at = excluded.updated_at,
    deleted_at = excluded.deleted_at, changed_at = excluded.changed_at`;

/** Stores `rows` with consecutive `changed_at` values, and returns the last as the new cursor. */
async function writeRows(
  sql: SqlExecutor,
  accountId: string,
  rows: SyncRow[],
  hasStoredCopies: boolean,
): Promise<string> {
  const cursor = await advanceCursor(sql, accountId, rows.length);
  // Two savings of about a fifth each: `fields` is sent as JSON lines, which need no escaping,
  // and a push of new rows skips the conflict check.
  await sql.runQuery(
    `INSERT INTO records (account_id, kind, id, fields, updated_at, deleted_at, changed_at)
     SELECT $1, kind, id, fields::json, updated_at, deleted_at,
       $7::timestamptz - (cardinality($2) - row_number) * interval '1 microsecond'
     FROM unnest($2::text[], $3::uuid[], string_to_array($4, chr(10), 'null'), $5::text[], $6::text[])
       WITH ORDINALITY AS pushed (kind, id, fields, updated_at, deleted_at, row_number)
     ${hasStoredCopies ? REPLACE_ON_CONFLICT : ''}`,
    [
      accountId,
      rows.map((row) => row.kind),
      rows.map((row) => row.id),
      rows.map((row) => JSON.stringify(row.fields)).join('\n'),
      rows.map((row) => row.updatedAt),
      rows.map((row) => row.deletedAt),
      cursor,
    ],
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
      changedRows.length > 0
        ? await writeRows(sql, accountId, changedRows, storedRows.length > 0)
        : previousCursor;

    // A device that is behind keeps its cursor, or it would skip other devices' changes.
    return since === previousCursor ? { results, cursor } : { results };
  });
}
