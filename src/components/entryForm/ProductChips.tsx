import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ProductPickerSheet } from '@/components/products/ProductPickerSheet';
import { Chip, type Option } from '@/components/ui/Chip';
import { ErrorMessage } from '@/components/ui/Messages';
import { FieldLabel } from '@/components/ui/TextField';
import { applySaleChange, type DraftProduct } from '@/domain/entryDraft';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { layout } from '@/theme/layout';
import { ChoiceRow } from './ChoiceRow';
import { QuantityStepper } from './QuantityStepper';
import type { EntryFormState } from './useEntryForm';

interface ProductChipsProps {
  suggestedProducts: readonly DraftProduct[];
  product: DraftProduct | null;
  quantityText: string;
  quantityError: string | undefined;
  isCompact: boolean;
  updateDraft: EntryFormState['updateDraft'];
}

function toOption({ id, name }: DraftProduct): Option<string> {
  return { value: id, label: name };
}

export function ProductChips({
  suggestedProducts,
  product,
  quantityText,
  quantityError,
  isCompact,
  updateDraft,
}: ProductChipsProps): ReactNode {
  const money = useMoneyFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  // A product from the sheet or from the entry keeps its chip after it is deselected.
  const [otherProduct, setOtherProduct] = useState(product);
  const hasChips = suggestedProducts.length > 0 || otherProduct !== null;

  function selectProduct(selectedProduct: DraftProduct | null): void {
    updateDraft((draft) => applySaleChange(draft, { product: selectedProduct }, money));
  }

  function selectFromSheet(selectedProduct: DraftProduct): void {
    setOtherProduct(selectedProduct);
    selectProduct(selectedProduct);
  }

  function toggleProduct(productId: string): void {
    const tappedProduct = suggestedProducts.find(({ id }) => id === productId) ?? otherProduct;
    selectProduct(productId === product?.id ? null : tappedProduct);
  }

  const stepper = product && (
    <QuantityStepper
      text={quantityText}
      onChangeText={(text) =>
        updateDraft((draft) => applySaleChange(draft, { quantityText: text }, money))
      }
    />
  );

  function renderChips(): ReactNode {
    if (!hasChips)
      return (
        <Chip
          label="Add product"
          icon="plus"
          onPress={() => setIsSheetOpen(true)}
          style={styles.addChip}
        />
      );
    // Without a label row, the stepper replaces the other chips.
    if (isCompact && product) {
      return (
        <View style={[layout.row, styles.spreadRow]}>
          <Chip
            label={product.name}
            icon="close"
            isSelected
            onPress={() => selectProduct(null)}
            style={layout.shrink}
          />
          {stepper}
        </View>
      );
    }
    return (
      <ChoiceRow
        options={suggestedProducts.map(toOption)}
        selected={product && toOption(product)}
        onPress={toggleProduct}
      >
        <Chip label="More" aria-label="More products" onPress={() => setIsSheetOpen(true)} />
      </ChoiceRow>
    );
  }

  return (
    <View style={layout.tightStack}>
      {!isCompact && (
        <View style={[styles.spreadRow, hasChips && styles.stepperRow]}>
          <FieldLabel text="Product" />
          {stepper}
        </View>
      )}
      {renderChips()}
      <ErrorMessage text={quantityError && `Quantity: ${quantityError}`} />
      {isSheetOpen && (
        <ProductPickerSheet
          title="Product"
          onSelect={selectFromSheet}
          onCreate={selectFromSheet}
          onClose={() => setIsSheetOpen(false)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  spreadRow: { flexDirection: 'row', alignItems: 'flex-end', justifyContent: 'space-between' },
  // Reserves the stepper's height, so that the chips do not move when it appears.
  stepperRow: { minHeight: 46 },
  addChip: { alignSelf: 'flex-start' },
});
