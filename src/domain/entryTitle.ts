import type { Entry } from './records';

export type EntryTitleFields = Pick<Entry, 'category' | 'quantity'> & {
  productName: string | null;
};

/** Names an entry by its product ("Wax melts × 3") or, without one, by its category. */
export function formatEntryTitle({ productName, quantity, category }: EntryTitleFields): string {
  if (productName === null) return category;
  return quantity !== null && quantity > 1 ? `${productName} × ${quantity}` : productName;
}
