/** Creates and inspects the records of a `TestDevice`. */
import { deriveGoalId, deriveProductMaterialId } from '@/domain/derivedIds';
import {
  listFieldNames,
  RECORD_KINDS,
  type Entry,
  type RecordFields,
  type RecordKind,
  type RecordVersion,
} from '@/domain/records';
import { selectSingleRow } from '@/lib/db/connection';
import { saveRecord } from '@/lib/db/localEdits';
import { buildBusinessCondition, findRecord, upsertRecords } from '@/lib/db/recordTable';
import { buildRow } from './serverRows';
import type { TestDevice } from './testDevice';

/** Saves a valid record of `kind` as the user would. `fields` overrides the default values. */
export function createRecord<Kind extends RecordKind>(
  device: TestDevice,
  kind: Kind,
  fields: Partial<RecordFields<Kind>> = {},
  id?: string,
) {
  return saveRecord(device.database, kind, buildRow(kind, fields).fields as RecordFields<Kind>, id);
}

export async function editRecord<Kind extends RecordKind>(
  device: TestDevice,
  kind: Kind,
  id: string,
  changes: Partial<RecordFields<Kind>>,
) {
  return createRecord(device, kind, { ...(await readRecord(device, kind, id)), ...changes }, id);
}

export function createGoal(device: TestDevice, businessId: string, targetCents = 100_000) {
  const month = '2026-06';
  return createRecord(
    device,
    'goal',
    { businessId, month, targetCents },
    deriveGoalId(businessId, month),
  );
}

export function createLink(
  device: TestDevice,
  productId: string,
  materialId: string,
  quantityPerUnit = 1.005,
) {
  const id = deriveProductMaterialId(productId, materialId);
  return createRecord(device, 'productMaterial', { productId, materialId, quantityPerUnit }, id);
}

/** Creates a business with one record of each other kind. */
export async function createAllKinds(device: TestDevice, name = 'Candles') {
  const business = await createRecord(device, 'business', { name });
  const businessId = business.id;
  const material = await createRecord(device, 'material', { businessId });
  const product = await createRecord(device, 'product', { businessId });
  return {
    business,
    material,
    product,
    productMaterial: await createLink(device, product.id, material.id),
    goal: await createGoal(device, businessId),
    entry: await createRecord(device, 'entry', { businessId, productId: product.id, quantity: 1 }),
  };
}

/** Inserts pending entries in one transaction, without validating the result of `buildFields`. */
export function insertEntries(
  device: TestDevice,
  entryCount: number,
  buildFields: (index: number) => Partial<Entry>,
) {
  const { database } = device;
  const entries = Array.from({ length: entryCount }, (_, index): Entry => ({
    ...(buildRow('entry').fields as RecordFields<'entry'>),
    id: database.generateId(),
    updatedAt: database.getCurrentTime().toISOString(),
    deletedAt: null,
    syncState: 'pending',
    syncedAt: null,
    syncError: null,
    ...buildFields(index),
  }));
  return database.write(['entry'], (sql) => upsertRecords(sql, 'entry', entries));
}

export function readRecord<Kind extends RecordKind>(device: TestDevice, kind: Kind, id: string) {
  return device.database.read((sql) => findRecord(sql, kind, id));
}

export async function countRows(device: TestDevice, table: string) {
  const { rowCount } = await device.database.read((sql) =>
    selectSingleRow<{ rowCount: number }>(sql, `SELECT count(*) AS rowCount FROM ${table}`),
  );
  return rowCount;
}

export type VisibleRecord = RecordVersion & { kind: RecordKind } & Record<string, unknown>;

/** Returns what the user can see: the live records with live parents, without their sync state. */
export function listVisibleRecords(device: TestDevice) {
  return device.database.read(async (sql) => {
    const records: VisibleRecord[][] = [];
    for (const kind of RECORD_KINDS) {
      records.push(
        await sql.selectRows(
          `SELECT '${kind}' AS kind, id, updatedAt, deletedAt, ${listFieldNames(kind).join()}
           FROM ${kind} WHERE deletedAt IS NULL AND EXISTS (
             SELECT 1 FROM (SELECT id AS liveId FROM business WHERE deletedAt IS NULL)
             WHERE ${buildBusinessCondition(kind, 'liveId')})
           ORDER BY id`,
        ),
      );
    }
    const ids = new Set<unknown>(records.flat().map(({ id }) => id));
    return records
      .flat()
      .filter((record) => record.kind !== 'productMaterial' || ids.has(record.productId));
  });
}
