/** Trims `text` and collapses each run of whitespace to one space. */
export function collapseWhitespace(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** Folds case, diacritics and typographic quotes, so that "creme" matches "Crème". */
export function normalizeForSearch(text: string): string {
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"')
    .toLowerCase();
}

/** Returns `count` with its noun: "1 entry", "1,200 entries". */
export function formatCount(count: number, singular: string, plural = `${singular}s`): string {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

export function formatEntryCount(entryCount: number): string {
  return formatCount(entryCount, 'entry', 'entries');
}

/** Normalizes what the user typed into a search field, stray whitespace included. */
export function normalizeSearchInput(text: string): string {
  return normalizeForSearch(collapseWhitespace(text));
}

export function matchesSearch(text: string, searchText: string): boolean {
  return normalizeForSearch(text).includes(normalizeSearchInput(searchText));
}
