import type { ReactNode } from 'react';
import { openNewEntry } from '@/components/entryForm/entryLinks';
import { ExportRow, TaxEstimateRow } from '@/components/reports/ReportRows';
import { Amount } from '@/components/ui/Amount';
import { Button } from '@/components/ui/Button';
import { Card, RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { RowContent } from '@/components/ui/ListRow';
import { findBestMonth, type AnalyticsRangeName, type MonthSummary } from '@/domain/analytics';
import { formatDate } from '@/domain/calendar';
import { analyticsQuery } from '@/lib/db/reports';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useToday } from '@/store/deviceStatus';
import { Charts } from './Charts';
import { MonthTable } from './MonthTable';

export function AnalyticsReport({ rangeName }: { rangeName: AnalyticsRangeName }): ReactNode {
  const analytics = useLiveQuery(analyticsQuery, {
    businessId: useBusiness().id,
    rangeName,
    today: useToday(),
  });
  if (analytics === undefined) return null;
  const { points, months, unit } = analytics;
  return (
    <>
      {months.some((month) => month.entryCount > 0) ? (
        <>
          <Charts points={points} unit={unit} />
          <BestMonthCard bestMonth={findBestMonth(months)} />
          <MonthTable months={months} />
        </>
      ) : (
        <EmptyState
          icon="chart-bar"
          title="No entries in this range"
          message="Pick a longer range, or log a sale to start your charts."
        >
          <Button label="Log a sale" onPress={() => openNewEntry('earning')} />
        </EmptyState>
      )}
      <RowGroup>
        <ExportRow />
        <TaxEstimateRow />
      </RowGroup>
    </>
  );
}

function BestMonthCard({ bestMonth }: { bestMonth: MonthSummary | null }): ReactNode {
  const money = useMoneyFormat();
  return (
    <Card testID="best-month" accessible>
      <RowContent
        icon="trophy-outline"
        title={
          bestMonth ? formatDate(bestMonth.period, 'monthAndYear') : 'No best month in this range'
        }
        caption={
          bestMonth ? 'Best month' : 'It takes a whole month that has ended and has entries.'
        }
        trailing={bestMonth && <Amount text={money.formatAmount(bestMonth.netCents)} />}
      />
    </Card>
  );
}
