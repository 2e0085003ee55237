import { getMonth, getMonthRange } from '@/domain/calendar';
import type { SearchTerm } from '@/domain/entrySearch';
import type { Entry, EntryType } from '@/domain/records';
import type { SqlConnection, SqlValue } from './connection';
import { defineQuery, type Page } from './query';
import { listRecordColumns } from './recordTable';
import { NET_CENTS } from './totals';

/** An entry with its product's name and current price, which a deleted product still has. */
export interface ListedEntry extends Entry {
  productName: string | null;
  productPriceCents: number | null;
}

export interface FilteredEntry extends ListedEntry {
  /** The net of every entry in this one's month that matches the filter, loaded or not. */
  monthNetCents: number;
}

export interface EntryFilter {
  businessId: string;
  type?: EntryType;
  category?: string;
  searchTerms?: readonly SearchTerm[];
}

interface SqlCondition {
  text: string;
  values: SqlValue[];
}

function joinConditions(conditions: readonly SqlCondition[]): SqlCondition {
  return {
    text: conditions.map((condition) => condition.text).join(' AND '),
    values: conditions.flatMap((condition) => condition.values),
  };
}

// instr() has no wildcards, so "%" and "_" match only themselves.
function buildSearchCondition({ text, centsRange }: SearchTerm, businessId: string): SqlCondition {
  return {
    text: `(instr(searchText, ?) OR amountCents BETWEEN ? AND ? OR productId IN
             (SELECT id FROM product WHERE businessId = ? AND instr(searchText, ?)))`,
    values: [text, centsRange?.minCents ?? null, centsRange?.maxCents ?? null, businessId, text],
  };
}

/** Without search terms, the condition applies to `dailyTotal` as well as to `entry`. */
function buildFilterCondition(filter: EntryFilter): SqlCondition {
  const { businessId, type, category, searchTerms = [] } = filter;
  const conditions: SqlCondition[] = [{ text: 'businessId = ?', values: [businessId] }];
  if (type) conditions.push({ text: 'type = ?', values: [type] });
  if (category) conditions.push({ text: 'category = ?', values: [category] });
  conditions.push(...searchTerms.map((term) => buildSearchCondition(term, businessId)));
  return joinConditions(conditions);
}

/** Limits the scan to the days that have the category, which matters when the category is rare. */
function listDateConditions({ businessId, type, category }: EntryFilter): SqlCondition[] {
  if (!category) return [];
  const { text, values } = buildFilterCondition({ businessId, type, category });
  return [{ text: `date IN (SELECT date FROM dailyTotal WHERE ${text})`, values }];
}

/** One page of the matching entries, newest first. */
export const entriesQuery = defineQuery(['entry', 'product'], (sql, filter: EntryFilter & Page) => {
  const condition = joinConditions([buildFilterCondition(filter), ...listDateConditions(filter)]);
  return sql.selectRows<ListedEntry>(
    `SELECT ${listRecordColumns('entry').join()},
       (SELECT name FROM product WHERE id = entry.productId) AS productName,
       (SELECT priceCents FROM product WHERE id = entry.productId) AS productPriceCents
     FROM entry WHERE deletedAt IS NULL AND ${condition.text}
     ORDER BY date DESC, createdAt DESC LIMIT ? OFFSET ?`,
    [...condition.values, filter.limit, filter.offset],
  );
});

async function selectMonthNets(
  sql: SqlConnection,
  filter: EntryFilter,
  months: readonly string[],
): Promise<Map<string, number>> {
  const condition = buildFilterCondition(filter);
  const source = filter.searchTerms?.length
    ? 'entry WHERE deletedAt IS NULL AND'
    : 'dailyTotal WHERE';
  const ranges = months.map((month) => ({ month, ...getMonthRange(month) }));
  const rows = await sql.selectRows<{ month: string; netCents: number }>(
    `SELECT value ->> 'month' AS month,
       (SELECT ${NET_CENTS} FROM ${source} ${condition.text}
          AND date BETWEEN value ->> 'startDate' AND value ->> 'endDate') AS netCents
     FROM json_each(?)`,
    [...condition.values, JSON.stringify(ranges)],
  );
  return new Map(rows.map(({ month, netCents }) => [month, netCents]));
}

export const filteredEntriesQuery = defineQuery(
  entriesQuery.tables,
  async (sql, filter: EntryFilter & Page): Promise<FilteredEntry[]> => {
    const entries = await entriesQuery.read(sql, filter);
    const months = new Set(entries.map((entry) => getMonth(entry.date)));
    const monthNets = await selectMonthNets(sql, filter, [...months]);
    return entries.map((entry) => ({
      ...entry,
      monthNetCents: monthNets.get(getMonth(entry.date)) ?? 0,
    }));
  },
);
