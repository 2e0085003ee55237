import {
  addDays,
  addMonths,
  getMonth,
  getMonthRange,
  listDates,
  listMonths,
  type DateRange,
} from './calendar';
import { sumPeriod, type PeriodTotals } from './totals';

const RANGE_LENGTHS = {
  '1W': { unit: 'day', count: 7 },
  '1M': { unit: 'day', count: 30 },
  '3M': { unit: 'month', count: 3 },
  '6M': { unit: 'month', count: 6 },
  '1Y': { unit: 'month', count: 12 },
} as const;

export type AnalyticsRangeName = keyof typeof RANGE_LENGTHS;

export const ANALYTICS_RANGE_NAMES = Object.keys(RANGE_LENGTHS) as AnalyticsRangeName[];

export interface AnalyticsRange extends DateRange {
  /** The period that one point of the charts covers. */
  unit: 'day' | 'month';
}

export interface MonthSummary extends PeriodTotals {
  /** True when the month has not ended, or when the range leaves some of its days out. */
  isPartial: boolean;
}

export const PARTIAL_MONTH_FOOTNOTE = '* Only part of this month is counted.';

export function getAnalyticsRange(name: AnalyticsRangeName, today: string): AnalyticsRange {
  const { unit, count } = RANGE_LENGTHS[name];
  if (unit === 'day') return { unit, startDate: addDays(today, 1 - count), endDate: today };

  const currentMonth = getMonth(today);
  return {
    unit,
    startDate: getMonthRange(addMonths(currentMonth, 1 - count)).startDate,
    endDate: getMonthRange(currentMonth).endDate,
  };
}

/** Returns one point for each day or month of `range`, empty periods included. */
export function buildChartPoints(
  rows: readonly PeriodTotals[],
  range: AnalyticsRange,
): PeriodTotals[] {
  const periods = range.unit === 'day' ? listDates(range) : listMonths(range);
  return periods.map((period) => sumPeriod(rows, period));
}

/** Returns each month of `range`, oldest first. `rows` must hold only days inside `range`. */
export function summarizeMonths(
  rows: readonly PeriodTotals[],
  range: DateRange,
  today: string,
): MonthSummary[] {
  return listMonths(range).map((month) => {
    const { startDate, endDate } = getMonthRange(month);
    const isPartial = startDate < range.startDate || endDate > range.endDate || endDate >= today;
    return { ...sumPeriod(rows, month), isPartial };
  });
}

/** Returns the complete month with entries that has the highest net; the later one on a tie. */
export function findBestMonth(months: readonly MonthSummary[]): MonthSummary | null {
  const [bestMonth] = months
    .filter((month) => !month.isPartial && month.entryCount > 0)
    .sort((a, b) => b.netCents - a.netCents || b.period.localeCompare(a.period));
  return bestMonth ?? null;
}
