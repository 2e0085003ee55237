/**
 * A cursor is a `changed_at` value in ISO 8601 with microseconds. It stays a string outside SQL,
 * because a JavaScript `Date` would truncate it to milliseconds.
 */
import { instantSchema } from '../../src/domain/records';
import { requireAccountRow } from '../auth/accounts';
import type { SqlExecutor } from '../db/pool';

/** The cursor of an account that has never had a record. */
export const INITIAL_CURSOR = '1970-01-01T00:00:00.000000Z';

export const cursorSchema = instantSchema
  .max(INITIAL_CURSOR.length)
  .refine((cursor) => cursor >= INITIAL_CURSOR, 'Must not be earlier than 1970');

/** Returns the SQL expression that formats the timestamptz `column` as a cursor. */
export function buildCursorExpression(column: string): string {
  return `to_char(${column} AT TIME ZONE 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.US"Z"')`;
}

export async function selectLatestCursor(sql: SqlExecutor, accountId: string): Promise<string> {
  const rows = await sql.runQuery<{ cursor: string }>(
    `SELECT ${buildCursorExpression('last_changed_at')} AS cursor FROM accounts WHERE id = $1`,
    [accountId],
  );
  return requireAccountRow(rows).cursor;
}

/**
 * Reserves one microsecond for each of `rowCount` rows and returns the last as the new cursor.
 * The cursor increases even when the database's clock moves backwards.
 */
export async function advanceCursor(
  sql: SqlExecutor,
  accountId: string,
  rowCount: number,
): Promise<string> {
  const rows = await sql.runQuery<{ cursor: string }>(
    `UPDATE accounts
     SET last_changed_at = greatest(clock_timestamp(), last_changed_at + interval '1 millisecond')
       + $2 * interval '1 microsecond'
     WHERE id = $1
     RETURNING ${buildCursorExpression('last_changed_at')} AS cursor`,
    [accountId, rowCount],
  );
  return requireAccountRow(rows).cursor;
}
