import { randomUUID } from 'node:crypto';
import type { RecordFields, RecordKind } from '../../src/domain/records';
import type { SyncRow } from '../../src/domain/syncProtocol';

export const CREATED_AT = '2026-03-01T10:00:00.000Z';
export const EDITED_AT = '2026-03-02T10:00:00.000Z';

const businessId = randomUUID();

const DEFAULT_FIELDS: { [Kind in RecordKind]: RecordFields<Kind> } = {
  business: { name: 'Candles', currency: 'USD', state: 'TX', createdAt: CREATED_AT },
  material: {
    businessId,
    name: 'Wax',
    unit: 'g',
    costPerUnitCents: 1,
    packCostCents: 2999,
    packQuantity: 4536,
  },
  product: { businessId, name: 'Jar candle', priceCents: 1800 },
  productMaterial: { productId: randomUUID(), materialId: randomUUID(), quantityPerUnit: 1.005 },
  goal: { businessId, month: '2026-03', targetCents: 100_000 },
  entry: {
    businessId,
    type: 'earning',
    amountCents: 1800,
    date: '2026-03-01',
    category: 'Sales',
    note: 'Saturday market',
    productId: null,
    quantity: null,
    createdAt: CREATED_AT,
  },
};

/** Builds a valid row in canonical form, unless `fields` overrides a value with an invalid one. */
export function buildRow(kind: RecordKind, fields: object = {}) {
  return {
    kind,
    id: randomUUID(),
    fields: { ...DEFAULT_FIELDS[kind], ...fields },
    updatedAt: CREATED_AT,
    deletedAt: null,
  } as SyncRow;
}

export function buildEntries(rowCount: number) {
  return Array.from({ length: rowCount }, () => buildRow('entry'));
}

export function buildEdit(row: SyncRow, fields: object, updatedAt = EDITED_AT) {
  return { ...row, fields: { ...row.fields, ...fields }, updatedAt } as SyncRow;
}

export function buildDeletion(row: SyncRow): SyncRow {
  return { ...row, updatedAt: EDITED_AT, deletedAt: EDITED_AT };
}
