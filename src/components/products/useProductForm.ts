import { useState } from 'react';
import { diffUsages, type MaterialUsage } from '@/domain/costing';
import { formatQuantityForInput, parseMaterialQuantity } from '@/domain/quantity';
import { fieldSchemas, type Product } from '@/domain/records';
import { parseName } from '@/domain/validation';
import { saveProduct, type CostedProduct } from '@/lib/db/catalog';
import { deleteRecord } from '@/lib/db/localEdits';
import { getVisibleError, hasVisibleError, useField, type Field } from '@/lib/hooks/useField';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useSubmission } from '@/lib/hooks/useSubmission';

export interface UsageDraft {
  material: MaterialUsage['material'];
  quantityText: string;
}

export interface UsageLine extends UsageDraft {
  /** Null while the quantity is invalid. */
  usage: MaterialUsage | null;
  error: string | undefined;
}

export interface ProductFormState {
  name: Field<string>;
  price: Field<number>;
  lines: UsageLine[];
  /** The lines whose quantity is valid. */
  usages: MaterialUsage[];
  setLines: (lines: UsageDraft[]) => void;
  isDirty: boolean;
  hasError: boolean;
  failureMessage: string | undefined;
  submitProduct: (onSaved: (product: Product, undoSave: () => Promise<unknown>) => void) => void;
}

/** Edits `product`, or creates one when it is null. */
export function useProductForm(product: CostedProduct | null, initialName = ''): ProductFormState {
  const database = useDatabase();
  const businessId = useBusiness().id;
  const money = useMoneyFormat();
  const { submitOperation, isSubmitted, failureMessage } = useSubmission();
  const [id] = useState(() => product?.id ?? database.generateId());
  const name = useField(
    product?.name ?? initialName,
    (text) => parseName(fieldSchemas.product.shape.name, text),
    isSubmitted,
  );
  const price = useField(
    product ? money.formatForInput(product.priceCents) : '',
    money.parsePrice,
    isSubmitted,
  );

  const [initialUsages] = useState(product?.usages ?? []);
  const [drafts, setLines] = useState<UsageDraft[]>(() =>
    initialUsages.map(({ material, quantityPerUnit }) => ({
      material,
      quantityText: formatQuantityForInput(quantityPerUnit, money.locale),
    })),
  );
  const lines = drafts.map(({ material, quantityText }): UsageLine => {
    const { value, error } = parseMaterialQuantity(quantityText, money.locale);
    const usage = value === undefined ? null : { material, quantityPerUnit: value };
    return {
      material,
      quantityText,
      usage,
      error: getVisibleError(quantityText, error, isSubmitted),
    };
  });
  const usages = lines.flatMap((line) => line.usage ?? []);
  const hasInvalidLine = usages.length < lines.length;
  const changes = diffUsages(initialUsages, usages);
  const hasLinkChanges = changes.changedUsages.length + changes.removedMaterialIds.length > 0;

  function undoSave(): Promise<unknown> {
    return product
      ? saveProduct(database, { id, fields: product, ...diffUsages(usages, initialUsages) })
      : deleteRecord(database, 'product', id);
  }

  return {
    name,
    price,
    lines,
    usages,
    setLines,
    isDirty: name.isDirty || price.isDirty || hasInvalidLine || hasLinkChanges,
    hasError: hasVisibleError([name, price]) || lines.some((line) => line.error !== undefined),
    failureMessage,
    submitProduct: (onSaved) =>
      submitOperation(async () => {
        if (name.value === undefined || price.value === undefined || hasInvalidLine) return;
        const fields = { businessId, name: name.value, priceCents: price.value };
        onSaved(await saveProduct(database, { id, fields, ...changes }), undoSave);
      }),
  };
}
