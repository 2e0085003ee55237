import { runTransaction, selectSingleRow, type SqlConnection } from './connection';
import { CREATE_RECORD_TABLES } from './migrations/001-records';
import { CREATE_SYNC_TABLES } from './migrations/002-sync';

/** Append only: a released migration is never edited. Index + 1 is the schema version. */
const MIGRATIONS: readonly string[] = [CREATE_RECORD_TABLES, CREATE_SYNC_TABLES];

/** Applies each pending migration in one transaction with its `user_version`. */
export async function applyMigrations(
  sql: SqlConnection,
  migrations: readonly string[] = MIGRATIONS,
): Promise<void> {
  const { user_version: storedVersion } = await selectSingleRow<{ user_version: number }>(
    sql,
    'PRAGMA user_version',
  );
  if (storedVersion > migrations.length) {
    throw new Error(
      `Schema version ${storedVersion} is newer than the supported version ${migrations.length}`,
    );
  }
  for (const [index, script] of migrations.entries()) {
    if (index < storedVersion) continue;
    await runTransaction(sql, () => sql.runScript(`${script}; PRAGMA user_version = ${index + 1}`));
  }
}
