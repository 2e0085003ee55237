import { summarizeMonths, type MonthSummary } from '@/domain/analytics';
import { getYear, type DateRange } from '@/domain/calendar';
import type { Business } from '@/domain/records';
import type { TaxEstimate } from '@/domain/tax';
import { sumTotals, type Totals } from '@/domain/totals';
import type { Database } from '@/lib/db/database';
import { taxEstimateQuery } from '@/lib/db/reports';
import { categoryTotalsQuery, periodTotalsQuery, type CategoryTotal } from '@/lib/db/totals';

export interface ReportRequest {
  business: Business;
  range: DateRange;
  today: string;
}

export interface Report extends ReportRequest {
  totals: Totals;
  months: MonthSummary[];
  categoryTotals: CategoryTotal[];
  /** One estimate for each whole calendar year that the range touches. */
  taxEstimates: TaxEstimate[];
}

export function loadReport(database: Database, request: ReportRequest): Promise<Report> {
  const { business, range, today } = request;
  const businessId = business.id;
  return database.read(async (sql) => {
    const monthRows = await periodTotalsQuery.read(sql, { businessId, ...range, unit: 'month' });
    const taxEstimates = [];
    for (let year = getYear(range.startDate); year <= getYear(range.endDate); year += 1) {
      taxEstimates.push(
        await taxEstimateQuery.read(sql, { businessId, state: business.state, year }),
      );
    }
    return {
      ...request,
      totals: sumTotals(monthRows),
      months: summarizeMonths(monthRows, range, today).filter(
        (month) => month.period <= today || month.entryCount > 0,
      ),
      categoryTotals: await categoryTotalsQuery.read(sql, { businessId, ...range }),
      taxEstimates,
    };
  });
}
