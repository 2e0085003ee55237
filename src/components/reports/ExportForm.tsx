import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ChipGroup, type Option } from '@/components/ui/Chip';
import { FigureRow } from '@/components/ui/Figure';
import { RowContent } from '@/components/ui/ListRow';
import { ErrorMessage, WarningMessage } from '@/components/ui/Messages';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { Text } from '@/components/ui/Text';
import { formatDateRange, type DateRange } from '@/domain/calendar';
import { getExportRange, type ExportPreset } from '@/domain/exportRanges';
import { formatEntryCount } from '@/domain/text';
import type { Totals } from '@/domain/totals';
import { entryDateRangeQuery, rangeTotalsQuery } from '@/lib/db/totals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useToday } from '@/store/deviceStatus';
import { layout } from '@/theme/layout';
import { DateField } from './DateField';
import { ExportActions } from './ExportActions';

const RANGE_OPTIONS: Option<ExportPreset | 'custom'>[] = [
  { value: 'thisYear', label: 'This year' },
  { value: 'lastYear', label: 'Last year' },
  { value: 'thisMonth', label: 'This month' },
  { value: 'lastMonth', label: 'Last month' },
  { value: 'allTime', label: 'All time' },
  { value: 'custom', label: 'Pick dates' },
];

export function ExportForm(): ReactNode {
  const today = useToday();
  const businessId = useBusiness().id;
  const [choice, setChoice] = useState<ExportPreset | 'custom'>('thisYear');
  const entryDateRange = useLiveQuery(entryDateRangeQuery, businessId) ?? null;
  const [customRange, setCustomRange] = useState({
    ...getExportRange('thisYear', today, null),
    endDate: today,
  });
  const range = choice === 'custom' ? customRange : getExportRange(choice, today, entryDateRange);
  const totals = useLiveQuery(rangeTotalsQuery, { businessId, ...range });

  return (
    <Screen
      header={<ScreenHeader title="Export" />}
      footer={<ExportActions range={range} isDisabled={!totals?.entryCount} />}
    >
      <ScrollBody>
        <ChipGroup options={RANGE_OPTIONS} value={choice} onChange={setChoice} />
        {choice === 'custom' && (
          <View style={layout.wrappingRow}>
            <DateField
              label="Start date"
              date={range.startDate}
              onChange={(startDate) => setCustomRange({ ...range, startDate })}
            />
            <DateField
              label="End date"
              date={range.endDate}
              onChange={(endDate) => setCustomRange({ ...range, endDate })}
            />
          </View>
        )}
        {range.startDate > range.endDate ? (
          <ErrorMessage text="The start date is after the end date. Change one of them." />
        ) : (
          totals && <RangeSummary range={range} totals={totals} />
        )}
        <Text variant="caption" color="muted">
          The CSV lists every entry, for a spreadsheet. The PDF is a report with your totals,
          months, categories and tax estimate.
        </Text>
      </ScrollBody>
    </Screen>
  );
}

function RangeSummary({ range, totals }: { range: DateRange; totals: Totals }): ReactNode {
  const { name } = useBusiness();
  const { formatAmount } = useMoneyFormat();
  return (
    <Card testID="export-summary">
      <RowContent
        title={name}
        caption={`${formatDateRange(range)} · ${formatEntryCount(totals.entryCount)}`}
      />
      {totals.entryCount === 0 ? (
        <WarningMessage text="There are no entries in this range. Pick another one." />
      ) : (
        <FigureRow
          variant="row"
          figures={[
            { label: 'Earnings', text: formatAmount(totals.earningsCents), color: 'earning' },
            { label: 'Expenses', text: formatAmount(totals.expensesCents), color: 'expense' },
            { label: 'Net profit', text: formatAmount(totals.netCents) },
          ]}
        />
      )}
    </Card>
  );
}
