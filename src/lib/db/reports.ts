/** Queries that pair stored totals with the domain rule that interprets them. */
import {
  buildChartPoints,
  getAnalyticsRange,
  summarizeMonths,
  type AnalyticsRangeName,
} from '@/domain/analytics';
import { getYearRange } from '@/domain/calendar';
import { estimateTax } from '@/domain/tax';
import { defineQuery } from './query';
import { periodTotalsQuery, rangeTotalsQuery } from './totals';

interface AnalyticsRequest {
  businessId: string;
  rangeName: AnalyticsRangeName;
  today: string;
}

export const analyticsQuery = defineQuery(
  ['entry'],
  async (sql, { businessId, rangeName, today }: AnalyticsRequest) => {
    const range = getAnalyticsRange(rangeName, today);
    const rows = await periodTotalsQuery.read(sql, { businessId, ...range });
    return {
      unit: range.unit,
      points: buildChartPoints(rows, range),
      months: summarizeMonths(rows, range, today),
    };
  },
);

interface TaxRequest {
  businessId: string;
  state: string | null;
  year: number;
}

export const taxEstimateQuery = defineQuery(
  ['entry'],
  async (sql, { businessId, state, year }: TaxRequest) => {
    const { netCents } = await rangeTotalsQuery.read(sql, { businessId, ...getYearRange(year) });
    return estimateTax(netCents, state, year);
  },
);
