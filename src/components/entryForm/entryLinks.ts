/** The entry form's route parameters, and the ways to open it. */
import { router } from 'expo-router';
import * as z from 'zod';
import type { SaleFields } from '@/domain/quickSales';
import { fieldSchemas, type EntryType } from '@/domain/records';
import { dismissSnackbar } from '@/store/snackbar';

const entryFields = fieldSchemas.entry.shape;

/** Any app can link here, so an invalid parameter falls back to its default. */
export const entryParametersSchema = z.object({
  id: z.string().optional().catch(undefined),
  type: entryFields.type.catch('earning'),
  amountCents: z.coerce.number().pipe(entryFields.amountCents).optional().catch(undefined),
  category: entryFields.category.optional().catch(undefined),
  productId: z.string().optional().catch(undefined),
  quantity: z.coerce.number().int().positive().catch(1),
});

export type EntryParameters = z.output<typeof entryParametersSchema>;

function openForm(params: Partial<EntryParameters>): void {
  dismissSnackbar();
  router.navigate({ pathname: '/entry', params });
}

export function openNewEntry(type: EntryType): void {
  openForm({ type });
}

export function openEntry(id: string): void {
  openForm({ id });
}

export function openPrefilledSale({
  amountCents,
  category,
  productId,
  quantity,
}: SaleFields): void {
  openForm({
    amountCents,
    category,
    ...(productId !== null && { productId, quantity: quantity ?? 1 }),
  });
}
