/** Changes of the account that owns the record tables. Each one is a single transaction. */
import { RECORD_KINDS } from '@/domain/records';
import type { SessionResponse } from '@/domain/syncProtocol';
import { accountQuery } from './account';
import type { SqlConnection } from './connection';
import type { Database, TableName } from './database';
import { listStoredColumns } from './recordTable';
import { countLiveBusinesses, countUnsyncedRows } from './rowCounts';
import { updateSyncCursor } from './syncCursor';

const ALL_TABLES: readonly TableName[] = ['account', 'syncCursor', ...RECORD_KINDS];

/**
 * Makes the account the device's account. It takes over a guest's records, and gets back any that
 * were archived when it signed out. Throws if a different account is signed in.
 */
export function activateAccount(
  database: Database,
  { id, contactEmail }: SessionResponse['account'],
): Promise<void> {
  return database.write(ALL_TABLES, async (sql) => {
    const previous = await accountQuery.read(sql);
    if (previous === null) {
      await sql.runStatement(
        'INSERT INTO account (id, contactEmail, createdAt, isGuest) VALUES (?, ?, ?, 0)',
        [id, contactEmail, database.getCurrentTime().toISOString()],
      );
    } else if (previous.isGuest || previous.id === id) {
      await sql.runStatement('UPDATE account SET id = ?, contactEmail = ?, isGuest = 0', [
        id,
        contactEmail,
      ]);
    } else {
      throw new Error(`Cannot activate account ${id} while account ${previous.id} is signed in`);
    }
    if (previous?.id !== id) await prepareFirstSync(sql, id);
  });
}

/** Removes the account from the device. If any row is unsynced, all its rows are archived first. */
export function deactivateAccount(database: Database, accountId: string): Promise<void> {
  return removeAccount(database, accountId, async (sql) => {
    const { unsyncedCount } = await countUnsyncedRows(sql);
    await (unsyncedCount > 0 ? archiveRecords(sql, accountId) : deleteSyncState(sql, accountId));
  });
}

/** Removes the account and all its records, synced or not. Other accounts' archives stay. */
export function eraseAccount(database: Database, accountId: string): Promise<void> {
  return removeAccount(database, accountId, (sql) => deleteSyncState(sql, accountId));
}

function removeAccount(
  database: Database,
  accountId: string,
  prepareRemoval: (sql: SqlConnection) => Promise<void>,
): Promise<void> {
  // With dailyTotal empty, the delete trigger on entry has no totals to update.
  const tables = ['dailyTotal', ...RECORD_KINDS, 'account'];
  return database.write(ALL_TABLES, async (sql) => {
    if ((await accountQuery.read(sql))?.id !== accountId) return;
    await prepareRemoval(sql);
    await sql.runScript(tables.map((table) => `DELETE FROM ${table}`).join(';'));
  });
}

async function prepareFirstSync(sql: SqlConnection, accountId: string): Promise<void> {
  const guestBusinessCount = await countLiveBusinesses(sql);
  await unarchiveRecords(sql, accountId);
  const { unsyncedCount } = await countUnsyncedRows(sql);
  await sql.runStatement('INSERT OR IGNORE INTO syncCursor (accountId) VALUES (?)', [accountId]);
  await updateSyncCursor(sql, {
    isFirstPullComplete: 0,
    isFirstUploadComplete: unsyncedCount === 0 ? 1 : 0,
    uploadRowCount: unsyncedCount,
    receivedRowCount: 0,
    serverRowCount: null,
    hasGuestRecords: guestBusinessCount > 0 ? 1 : 0,
    hasAccountRecords: (await countLiveBusinesses(sql)) > guestBusinessCount ? 1 : 0,
    isDeletionRequested: 0,
  });
}

async function archiveRecords(sql: SqlConnection, accountId: string): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const properties = listStoredColumns(kind).map((column) => `'${column}', ${column}`);
    await sql.runStatement(
      `INSERT INTO archivedRecord SELECT ?, ?, json_object(${properties.join()}) FROM ${kind}`,
      [accountId, kind],
    );
  }
}

async function unarchiveRecords(sql: SqlConnection, accountId: string): Promise<void> {
  for (const kind of RECORD_KINDS) {
    const columns = listStoredColumns(kind);
    await sql.runStatement(
      `INSERT INTO ${kind} (${columns.join()})
       SELECT ${columns.map((column) => `record ->> '${column}'`).join()}
       FROM archivedRecord WHERE accountId = ? AND kind = ?`,
      [accountId, kind],
    );
  }
  await sql.runStatement('DELETE FROM archivedRecord WHERE accountId = ?', [accountId]);
}

async function deleteSyncState(sql: SqlConnection, accountId: string): Promise<void> {
  await sql.runStatement('DELETE FROM syncCursor WHERE accountId = ?', [accountId]);
  await sql.runStatement('DELETE FROM deletedBusiness WHERE accountId = ?', [accountId]);
}
