import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { PARTIAL_MONTH_FOOTNOTE, type MonthSummary } from '@/domain/analytics';
import { formatMargin } from '@/domain/arithmetic';
import { formatDate } from '@/domain/calendar';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { useCardContentWidth, useFittedFontSize } from '@/theme/layout';
import { SPACING, TEXT_VARIANTS } from '@/theme/tokens';

const MIN_FONT_SIZE = 11;

/** Laid out by column, so each is as wide as its longest figure. It shrinks, then scrolls. */
export function MonthTable({ months }: { months: readonly MonthSummary[] }): ReactNode {
  const { formatNumber } = useMoneyFormat();
  const newestFirst = [...months].reverse();
  const formatters: Record<string, (month: MonthSummary) => string> = {
    Month: (month) => formatDate(month.period, 'shortMonth') + (month.isPartial ? '*' : ''),
    Earnings: (month) => formatNumber(month.earningsCents),
    Expenses: (month) => formatNumber(month.expensesCents),
    Net: (month) => formatNumber(month.netCents),
    Margin: (month) => formatMargin(month.netCents, month.earningsCents),
  };
  const columns = Object.entries(formatters).map(([heading, formatCell]) => ({
    heading,
    cells: newestFirst.map(formatCell),
  }));
  const monthNames = newestFirst.map((month) => formatDate(month.period, 'monthAndYear'));
  const longestCells = columns.map(({ heading, cells }) =>
    cells.reduce((longest, cell) => (cell.length > longest.length ? cell : longest), heading),
  );
  const fittedFontSize = useFittedFontSize(
    longestCells.join(' '),
    useCardContentWidth(),
    TEXT_VARIANTS.caption.fontSize,
  );
  const fontSize = Math.max(MIN_FONT_SIZE, fittedFontSize);

  return (
    <Card testID="month-table">
      <ScrollView horizontal tabIndex={0} contentContainerStyle={styles.table}>
        {columns.map(({ heading, cells }) => (
          <View key={heading} style={[styles.column, heading !== 'Month' && styles.figureColumn]}>
            <Text
              variant="label"
              color="muted"
              style={{ fontSize: Math.min(fontSize, TEXT_VARIANTS.label.fontSize) }}
            >
              {heading}
            </Text>
            {cells.map((cell, index) => (
              <Text
                key={index}
                variant={heading === 'Month' || heading === 'Net' ? 'control' : 'caption'}
                isNumeric
                accessibilityHint={`${heading}, ${monthNames[index]}`}
                style={{ fontSize }}
              >
                {cell}
              </Text>
            ))}
          </View>
        ))}
      </ScrollView>
      <Text variant="caption" color="muted">
        {PARTIAL_MONTH_FOOTNOTE}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  table: { flexGrow: 1, justifyContent: 'space-between', gap: 6 },
  column: { gap: SPACING.small },
  figureColumn: { alignItems: 'flex-end' },
});
