import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { FigureRow } from '@/components/ui/Figure';
import { Text } from '@/components/ui/Text';
import { PARTIAL_MONTH_FOOTNOTE, type MonthSummary } from '@/domain/analytics';
import { formatDate } from '@/domain/calendar';
import { listTotalsFigures } from '@/domain/totals';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { estimateWidthEm, layout, useCardContentWidth, useFittedFontSize } from '@/theme/layout';
import { TEXT_VARIANTS } from '@/theme/tokens';

const HEADINGS = ['Month', 'Earnings', 'Expenses', 'Net', 'Margin'];
const BOLD_HEADINGS = ['Month', 'Net'];
const MIN_FONT_SIZE = 10;
const COLUMN_GAP_EM = 0.4;

/** A table while its columns fit side by side, and otherwise one block for each month. */
export function MonthTable({ months }: { months: readonly MonthSummary[] }): ReactNode {
  const { formatNumber } = useMoneyFormat();
  const rows = [...months].reverse().map((month) => {
    const marker = month.isPartial ? '*' : '';
    const figures = listTotalsFigures(month, formatNumber);
    const cells = [
      formatDate(month.period, 'shortMonth') + marker,
      ...figures.map((figure) => figure.text),
    ];
    return { title: formatDate(month.period, 'monthAndYear') + marker, figures, cells };
  });
  const columnWidthsEm = HEADINGS.map(
    (heading, index) =>
      COLUMN_GAP_EM +
      Math.max(
        estimateWidthEm(heading),
        ...rows.map(({ cells }) => estimateWidthEm(cells[index] ?? '')),
      ),
  );
  const tableWidthEm = columnWidthsEm.reduce((sum, widthEm) => sum + widthEm);
  const fontSize = useFittedFontSize(
    tableWidthEm,
    useCardContentWidth(),
    TEXT_VARIANTS.caption.fontSize,
  );

  function renderCells(cells: readonly string[]): ReactNode {
    const isHeader = cells === HEADINGS;
    return HEADINGS.map((heading, index) => (
      <Text
        key={heading}
        variant={isHeader || BOLD_HEADINGS.includes(heading) ? 'control' : 'caption'}
        color={isHeader ? 'muted' : 'text'}
        isNumeric
        style={[index > 0 && styles.figure, { fontSize, flex: columnWidthsEm[index] }]}
      >
        {cells[index]}
      </Text>
    ));
  }

  return (
    <Card style={layout.stack} testID="month-table">
      {fontSize >= MIN_FONT_SIZE ? (
        <>
          <View style={styles.row} accessible>
            {renderCells(HEADINGS)}
          </View>
          {rows.map(({ title, cells }) => (
            <View key={title} style={styles.row} accessible>
              {renderCells(cells)}
            </View>
          ))}
        </>
      ) : (
        rows.map(({ title, figures }) => (
          <View key={title}>
            <Text variant="row">{title}</Text>
            <FigureRow variant="row" figures={figures} />
          </View>
        ))
      )}
      <Text variant="caption" color="muted">
        {PARTIAL_MONTH_FOOTNOTE}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: 'row' }, figure: { textAlign: 'right' } });
