import { addMonths, getMonth, toCalendarDate } from '@/domain/calendar';
import { computeMaterialCost } from '@/domain/costing';
import { deriveGoalId, deriveProductMaterialId } from '@/domain/derivedIds';
import {
  RECORD_KINDS,
  type RecordFields,
  type RecordKind,
  type StoredRecord,
} from '@/domain/records';
import type { Database } from '@/lib/db/database';
import { upsertRecords } from '@/lib/db/recordTable';
import { MATERIALS, OTHER_ENTRIES, PRODUCTS, SALE_NOTES, SCENTS } from './candleShop';

const HISTORY_MONTH_COUNT = 36;
const HISTORY_DURATION_MS = 3 * 365 * 86_400_000;

interface SampleSizes {
  entryCount: number;
  businessCount?: number;
  productCount?: number;
}

type SampleRecord<Kind extends RecordKind> = RecordFields<Kind> & { id: string };

/** A Park-Miller generator with a fixed seed, so that every run gets the same amounts. */
function createRandomSource(): () => number {
  let state = 20_270_101;
  return () => (state = (state * 48_271) % 2_147_483_647) / 2_147_483_647;
}

function getCyclicItem<Item>(items: readonly Item[], index: number): Item {
  return items[index % items.length] as Item;
}

function generateEntries(
  database: Database,
  businessId: string,
  products: readonly SampleRecord<'product'>[],
  entryCount: number,
): SampleRecord<'entry'>[] {
  const getRandom = createRandomSource();
  // A skew above 1 favors the first items, as real sales favor a few best sellers.
  const pickItem = <Item>(items: readonly Item[], skew = 1): Item =>
    getCyclicItem(items, Math.floor(getRandom() ** skew * items.length));
  const now = database.getCurrentTime().getTime();

  return Array.from({ length: entryCount }, (_, index) => {
    const time = new Date(now - (HISTORY_DURATION_MS * (entryCount - 1 - index)) / entryCount);
    const common = {
      id: database.generateId(),
      businessId,
      date: toCalendarDate(time),
      createdAt: time.toISOString(),
    };
    if (products.length === 0 || getRandom() < 0.25) {
      const { typicalCents, ...fields } = pickItem(OTHER_ENTRIES);
      const amountCents = Math.round(typicalCents * (0.5 + getRandom()));
      return { ...common, ...fields, amountCents, productId: null, quantity: null };
    }
    const product = pickItem(products, 2);
    const quantity = pickItem([1, 1, 1, 1, 2, 3]);
    const note = getRandom() < 0.3 ? `${pickItem(SALE_NOTES)}, order ${index + 1}` : null;
    const amountCents = product.priceCents * quantity;
    return {
      ...common,
      type: 'earning',
      category: 'Sales',
      productId: product.id,
      quantity,
      amountCents,
      note,
    };
  });
}

/** Inserts a candle business with three years of records, and returns its id. */
export async function insertSampleRecords(
  database: Database,
  { entryCount, businessCount = 1, productCount = PRODUCTS.length }: SampleSizes,
): Promise<string> {
  const now = database.getCurrentTime();
  const businessId = database.generateId();

  const businesses = Array.from({ length: businessCount }, (_, index) => ({
    id: index === 0 ? businessId : database.generateId(),
    name: index === 0 ? 'Candles' : `Market stall ${index}`,
    currency: 'USD',
    state: 'IL',
    createdAt: now.toISOString(),
  }));
  const materials = MATERIALS.map(({ name, unit, pack }) => ({
    id: database.generateId(),
    businessId,
    name,
    unit,
    ...computeMaterialCost(pack),
  }));
  const products = Array.from({ length: productCount }, (_, index) => {
    const product = getCyclicItem(PRODUCTS, index);
    const name =
      index < PRODUCTS.length
        ? product.name
        : `${product.name}, ${getCyclicItem(SCENTS, index)} ${index}`;
    return { ...product, id: database.generateId(), businessId, name };
  });
  const links = products.flatMap(({ id: productId, quantities }) =>
    quantities.map((quantityPerUnit, index) => {
      const materialId = getCyclicItem(materials, index).id;
      return {
        id: deriveProductMaterialId(productId, materialId),
        productId,
        materialId,
        quantityPerUnit,
      };
    }),
  );
  const goals = Array.from({ length: entryCount > 0 ? HISTORY_MONTH_COUNT : 0 }, (_, index) => {
    const month = addMonths(getMonth(toCalendarDate(now)), -index);
    const targetCents = Math.ceil(entryCount / HISTORY_MONTH_COUNT / 5) * 10_000;
    return { id: deriveGoalId(businessId, month), businessId, month, targetCents };
  });

  const recordsByKind: { [Kind in RecordKind]: SampleRecord<Kind>[] } = {
    business: businesses,
    material: materials,
    product: products,
    productMaterial: links,
    goal: goals,
    entry: generateEntries(database, businessId, products, entryCount),
  };
  const metadata = {
    updatedAt: now.toISOString(),
    deletedAt: null,
    syncState: 'pending',
    syncedAt: null,
    syncError: null,
  } as const;
  await database.write(RECORD_KINDS, async (sql) => {
    for (const kind of RECORD_KINDS) {
      const records: StoredRecord<RecordKind>[] = recordsByKind[kind].map((record) => ({
        ...record,
        ...metadata,
      }));
      await upsertRecords(sql, kind, records);
    }
  });
  return businessId;
}
