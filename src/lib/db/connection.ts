export type SqlValue = string | number | null;

/** Values for `?` placeholders, or for `$name` placeholders keyed with the dollar sign. */
export type SqlParameters = SqlValue[] | Record<string, SqlValue>;

/** One open SQLite connection. Only `Database` holds it, so statements never overlap. */
export interface SqlConnection {
  /** Runs one statement and returns its rows. */
  selectRows<Row>(statement: string, parameters?: SqlParameters): Promise<Row[]>;
  /** Runs one statement that returns no rows. */
  runStatement(statement: string, parameters?: SqlParameters): Promise<void>;
  /** Runs semicolon-separated statements without parameters. */
  runScript(script: string): Promise<void>;
}

export async function selectFirstRow<Row>(
  sql: SqlConnection,
  statement: string,
  parameters?: SqlParameters,
): Promise<Row | null> {
  const [row] = await sql.selectRows<Row>(statement, parameters);
  return row ?? null;
}

/** For a statement that always returns one row, such as an aggregate without GROUP BY. */
export async function selectSingleRow<Row>(
  sql: SqlConnection,
  statement: string,
  parameters?: SqlParameters,
): Promise<Row> {
  const row = await selectFirstRow<Row>(sql, statement, parameters);
  if (row === null) throw new Error(`Expected one row, got none, from: ${statement}`);
  return row;
}

export async function runTransaction<Result>(
  sql: SqlConnection,
  operation: (sql: SqlConnection) => Promise<Result>,
): Promise<Result> {
  await sql.runScript('BEGIN IMMEDIATE');
  try {
    const result = await operation(sql);
    await sql.runScript('COMMIT');
    return result;
  } catch (error) {
    // After SQLITE_FULL or SQLITE_IOERR, SQLite has rolled back already and ROLLBACK fails too.
    await sql.runScript('ROLLBACK').catch(() => undefined);
    throw error;
  }
}
