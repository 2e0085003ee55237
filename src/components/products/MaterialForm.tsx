import { useState, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { WarningMessage } from '@/components/ui/Messages';
import { SaveButton } from '@/components/ui/SaveButton';
import { SheetForm } from '@/components/ui/Sheet';
import { Text } from '@/components/ui/Text';
import { TextField } from '@/components/ui/TextField';
import { computeMaterialCost, getPack } from '@/domain/costing';
import { formatQuantityForInput, parseMaterialQuantity } from '@/domain/quantity';
import { fieldSchemas, type Material } from '@/domain/records';
import { parseName } from '@/domain/validation';
import { saveRecord } from '@/lib/db/localEdits';
import { hasVisibleError, useField } from '@/lib/hooks/useField';
import { useDatabase } from '@/lib/hooks/useRuntime';
import { useBusiness, useMoneyFormat } from '@/lib/hooks/useSelection';
import { useSubmission } from '@/lib/hooks/useSubmission';
import { layout } from '@/theme/layout';
import type { CatalogFormProps } from './CatalogPickerSheet';

const materialFields = fieldSchemas.material.shape;

interface MaterialFormProps extends CatalogFormProps<Material>, PropsWithChildren {
  /** The material to edit. Without it, the form creates one. */
  material?: Material;
}

export function MaterialForm({
  material,
  initialName,
  onSaved,
  children,
}: MaterialFormProps): ReactNode {
  const database = useDatabase();
  const businessId = useBusiness().id;
  const money = useMoneyFormat();
  const { submitOperation, isSubmitted, failureMessage } = useSubmission();
  const [id] = useState(() => material?.id ?? database.generateId());
  const pack = material && getPack(material);

  const name = useField(initialName, (text) => parseName(materialFields.name, text), isSubmitted);
  const cost = useField(
    pack ? money.formatForInput(pack.costCents) : '',
    money.parsePrice,
    isSubmitted,
  );
  const quantity = useField(
    formatQuantityForInput(pack?.quantity ?? 1, money.locale),
    (text) => parseMaterialQuantity(text, money.locale),
    isSubmitted,
  );
  const unit = useField(
    material?.unit ?? 'unit',
    (text) => parseName(materialFields.unit, text),
    isSubmitted,
  );
  const fields = [name, cost, quantity, unit];

  async function saveMaterial(): Promise<void> {
    if (name.value === undefined || unit.value === undefined) return;
    if (cost.value === undefined || quantity.value === undefined) return;
    const costFields = computeMaterialCost({ costCents: cost.value, quantity: quantity.value });
    const allFields = { businessId, name: name.value, unit: unit.value, ...costFields };
    onSaved(await saveRecord(database, 'material', allFields, id));
  }

  return (
    <SheetForm
      isDirty={fields.some((field) => field.isDirty)}
      footer={
        <SaveButton
          isDisabled={hasVisibleError(fields)}
          failureMessage={failureMessage}
          onPress={() => submitOperation(saveMaterial)}
        />
      }
    >
      <TextField label="Material name" autoFocus={!material} {...name.inputProps} />
      <View style={layout.wrappingRow}>
        <TextField
          label="Cost"
          inputMode="decimal"
          placeholder={money.formatAmount(0)}
          style={styles.costField}
          {...cost.inputProps}
        />
        <TextField
          label="For quantity"
          inputMode="decimal"
          selectTextOnFocus
          style={styles.packField}
          {...quantity.inputProps}
        />
        <TextField
          label="Unit"
          autoCapitalize="none"
          selectTextOnFocus
          style={styles.packField}
          {...unit.inputProps}
        />
      </View>
      <Text variant="caption" color="muted">
        Enter it the way you buy it, such as {money.formatAmount(2999)} for 4536 g.
      </Text>
      {material && unit.isDirty && (
        <WarningMessage
          text={`Quantities are not converted. Update each product that measures this in ${material.unit}.`}
        />
      )}
      {children}
    </SheetForm>
  );
}

const styles = StyleSheet.create({
  costField: { flexGrow: 2, flexBasis: 150 },
  packField: { flexGrow: 1, flexBasis: 80 },
});
