import { useRef, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Button } from '@/components/ui/Button';
import { ChipGroup, type Option } from '@/components/ui/Chip';
import { DiscardDialog } from '@/components/ui/ConfirmDialog';
import { IconButton } from '@/components/ui/IconButton';
import { ErrorMessage } from '@/components/ui/Messages';
import { Screen } from '@/components/ui/Screen';
import { HeaderRow, headerStyles } from '@/components/ui/ScreenHeader';
import { applyKeypadKey } from '@/domain/entryDraft';
import type { EntryType } from '@/domain/records';
import type { EntryFormData } from '@/lib/db/entryForm';
import { useGoBack } from '@/lib/hooks/useGoBack';
import { useIsKeyboardVisible } from '@/lib/hooks/useIsKeyboardVisible';
import { layout } from '@/theme/layout';
import { RADIUS, SPACING } from '@/theme/tokens';
import { AmountCard } from './AmountCard';
import { CategoryChips } from './CategoryChips';
import { DateAndNote } from './DateAndNote';
import type { EntryParameters } from './entryLinks';
import { Keypad } from './Keypad';
import { ProductChips } from './ProductChips';
import { useEntryForm, type EntryFormState } from './useEntryForm';

const TYPE_OPTIONS: Option<EntryType>[] = [
  { value: 'earning', label: 'Earning' },
  { value: 'expense', label: 'Expense' },
];

// Below this height, the form drops its labels and shrinks its keys to avoid scrolling.
const FULL_LAYOUT_HEIGHT = 730;

interface EntryFormProps {
  data: EntryFormData;
  parameters: EntryParameters;
}

export function EntryForm({ data, parameters }: EntryFormProps): ReactNode {
  const form = useEntryForm(data, parameters);
  const { draft, errors, updateDraft } = form;
  const goBack = useGoBack();
  const isKeyboardVisible = useIsKeyboardVisible();
  const insets = useSafeAreaInsets();
  const { height, fontScale } = useWindowDimensions();
  const isCompact = height - insets.top - insets.bottom < FULL_LAYOUT_HEIGHT * fontScale;

  const scrollView = useRef<ScrollView>(null);
  const [isNoteFocused, setIsNoteFocused] = useState(false);

  // The note is the last field, so the keyboard would cover it on a short phone.
  function revealFocusedNote(): void {
    if (isNoteFocused) scrollView.current?.scrollToEnd({ animated: false });
  }

  return (
    <Screen
      hasSnackbar={false}
      header={
        <HeaderRow>
          <IconButton
            icon="close"
            label="Close"
            onPress={goBack}
            style={headerStyles.leadingButton}
          />
          <View style={layout.fill}>
            <ChipGroup
              options={TYPE_OPTIONS}
              value={draft.type}
              onChange={(type) => updateDraft((current) => ({ ...current, type }))}
              chipStyle={styles.typeChip}
            />
          </View>
        </HeaderRow>
      }
      footer={
        <>
          <ErrorMessage text={form.failureMessage} />
          {!isKeyboardVisible && (
            <Keypad
              isCompact={isCompact}
              onKeyPress={(key) => updateDraft((current) => applyKeypadKey(current, key))}
            />
          )}
          <FormActions form={form} />
        </>
      }
    >
      <ScrollView
        ref={scrollView}
        onLayout={revealFocusedNote}
        keyboardShouldPersistTaps="always"
        contentContainerStyle={[styles.fields, isCompact && layout.tightStack]}
        testID="entry-fields"
      >
        <AmountCard form={form} />
        {draft.type === 'earning' && (
          <ProductChips
            suggestedProducts={data.suggestedProducts}
            product={draft.product}
            quantityText={draft.quantityText}
            quantityError={errors.quantity}
            isCompact={isCompact}
            updateDraft={updateDraft}
          />
        )}
        <CategoryChips
          key={draft.type}
          categories={data.categories[draft.type]}
          category={draft.categories[draft.type]}
          isCompact={isCompact}
          onSelect={(category) =>
            updateDraft((current) => ({
              ...current,
              categories: { ...current.categories, [current.type]: category },
            }))
          }
        />
        <DateAndNote
          date={draft.date}
          note={draft.note}
          isNoteFocused={isNoteFocused}
          onNoteFocusChange={setIsNoteFocused}
          error={errors.date ?? errors.note}
          updateDraft={updateDraft}
        />
      </ScrollView>
      <DiscardDialog guard={form.guard} />
    </Screen>
  );
}

function FormActions({ form }: { form: EntryFormState }): ReactNode {
  const isInvalid = form.input === null;
  return (
    <View style={layout.wrappingRow}>
      {form.editedEntry ? (
        <>
          <Button
            label="Delete"
            variant="outlined"
            onPress={form.deleteAndClose}
            style={styles.secondaryAction}
          />
          <Button
            label="Duplicate"
            variant="outlined"
            onPress={form.duplicateEntry}
            style={styles.secondaryAction}
          />
        </>
      ) : (
        <Button
          label="Save and add another"
          variant="outlined"
          isDisabled={isInvalid}
          onPress={form.saveAndAddAnother}
          style={styles.secondaryAction}
        />
      )}
      <Button
        label="Save"
        isDisabled={isInvalid}
        onPress={form.saveAndClose}
        style={styles.primaryAction}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  typeChip: {
    flex: 1,
    maxWidth: '100%',
    borderRadius: RADIUS.field,
    paddingHorizontal: SPACING.tiny,
  },
  fields: { paddingHorizontal: SPACING.gutter, paddingVertical: SPACING.tiny, gap: SPACING.small },
  secondaryAction: { flexGrow: 1 },
  primaryAction: { flexGrow: 6 },
});
