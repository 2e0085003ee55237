import type { ReactNode } from 'react';
import { SaveButton } from '@/components/ui/SaveButton';
import { SheetForm } from '@/components/ui/Sheet';
import type { Product } from '@/domain/records';
import { productsQuery } from '@/lib/db/catalog';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { CatalogPickerSheet, type CatalogFormProps, type PickerProps } from './CatalogPickerSheet';
import { ProductFields } from './ProductFields';
import { useProductForm } from './useProductForm';

function QuickProductForm({ initialName, onSaved }: CatalogFormProps<Product>): ReactNode {
  const form = useProductForm(null, initialName);
  const submitForm = (): void => form.submitProduct(onSaved);
  return (
    <SheetForm
      isDirty={form.isDirty}
      footer={
        <SaveButton
          isDisabled={form.hasError}
          failureMessage={form.failureMessage}
          onPress={submitForm}
        />
      }
    >
      <ProductFields form={form} isNew onSubmit={submitForm} />
    </SheetForm>
  );
}

export function ProductPickerSheet(props: PickerProps<Product>): ReactNode {
  const money = useMoneyFormat();
  return (
    <CatalogPickerSheet
      {...props}
      noun="product"
      query={productsQuery}
      formatCaption={(product) => money.formatAmount(product.priceCents)}
      CreateForm={QuickProductForm}
    />
  );
}
