import type { MoneyFormat } from './money';
import { collapseWhitespace, normalizeForSearch } from './text';

/** One word of a search. An entry matches it by text, or by an amount in the cents range. */
export interface SearchTerm {
  text: string;
  centsRange: { minCents: number; maxCents: number } | null;
}

/** Treats the word as a prefix of the decimals: "45" is 45.00 to 45.99, "45.5" 45.50 to 45.59. */
function parseCentsRange(word: string, money: MoneyFormat): SearchTerm['centsRange'] {
  const { value: minCents } = money.parsePrice(word.replace(/^[-−+]/, ''));
  if (minCents === undefined) return null;
  const typedDecimalCount = /[.,](\d{1,2})\D*$/.exec(word)?.[1]?.length ?? 0;
  return { minCents, maxCents: minCents + 10 ** (2 - typedDecimalCount) - 1 };
}

export function parseSearchTerms(searchText: string, money: MoneyFormat): SearchTerm[] {
  const words = collapseWhitespace(normalizeForSearch(searchText)).split(' ').filter(Boolean);
  return [...new Set(words)].map((text) => ({ text, centsRange: parseCentsRange(text, money) }));
}
