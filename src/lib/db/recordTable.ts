/** Reads and writes whole records of any kind. Each kind's table is named after it. */
import { listFieldNames, type RecordKind, type StoredRecord } from '@/domain/records';
import { normalizeForSearch } from '@/domain/text';
import { selectFirstRow, type SqlConnection, type SqlValue } from './connection';

const METADATA_COLUMNS = ['id', 'updatedAt', 'deletedAt', 'syncState', 'syncedAt', 'syncError'];

/** The fields that make up each table's `searchText` column, which lists search and sort by. */
const SEARCHABLE_FIELDS: Partial<Record<RecordKind, string[]>> = {
  business: ['name'],
  material: ['name'],
  product: ['name'],
  entry: ['category', 'note'],
};

export function listRecordColumns(kind: RecordKind): string[] {
  return [...METADATA_COLUMNS, ...listFieldNames(kind)];
}

/** The record's columns, followed by `searchText` where the table has it. */
export function listStoredColumns(kind: RecordKind): string[] {
  return [...listRecordColumns(kind), ...(kind in SEARCHABLE_FIELDS ? ['searchText'] : [])];
}

/** Returns the record with `id`, soft-deleted or not. */
export function findRecord<Kind extends RecordKind>(
  sql: SqlConnection,
  kind: Kind,
  id: string,
): Promise<StoredRecord<Kind> | null> {
  return selectFirstRow(sql, `SELECT ${listRecordColumns(kind).join()} FROM ${kind} WHERE id = ?`, [
    id,
  ]);
}

/**
 * Inserts or replaces `records` in one statement. An existing row is replaced only where the SQL
 * expression `replaceCondition` holds, in which `excluded` is the incoming record.
 */
export async function upsertRecords<Kind extends RecordKind>(
  sql: SqlConnection,
  kind: Kind,
  records: readonly StoredRecord<Kind>[],
  replaceCondition = 'true',
): Promise<void> {
  const recordColumns = listRecordColumns(kind);
  const searchableFields = SEARCHABLE_FIELDS[kind];
  const columns = listStoredColumns(kind);

  const valueRows = (records as readonly Record<string, SqlValue>[]).map((record) => {
    const values = recordColumns.map((column) => record[column]);
    if (searchableFields) {
      values.push(normalizeForSearch(searchableFields.map((field) => record[field]).join('\n')));
    }
    return values;
  });

  const assignments = columns
    .filter((column) => column !== 'id')
    .map((column) => `${column} = excluded.${column}`);
  // Each row is parsed into JSONB once. As text, it would be rendered again for every column.
  await sql.runStatement(
    `WITH incoming AS MATERIALIZED (SELECT jsonb(value) AS value FROM json_each(?))
     INSERT INTO ${kind} (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM incoming WHERE true
     ON CONFLICT (id) DO UPDATE SET ${assignments.join()} WHERE ${replaceCondition}`,
    [JSON.stringify(valueRows)],
  );
}

/** Returns the SQL condition for the rows of `kind` whose business id is the SQL `businessId`. */
export function buildBusinessCondition(kind: RecordKind, businessId = '$businessId'): string {
  if (kind === 'business') return `id = ${businessId}`;
  if (kind === 'productMaterial') {
    return `productId IN (SELECT id FROM product WHERE businessId = ${businessId})`;
  }
  return `businessId = ${businessId}`;
}
