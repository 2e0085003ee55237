/** The entry form's state, how each input changes it, and when it can be saved. */
import { addDays } from './calendar';
import { SALES_CATEGORY } from './categories';
import type { MoneyFormat } from './money';
import { parseEntryQuantity } from './quantity';
import { fieldSchemas, type EntryType, type Product, type RecordFields } from './records';
import { parseWithSchema } from './validation';

export type DraftProduct = Pick<Product, 'id' | 'name' | 'priceCents'>;

export type EntryInput = Omit<RecordFields<'entry'>, 'businessId' | 'createdAt'>;

export interface EntryDraft {
  type: EntryType;
  amountText: string;
  /**
   * `calculated` follows price × quantity, and the other two override it. The first key press
   * replaces a `calculated` or `prefilled` amount, and extends a `typed` one.
   */
  amountSource: 'calculated' | 'prefilled' | 'typed';
  product: DraftProduct | null;
  quantityText: string;
  /** One selection per type, so that switching the type back and forth loses neither. */
  categories: Record<EntryType, string>;
  /** Null stands for today, which may change while the form is open. */
  date: string | null;
  note: string;
}

export interface DraftValidation {
  /** Null while any field is invalid. */
  input: EntryInput | null;
  errors: Partial<Record<'amount' | 'quantity' | 'date' | 'note', string>>;
}

export const BACKSPACE_KEY = 'Backspace';

// Longer than any valid amount, so that an extra digit shows an error and is not dropped.
const MAX_KEYPAD_TEXT_LENGTH = 13;

export function createEmptyDraft(
  type: EntryType,
  categories: EntryDraft['categories'],
  date: string | null = null,
): EntryDraft {
  return {
    type,
    amountText: '',
    amountSource: 'calculated',
    product: null,
    quantityText: '1',
    categories,
    date,
    note: '',
  };
}

export type DraftPrefill = Partial<EntryInput> & { product: DraftProduct | null };

/** Returns `draft` with the values that `prefill` has, from a stored entry or a quick sale. */
export function createPrefilledDraft(
  draft: EntryDraft,
  prefill: DraftPrefill,
  money: MoneyFormat,
): EntryDraft {
  const { amountCents, product, category = draft.categories[draft.type] } = prefill;
  const quantity = prefill.quantity ?? 1;
  // The sale's own unit price, so that a corrected quantity keeps a discount or an earlier price.
  const priceCents = amountCents === undefined ? undefined : amountCents / quantity;
  const soldProduct =
    product && priceCents && Number.isInteger(priceCents) ? { ...product, priceCents } : null;
  return {
    type: draft.type,
    amountText: amountCents === undefined ? '' : money.formatForInput(amountCents),
    amountSource: soldProduct || amountCents === undefined ? 'calculated' : 'prefilled',
    product: soldProduct ?? product,
    quantityText: String(quantity),
    categories: { ...draft.categories, [draft.type]: category },
    date: prefill.date ?? null,
    note: prefill.note ?? '',
  };
}

/** Returns the selected product. An expense has none, whatever was selected as an earning. */
export function getSoldProduct(draft: EntryDraft): DraftProduct | null {
  return draft.type === 'earning' ? draft.product : null;
}

/** Returns price × quantity, or null without a priced product and a valid quantity. */
export function computeListPriceCents(draft: EntryDraft, money: MoneyFormat): number | null {
  const priceCents = getSoldProduct(draft)?.priceCents ?? 0;
  const { value: quantity } = parseEntryQuantity(draft.quantityText, money.locale);
  return priceCents === 0 || quantity === undefined ? null : priceCents * quantity;
}

export function applyListPrice(draft: EntryDraft, money: MoneyFormat): EntryDraft {
  const cents = computeListPriceCents(draft, money);
  const amountText = cents === null ? '' : money.formatForInput(cents);
  return { ...draft, amountText, amountSource: 'calculated' };
}

export function applySaleChange(
  draft: EntryDraft,
  change: Partial<Pick<EntryDraft, 'product' | 'quantityText'>>,
  money: MoneyFormat,
): EntryDraft {
  const changedDraft = { ...draft, ...change };
  // The form starts with the last category used, and a product's sale is never a tip.
  if (change.product && draft.categories.earning === 'Tips') {
    changedDraft.categories = { ...draft.categories, earning: SALES_CATEGORY };
  }
  return draft.amountSource === 'calculated' ? applyListPrice(changedDraft, money) : changedDraft;
}

export function applyAmountText(draft: EntryDraft, amountText: string): EntryDraft {
  return { ...draft, amountText, amountSource: amountText === '' ? 'calculated' : 'typed' };
}

/** `key` is one or more digits, the decimal separator, or `BACKSPACE_KEY`. */
export function applyKeypadKey(draft: EntryDraft, key: string): EntryDraft {
  const text = draft.amountSource === 'typed' ? draft.amountText : '';
  if (key === BACKSPACE_KEY) return applyAmountText(draft, text.slice(0, -1));
  if (text.length >= MAX_KEYPAD_TEXT_LENGTH) return draft;
  if (/\d/.test(key)) return applyAmountText(draft, (text + key).replace(/^0+(?=\d)/, ''));
  return text.includes(key) ? draft : applyAmountText(draft, (text || '0') + key);
}

export function getLatestEntryDate(today: string): string {
  return addDays(today, 1);
}

export function validateDraft(
  draft: EntryDraft,
  money: MoneyFormat,
  today: string,
): DraftValidation {
  const product = getSoldProduct(draft);
  const date = draft.date ?? today;
  const amount = money.parseAmount(draft.amountText);
  const quantity = product ? parseEntryQuantity(draft.quantityText, money.locale) : null;
  const note = parseWithSchema(fieldSchemas.entry.shape.note, draft.note.trim() || null);
  const errors = {
    amount: amount.error,
    quantity: quantity?.error,
    date: date > getLatestEntryDate(today) ? 'The date can’t be later than tomorrow.' : undefined,
    note: note.error,
  };
  if (amount.value === undefined || Object.values(errors).some(Boolean)) {
    return { input: null, errors };
  }
  const input = {
    type: draft.type,
    amountCents: amount.value,
    date,
    category: draft.categories[draft.type],
    note: note.value ?? null,
    productId: product?.id ?? null,
    quantity: quantity?.value ?? null,
  };
  return { input, errors };
}
