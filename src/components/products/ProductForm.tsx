import { useEffect, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';
import { Card } from '@/components/ui/Card';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { LinkButton } from '@/components/ui/LinkButton';
import { SaveButton } from '@/components/ui/SaveButton';
import { Screen, ScrollBody } from '@/components/ui/Screen';
import { ScreenHeader } from '@/components/ui/ScreenHeader';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Text } from '@/components/ui/Text';
import { formatPackCost } from '@/domain/costing';
import type { Material } from '@/domain/records';
import { materialsQuery, type CostedProduct } from '@/lib/db/catalog';
import { useDiscardGuard } from '@/lib/hooks/useDiscardGuard';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { dismissSnackbar, showSnackbar } from '@/store/snackbar';
import { CONTROL_FONT_SCALE_LIMIT } from '@/theme/tokens';
import { CatalogPickerSheet } from './CatalogPickerSheet';
import { CostFigures } from './CostFigures';
import { DeleteButton } from './DeleteButton';
import { MaterialForm } from './MaterialForm';
import { ProductFields } from './ProductFields';
import { UsageCard } from './UsageCard';
import { useProductForm } from './useProductForm';

export function ProductForm({ product }: { product: CostedProduct | null }): ReactNode {
  const money = useMoneyFormat();
  const form = useProductForm(product);
  const { lines, setLines } = form;
  const guard = useDiscardGuard(form.isDirty);
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  // A message from the previous screen would read as this form's confirmation.
  useEffect(dismissSnackbar, []);
  // At large text sizes, pinning the figures would leave no room for the fields.
  const areFiguresPinned = useWindowDimensions().fontScale <= CONTROL_FONT_SCALE_LIMIT;
  const figures = (
    <Card testID="product-costing">
      <CostFigures priceCents={form.price.value ?? 0} usages={form.usages} />
    </Card>
  );

  function linkMaterial(material: Material): void {
    if (lines.some((line) => line.material.id === material.id)) return;
    setLines([...lines, { material, quantityText: '1' }]);
  }

  function saveAndClose(): void {
    form.submitProduct(({ name }, undoSave) => {
      showSnackbar(`Saved ${name}`, undoSave);
      guard.closeScreen();
    });
  }

  return (
    <Screen
      header={<ScreenHeader title={product ? 'Edit product' : 'New product'} />}
      footer={
        <>
          {areFiguresPinned && figures}
          <SaveButton
            isDisabled={form.hasError}
            failureMessage={form.failureMessage}
            onPress={saveAndClose}
          />
        </>
      }
    >
      <ScrollBody>
        <ProductFields form={form} isNew={product === null} />
        <SectionHeader title="Materials">
          <LinkButton label="+ Add material" onPress={() => setIsPickerOpen(true)} />
        </SectionHeader>
        {lines.length === 0 && (
          <Text color="muted">
            Add what goes into one of these. If you resell it, add what you paid for it as a
            material.
          </Text>
        )}
        {lines.map((line) => (
          <UsageCard
            key={line.material.id}
            line={line}
            onChangeQuantity={(quantityText) =>
              setLines(lines.map((other) => (other === line ? { ...line, quantityText } : other)))
            }
            onRemove={() => setLines(lines.filter((other) => other !== line))}
          />
        ))}
        {!areFiguresPinned && figures}
        {product && <DeleteButton kind="product" record={product} onDeleted={guard.closeScreen} />}
      </ScrollBody>
      <DiscardDialog guard={guard} />
      {isPickerOpen && (
        <CatalogPickerSheet
          title="Add a material"
          noun="material"
          query={materialsQuery}
          formatCaption={(material) => formatPackCost(material, money)}
          CreateForm={MaterialForm}
          onSelect={linkMaterial}
          onCreate={linkMaterial}
          onClose={() => setIsPickerOpen(false)}
        />
      )}
    </Screen>
  );
}
