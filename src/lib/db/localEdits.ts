/** The user's own changes. Each one gets a new `updatedAt` and is marked pending for sync. */
import {
  computeNextUpdatedAt,
  fieldSchemas,
  type RecordFields,
  type RecordKind,
  type StoredRecord,
} from '@/domain/records';
import type { SqlConnection } from './connection';
import type { Database } from './database';
import { findRecord, upsertRecords } from './recordTable';

const PENDING_SYNC = { syncState: 'pending', syncedAt: null, syncError: null } as const;

interface RecordEdit<Kind extends RecordKind> {
  kind: Kind;
  id: string;
  now: Date;
}

/** Validates `fields`, then creates or replaces the record, inside the caller's transaction. */
export async function writeRecordFields<Kind extends RecordKind>(
  sql: SqlConnection,
  { kind, id, now }: RecordEdit<Kind>,
  fields: RecordFields<Kind>,
): Promise<StoredRecord<Kind>> {
  const previous = await findRecord(sql, kind, id);
  const record = {
    ...(fieldSchemas[kind].parse(fields) as RecordFields<Kind>),
    ...PENDING_SYNC,
    id,
    updatedAt: computeNextUpdatedAt(now, previous?.updatedAt ?? null),
    deletedAt: null,
  };
  await upsertRecords(sql, kind, [record]);
  return record;
}

/** Soft-deletes or restores the record, inside the caller's transaction. */
export async function writeRecordDeletion(
  sql: SqlConnection,
  { kind, id, now }: RecordEdit<RecordKind>,
  isDeleted: boolean,
): Promise<void> {
  const previous = await findRecord(sql, kind, id);
  if (previous === null) throw new Error(`No ${kind} record has id ${id}`);
  const updatedAt = computeNextUpdatedAt(now, previous.updatedAt);
  await upsertRecords(sql, kind, [
    { ...previous, ...PENDING_SYNC, updatedAt, deletedAt: isDeleted ? updatedAt : null },
  ]);
}

/** Creates a record, or replaces the fields of the one with `id`. */
export function saveRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  fields: RecordFields<Kind>,
  id: string = database.generateId(),
): Promise<StoredRecord<Kind>> {
  const edit = { kind, id, now: database.getCurrentTime() };
  return database.write([kind], (sql) => writeRecordFields(sql, edit, fields));
}

export function deleteRecord(database: Database, kind: RecordKind, id: string): Promise<void> {
  const edit = { kind, id, now: database.getCurrentTime() };
  return database.write([kind], (sql) => writeRecordDeletion(sql, edit, true));
}

export function restoreRecord(database: Database, kind: RecordKind, id: string): Promise<void> {
  const edit = { kind, id, now: database.getCurrentTime() };
  return database.write([kind], (sql) => writeRecordDeletion(sql, edit, false));
}

/** Undoes a save: puts `previousFields` back, or deletes the record if the save created it. */
export async function revertRecord<Kind extends RecordKind>(
  database: Database,
  kind: Kind,
  id: string,
  previousFields: RecordFields<Kind> | null,
): Promise<void> {
  if (previousFields === null) await deleteRecord(database, kind, id);
  else await saveRecord(database, kind, previousFields, id);
}
