import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { openNewEntry } from '@/components/entryForm/entryLinks';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { FigureRow, HeroFigure } from '@/components/ui/Figure';
import { IconButton } from '@/components/ui/IconButton';
import { formatDate, getMonth, getMonthRange } from '@/domain/calendar';
import { sumPeriod } from '@/domain/totals';
import { periodTotalsQuery } from '@/lib/db/totals';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useTotalMask } from '@/lib/hooks/useTotalMask';
import { useToday } from '@/store/deviceStatus';
import { updatePreferences, usePreferences } from '@/store/preferences';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/tokens';

// Keeps each figure's height while it loads, without showing a false 0.00.
const LOADING_TEXT = '\u00a0';

export function NetProfitCard(): ReactNode {
  const today = useToday();
  const month = getMonth(today);
  const money = useMoneyFormat();
  const maskTotal = useTotalMask();
  const areTotalsHidden = usePreferences((preferences) => preferences.areTotalsHidden);
  const days = useLiveQuery(periodTotalsQuery, {
    businessId: useBusiness().id,
    ...getMonthRange(month),
    unit: 'day',
  });

  const monthTotals = sumPeriod(days ?? [], month);
  const todayTotals = sumPeriod(days ?? [], today);
  const formatTotal = (cents: number): string =>
    days ? maskTotal(money.formatAmount(cents)) : LOADING_TEXT;

  return (
    <Card style={styles.card}>
      <HeroFigure
        label={`Net profit · ${formatDate(month, 'month')}`}
        text={formatTotal(monthTotals.netCents)}
        color={monthTotals.netCents < 0 && !areTotalsHidden ? 'expense' : 'text'}
        testID="net-profit"
      />
      <FigureRow
        figures={[
          {
            label: 'Earnings',
            text: formatTotal(monthTotals.earningsCents),
            color: 'earning',
            testID: 'earnings',
          },
          {
            label: 'Expenses',
            text: formatTotal(monthTotals.expensesCents),
            color: 'expense',
            testID: 'expenses',
          },
          { label: 'Net today', text: formatTotal(todayTotals.netCents), testID: 'net-today' },
        ]}
      />
      <View style={[layout.row, styles.actions]}>
        <Button
          label="+ Earning"
          variant="earning"
          onPress={() => openNewEntry('earning')}
          style={layout.fill}
        />
        <Button
          label="+ Expense"
          variant="expense"
          onPress={() => openNewEntry('expense')}
          style={layout.fill}
        />
      </View>
      <IconButton
        icon={areTotalsHidden ? 'eye-outline' : 'eye-off-outline'}
        label={areTotalsHidden ? 'Show totals' : 'Hide totals'}
        color="muted"
        onPress={() => updatePreferences({ areTotalsHidden: !areTotalsHidden })}
        style={styles.visibilityButton}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: RADIUS.hero, paddingVertical: SPACING.gutter },
  actions: { marginTop: SPACING.tiny },
  visibilityButton: { position: 'absolute', top: 2, right: 6 },
});
