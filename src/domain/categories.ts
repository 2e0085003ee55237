import type { EntryType } from './records';
import { normalizeForSearch, normalizeSearchInput } from './text';

export const SALES_CATEGORY = 'Sales';

/** Each default maps to a line of Schedule C. */
export const DEFAULT_CATEGORIES = {
  earning: [SALES_CATEGORY, 'Custom orders', 'Wholesale', 'Tips', 'Other'],
  expense: [
    'Materials',
    'Booth fees',
    'Stock for resale',
    'Packaging',
    'Shipping',
    'Selling fees',
    'Advertising',
    'Travel',
    'Equipment',
    'Other',
  ],
} as const;

export type CategoriesByType = Record<EntryType, string[]>;

export interface CategoryUsage {
  type: EntryType;
  category: string;
  entryCount: number;
}

/** Lists each type's categories: the used ones, most used first, then the remaining defaults. */
export function rankCategories(usages: readonly CategoryUsage[]): CategoriesByType {
  const mostUsedFirst = [...usages].sort((a, b) => b.entryCount - a.entryCount);
  function listCategories(type: EntryType): string[] {
    const usedCategories = mostUsedFirst
      .filter((usage) => usage.type === type)
      .map((usage) => usage.category);
    return [...new Set([...usedCategories, ...DEFAULT_CATEGORIES[type]])];
  }
  return { earning: listCategories('earning'), expense: listCategories('expense') };
}

/** Returns the existing category that `text` spells, ignoring case, accents and spacing. */
export function findCategory(categories: readonly string[], text: string): string | undefined {
  const key = normalizeSearchInput(text);
  return categories.find((category) => normalizeForSearch(category) === key);
}
