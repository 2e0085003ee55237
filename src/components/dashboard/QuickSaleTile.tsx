import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { openPrefilledSale } from '@/components/entryForm/entryLinks';
import { TouchableCard } from '@/components/ui/Card';
import { Text } from '@/components/ui/Text';
import { formatEntryTitle } from '@/domain/entryTitle';
import type { QuickSale } from '@/domain/quickSales';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { estimateWidthEm, useFittedFontSize } from '@/theme/layout';
import { TEXT_VARIANTS } from '@/theme/tokens';

const TILE_PADDING = 10;

interface QuickSaleTileProps {
  sale: QuickSale;
  width: number;
  onLog: (sale: QuickSale) => void;
}

export function QuickSaleTile({ sale, width, onLog }: QuickSaleTileProps): ReactNode {
  const title = formatEntryTitle(sale);
  const amount = useMoneyFormat().formatAmount(sale.amountCents);
  const fontSize = useFittedFontSize(
    estimateWidthEm(amount),
    width - 2 * TILE_PADDING,
    TEXT_VARIANTS.section.fontSize,
  );
  return (
    <TouchableCard
      aria-label={`Log ${title}, ${amount}, ${sale.todayCount} today`}
      accessibilityActions={[{ name: 'longpress', label: 'Change before saving' }]}
      onAccessibilityAction={() => openPrefilledSale(sale)}
      onPress={() => onLog(sale)}
      onLongPress={() => openPrefilledSale(sale)}
      style={[styles.tile, { width }]}
    >
      <Text variant="control" numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <Text variant="section" isNumeric style={{ fontSize }}>
        {amount}
      </Text>
      <Text variant="caption" color="muted" numberOfLines={1}>
        {sale.todayCount} today
      </Text>
    </TouchableCard>
  );
}

const styles = StyleSheet.create({
  tile: { gap: 0, paddingHorizontal: TILE_PADDING, paddingVertical: TILE_PADDING },
  title: { flexGrow: 1 },
});
