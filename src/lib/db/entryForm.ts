import type { CategoriesByType } from '@/domain/categories';
import type { DraftProduct } from '@/domain/entryDraft';
import type { Entry } from '@/domain/records';
import { defineQuery } from './query';
import { quickSalesQuery } from './quickSales';
import { findRecord } from './recordTable';
import { categoriesQuery } from './totals';

interface EntryFormRequest {
  businessId: string;
  today: string;
  entryId?: string;
  productId?: string;
}

export interface EntryFormData {
  entry: Entry | null;
  /** The entry's product, or the requested one. It may be deleted. */
  product: DraftProduct | null;
  /** Best sellers first, as on the quick-sale tiles. */
  suggestedProducts: DraftProduct[];
  categories: CategoriesByType;
}

export const entryFormQuery = defineQuery(
  ['entry', 'product'],
  async (sql, request: EntryFormRequest): Promise<EntryFormData> => {
    const { businessId, entryId } = request;
    const entry = entryId ? await findRecord(sql, 'entry', entryId) : null;
    const productId = entry?.productId ?? request.productId;
    const product = productId ? await findRecord(sql, 'product', productId) : null;
    const { rankedProducts } = await quickSalesQuery.read(sql, request);
    // The ids come from a link, which may name another business's records.
    return {
      entry: entry?.businessId === businessId ? entry : null,
      product: product?.businessId === businessId ? product : null,
      suggestedProducts: rankedProducts,
      categories: await categoriesQuery.read(sql, businessId),
    };
  },
);
