import type { ReactNode } from 'react';
import { TextField } from '@/components/ui/TextField';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import type { ProductFormState } from './useProductForm';

interface ProductFieldsProps {
  form: ProductFormState;
  isNew: boolean;
  onSubmit?: () => void;
}

export function ProductFields({ form, isNew, onSubmit }: ProductFieldsProps): ReactNode {
  const money = useMoneyFormat();
  return (
    <>
      <TextField label="Product name" autoFocus={isNew} {...form.name.inputProps} />
      <TextField
        label="Sale price"
        inputMode="decimal"
        placeholder={money.formatAmount(0)}
        onSubmitEditing={onSubmit}
        {...form.price.inputProps}
      />
    </>
  );
}
