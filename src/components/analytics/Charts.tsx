import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { BarChart, LineChart } from 'react-native-chart-kit/v2';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatDate } from '@/domain/calendar';
import { sumTotals, type PeriodTotals } from '@/domain/totals';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { useColors } from '@/theme/colorScheme';
import { layout, useCardContentWidth } from '@/theme/layout';
import { FONT_FAMILIES, SPACING } from '@/theme/tokens';

// The charts pad themselves, so they extend into the card's padding.
const CHART_OVERHANG = SPACING.medium;

interface ChartsProps {
  points: readonly PeriodTotals[];
  unit: 'day' | 'month';
}

export function Charts({ points, unit }: ChartsProps): ReactNode {
  const colors = useColors();
  const money = useMoneyFormat();
  const totals = sumTotals(points);
  const sharedProps = {
    data: points.map((point) => ({
      ...point,
      label: formatDate(point.period, unit === 'day' ? 'day' : 'shortMonth'),
    })),
    xKey: 'label',
    width: useCardContentWidth() + 2 * CHART_OVERHANG,
    showHorizontalGridLines: true,
    legend: false,
    formatYLabel: money.formatCompactAmount,
    theme: {
      background: colors.card,
      plotBackground: colors.card,
      grid: colors.line,
      axis: colors.line,
      text: colors.text,
      mutedText: colors.muted,
      typography: { fontFamily: FONT_FAMILIES.regular, axisLabelSize: 11 },
    },
  } as const;

  return (
    <>
      <Card>
        <Text variant="row" role="heading">
          Earnings and expenses
        </Text>
        <View style={layout.spreadRow}>
          <LegendItem
            color="earning"
            label="In"
            amount={money.formatAmount(totals.earningsCents)}
          />
          <LegendItem
            color="expense"
            label="Out"
            amount={money.formatAmount(totals.expensesCents)}
          />
        </View>
        <View style={styles.chart}>
          <BarChart
            {...sharedProps}
            height={170}
            yTickCount={4}
            barRadius={3}
            accessibilityLabel={`Bar chart of earnings and expenses by ${unit}`}
            series={[
              { yKey: 'earningsCents', label: 'Earnings', color: colors.earning },
              { yKey: 'expensesCents', label: 'Expenses', color: colors.expense },
            ]}
          />
        </View>
      </Card>
      <Card>
        <View style={layout.spreadRow}>
          <Text variant="row" role="heading">
            Net profit trend
          </Text>
          <LegendItem color="brand" label="Net" amount={money.formatAmount(totals.netCents)} />
        </View>
        <View style={styles.chart}>
          <LineChart
            {...sharedProps}
            height={150}
            showDots={false}
            labelStrategy="skip"
            yDomain={{ includeZero: true, nice: true }}
            accessibilityLabel={`Line chart of net profit by ${unit}`}
            series={[
              { yKey: 'netCents', label: 'Net profit', color: colors.brand, strokeWidth: 2.5 },
            ]}
          />
        </View>
      </Card>
    </>
  );
}

interface LegendItemProps {
  color: 'earning' | 'expense' | 'brand';
  label: string;
  amount: string;
}

function LegendItem({ color, label, amount }: LegendItemProps): ReactNode {
  const colors = useColors();
  return (
    <View style={[layout.row, layout.shrink]}>
      <View style={[styles.swatch, { backgroundColor: colors[color] }]} />
      <Text variant="caption" color="muted" style={layout.shrink}>
        {label}{' '}
        <Text variant="control" isNumeric testID={`range-${label.toLowerCase()}`}>
          {amount}
        </Text>
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  chart: { marginHorizontal: -CHART_OVERHANG },
  swatch: { width: 10, height: 10, borderRadius: 2 },
});
