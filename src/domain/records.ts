/**
 * The single declaration of each record's fields. Forms validate with these schemas, the SQLite
 * columns carry their key names, and the sync API accepts exactly these fields.
 */
import * as z from 'zod';
import {
  MAX_AMOUNT_CENTS,
  MAX_DECIMAL_QUANTITY,
  MAX_ENTRY_QUANTITY,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  QUANTITY_DECIMAL_PLACES,
} from './limits';

export const idSchema = z.guid();
export const instantSchema = z.iso.datetime();

function createNameSchema(emptyMessage: string): z.ZodString {
  return z
    .string()
    .trim()
    .min(1, emptyMessage)
    .max(MAX_NAME_LENGTH, `Use ${MAX_NAME_LENGTH} characters or fewer.`);
}

const positiveCentsSchema = z.int().min(1).max(MAX_AMOUNT_CENTS);
const nonNegativeCentsSchema = z.int().min(0).max(MAX_AMOUNT_CENTS);
const decimalQuantitySchema = z
  .number()
  .positive()
  .max(MAX_DECIMAL_QUANTITY)
  .refine(
    (quantity) => Number(quantity.toFixed(QUANTITY_DECIMAL_PLACES)) === quantity,
    `Use at most ${QUANTITY_DECIMAL_PLACES} decimal places.`,
  );

export const fieldSchemas = {
  business: z.object({
    name: createNameSchema('Enter a business name.'),
    currency: z.string().regex(/^[A-Z]{3}$/),
    state: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .nullable()
      .default(null),
    createdAt: instantSchema,
  }),
  material: z.object({
    businessId: idSchema,
    name: createNameSchema('Enter a material name.'),
    unit: createNameSchema('Enter a unit, such as g or jar.'),
    costPerUnitCents: nonNegativeCentsSchema,
    packCostCents: nonNegativeCentsSchema.nullable().default(null),
    packQuantity: decimalQuantitySchema.nullable().default(null),
  }),
  product: z.object({
    businessId: idSchema,
    name: createNameSchema('Enter a product name.'),
    priceCents: nonNegativeCentsSchema,
  }),
  productMaterial: z.object({
    productId: idSchema,
    materialId: idSchema,
    quantityPerUnit: decimalQuantitySchema,
  }),
  goal: z.object({
    businessId: idSchema,
    month: z.string().regex(/^\d{4}-(0[1-9]|1[0-2])$/),
    targetCents: positiveCentsSchema,
  }),
  entry: z.object({
    businessId: idSchema,
    type: z.enum(['earning', 'expense']),
    amountCents: positiveCentsSchema,
    date: z.iso.date(),
    category: createNameSchema('Enter a category name.'),
    note: z
      .string()
      .max(MAX_NOTE_LENGTH, 'Keep the note to 1,000 characters or fewer.')
      .nullable()
      .default(null),
    productId: idSchema.nullable().default(null),
    quantity: z.int().min(1).max(MAX_ENTRY_QUANTITY).nullable().default(null),
    createdAt: instantSchema,
  }),
};

export type RecordKind = keyof typeof fieldSchemas;

/** Every kind of record, parents before children. */
export const RECORD_KINDS = Object.keys(fieldSchemas) as RecordKind[];

export type RecordFields<Kind extends RecordKind> = z.output<(typeof fieldSchemas)[Kind]>;

export type SyncState = 'pending' | 'synced' | 'conflict';

export interface RecordVersion {
  id: string;
  updatedAt: string;
  deletedAt: string | null;
}

export type StoredRecord<Kind extends RecordKind> = RecordFields<Kind> &
  RecordVersion & {
    syncState: SyncState;
    /** When the server last acknowledged this version. The purge of a deletion counts from it. */
    syncedAt: string | null;
    /** The server's reason for rejecting this version, set while `syncState` is `conflict`. */
    syncError: string | null;
  };

export type Business = StoredRecord<'business'>;
export type Entry = StoredRecord<'entry'>;
export type Material = StoredRecord<'material'>;
export type Product = StoredRecord<'product'>;
export type ProductMaterial = StoredRecord<'productMaterial'>;
export type Goal = StoredRecord<'goal'>;
export type EntryType = Entry['type'];

export interface Account {
  id: string;
  contactEmail: string | null;
  createdAt: string;
  isGuest: boolean;
}

export function listFieldNames(kind: RecordKind): string[] {
  return Object.keys(fieldSchemas[kind].shape);
}

/**
 * Returns the `updatedAt` of an edit: the later of `now` and `previousUpdatedAt` plus 1 ms, so the
 * edit wins over the version it replaces even when the device clock is behind.
 */
export function computeNextUpdatedAt(now: Date, previousUpdatedAt: string | null): string {
  const minimumTime = previousUpdatedAt === null ? 0 : Date.parse(previousUpdatedAt) + 1;
  return new Date(Math.max(now.getTime(), minimumTime)).toISOString();
}
