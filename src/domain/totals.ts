import { formatMargin } from './arithmetic';
import type { Entry } from './records';

export interface Totals {
  earningsCents: number;
  expensesCents: number;
  netCents: number;
  entryCount: number;
}

/** The totals of one day (`YYYY-MM-DD`), month (`YYYY-MM`) or year (`YYYY`). */
export interface PeriodTotals extends Totals {
  period: string;
}

export const ZERO_TOTALS: Totals = {
  earningsCents: 0,
  expensesCents: 0,
  netCents: 0,
  entryCount: 0,
};

/** Returns the entry's effect on net profit. */
export function getSignedCents({ type, amountCents }: Pick<Entry, 'type' | 'amountCents'>): number {
  return type === 'earning' ? amountCents : -amountCents;
}

export function sumTotals(totalsList: readonly Totals[]): Totals {
  return totalsList.reduce(
    (sum, totals) => ({
      earningsCents: sum.earningsCents + totals.earningsCents,
      expensesCents: sum.expensesCents + totals.expensesCents,
      netCents: sum.netCents + totals.netCents,
      entryCount: sum.entryCount + totals.entryCount,
    }),
    ZERO_TOTALS,
  );
}

/** Sums the rows that lie in `period`, which is as long as the rows' periods or longer. */
export function sumPeriod(rows: readonly PeriodTotals[], period: string): PeriodTotals {
  return { ...sumTotals(rows.filter((row) => row.period.startsWith(period))), period };
}

/** Returns the columns of a monthly breakdown, for Analytics and the PDF report alike. */
export function listTotalsFigures(
  { earningsCents, expensesCents, netCents }: Totals,
  formatCents: (cents: number) => string,
): { label: string; text: string }[] {
  return [
    { label: 'Earnings', text: formatCents(earningsCents) },
    { label: 'Expenses', text: formatCents(expensesCents) },
    { label: 'Net', text: formatCents(netCents) },
    { label: 'Margin', text: formatMargin(netCents, earningsCents) },
  ];
}
