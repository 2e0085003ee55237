/** Every sum of entries that the app shows. They read `dailyTotal`, never the entries themselves. */
import type { DateRange } from '@/domain/calendar';
import { rankCategories, type CategoryUsage } from '@/domain/categories';
import type { PeriodTotals, Totals } from '@/domain/totals';
import { selectSingleRow, type SqlParameters } from './connection';
import { defineQuery } from './query';

export interface BusinessRange extends DateRange {
  businessId: string;
}

export interface CategoryTotal extends CategoryUsage {
  amountCents: number;
}

/** Net profit as an SQL aggregate, over either `entry` or `dailyTotal`. */
export const NET_CENTS = "coalesce(sum(iif(type = 'earning', amountCents, -amountCents)), 0)";

const TOTALS_COLUMNS = `
  coalesce(sum(amountCents) FILTER (WHERE type = 'earning'), 0) AS earningsCents,
  coalesce(sum(amountCents) FILTER (WHERE type = 'expense'), 0) AS expensesCents,
  ${NET_CENTS} AS netCents,
  coalesce(sum(entryCount), 0) AS entryCount`;

const FROM_RANGE = 'FROM dailyTotal WHERE businessId = ? AND date BETWEEN ? AND ?';

export const ALL_TIME: DateRange = { startDate: '0000-01-01', endDate: '9999-12-31' };

const PERIOD_PREFIX_LENGTHS = { day: 10, month: 7 };

function bindRange({ businessId, startDate, endDate }: BusinessRange): SqlParameters {
  return [businessId, startDate, endDate];
}

export const rangeTotalsQuery = defineQuery(['entry'], (sql, range: BusinessRange) =>
  selectSingleRow<Totals>(sql, `SELECT ${TOTALS_COLUMNS} ${FROM_RANGE}`, bindRange(range)),
);

/** The totals of each day or month that has entries in the range, oldest first. */
export const periodTotalsQuery = defineQuery(
  ['entry'],
  (sql, range: BusinessRange & { unit: keyof typeof PERIOD_PREFIX_LENGTHS }) =>
    sql.selectRows<PeriodTotals>(
      `SELECT substr(date, 1, ${PERIOD_PREFIX_LENGTHS[range.unit]}) AS period, ${TOTALS_COLUMNS}
       ${FROM_RANGE} GROUP BY period ORDER BY period`,
      bindRange(range),
    ),
);

export const categoryTotalsQuery = defineQuery(['entry'], (sql, range: BusinessRange) =>
  sql.selectRows<CategoryTotal>(
    `SELECT type, category, sum(amountCents) AS amountCents, sum(entryCount) AS entryCount
     ${FROM_RANGE} GROUP BY type, category ORDER BY amountCents DESC`,
    bindRange(range),
  ),
);

export const categoriesQuery = defineQuery(['entry'], async (sql, businessId: string) =>
  rankCategories(await categoryTotalsQuery.read(sql, { businessId, ...ALL_TIME })),
);

/** The dates of a business's first and last entries, or null when it has none. */
export const entryDateRangeQuery = defineQuery(['entry'], async (sql, businessId: string) => {
  const range = await selectSingleRow<DateRange | { startDate: null }>(
    sql,
    `SELECT (SELECT min(date) FROM dailyTotal WHERE businessId = $businessId) AS startDate,
            (SELECT max(date) FROM dailyTotal WHERE businessId = $businessId) AS endDate`,
    { $businessId: businessId },
  );
  return range.startDate === null ? null : range;
});
