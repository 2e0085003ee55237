import { useRef, useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { openPrefilledSale } from '@/components/entryForm/entryLinks';
import { ProductPickerSheet } from '@/components/products/ProductPickerSheet';
import { TouchableCard } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { createListPriceSale, type NamedSale } from '@/domain/quickSales';
import type { Product } from '@/domain/records';
import { quickSalesQuery } from '@/lib/db/quickSales';
import { useEntryActions } from '@/lib/hooks/useEntryActions';
import { useLiveQuery } from '@/lib/hooks/useLiveQuery';
import { useBusiness } from '@/lib/hooks/useSelection';
import { reportWriteFailure } from '@/lib/hooks/useSubmission';
import { refreshToday, useToday } from '@/store/deviceStatus';
import { moveSnackbar } from '@/store/snackbar';
import { layout, useContentWidth } from '@/theme/layout';
import { CONTROL_FONT_SCALE_LIMIT, SPACING } from '@/theme/tokens';
import { QuickSaleTile } from './QuickSaleTile';

// The height at the bottom of the window that the tab bar and a two-line message can cover.
const BOTTOM_MESSAGE_AREA_HEIGHT = 170;

export function QuickSaleGrid(): ReactNode {
  const choices = useLiveQuery(quickSalesQuery, {
    businessId: useBusiness().id,
    today: useToday(),
  });
  const { createEntry } = useEntryActions();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const grid = useRef<View>(null);
  const { height: windowHeight, fontScale } = useWindowDimensions();
  const columnCount = fontScale > CONTROL_FONT_SCALE_LIMIT ? 2 : 3;
  const tileWidth = Math.floor((useContentWidth() + SPACING.small) / columnCount) - SPACING.small;
  if (choices === undefined) return null;
  const { tiles, hasMoreProducts } = choices;

  function logSale(sale: NamedSale): void {
    // Over a tile, the message would swallow the next sale, and its Undo would cancel this one.
    grid.current?.measureInWindow((_x, y, _width, height) =>
      moveSnackbar(y + height > windowHeight - BOTTOM_MESSAGE_AREA_HEIGHT ? 'top' : 'bottom'),
    );
    createEntry({ ...sale, type: 'earning', date: refreshToday(), note: null }).catch(
      reportWriteFailure,
    );
  }

  function sellProduct(product: Product): void {
    const sale = createListPriceSale(product);
    if (product.priceCents > 0) logSale(sale);
    else openPrefilledSale(sale);
  }

  return (
    <>
      <SectionHeader title="Quick sale">
        <Text variant="caption" color="muted">
          One tap logs it
        </Text>
      </SectionHeader>
      <View ref={grid} collapsable={false} style={layout.wrappingRow}>
        {tiles.map((sale) => (
          <QuickSaleTile key={sale.key} sale={sale} width={tileWidth} onLog={logSale} />
        ))}
        <TouchableCard
          onPress={() => setIsSheetOpen(true)}
          style={[styles.trailingTile, { flexBasis: tileWidth }]}
        >
          <Icon name={hasMoreProducts ? 'magnify' : 'plus'} size={18} color="brand" />
          <Text variant="control" color="brand" style={layout.centeredText}>
            {hasMoreProducts ? 'All products' : 'Add product'}
          </Text>
        </TouchableCard>
      </View>
      {isSheetOpen && (
        <ProductPickerSheet
          title="Tap a product to log its sale"
          startsWithForm={!hasMoreProducts}
          onSelect={sellProduct}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  trailingTile: {
    flexGrow: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'center',
    gap: SPACING.tiny,
    paddingHorizontal: SPACING.medium,
    borderStyle: 'dashed',
    backgroundColor: 'transparent',
  },
});
