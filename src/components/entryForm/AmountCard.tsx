import type { ReactNode } from 'react';
import { Keyboard, Platform, StyleSheet, TextInput, View } from 'react-native';
import { Card } from '@/components/ui/Card';
import { ErrorMessage } from '@/components/ui/Messages';
import { Text } from '@/components/ui/Text';
import { applyAmountText } from '@/domain/entryDraft';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { createStylesHook, useColors } from '@/theme/colorScheme';
import { estimateWidthEm, layout, useCardContentWidth, useFittedFontSize } from '@/theme/layout';
import { SPACING, TEXT_VARIANTS } from '@/theme/tokens';
import { AmountAction, AmountStatus } from './AmountFeedback';
import type { EntryFormState } from './useEntryForm';

const INPUT_WIDTH_SHARE = 0.62;

/** Android keeps another field's keyboard open when focus moves to one that suppresses it. */
function closeAndroidKeyboard(): void {
  if (Platform.OS === 'android' && Keyboard.isVisible()) Keyboard.dismiss();
}

export function AmountCard({ form }: { form: EntryFormState }): ReactNode {
  const { draft, errors, updateDraft } = form;
  const styles = useStyles();
  const colors = useColors();
  const money = useMoneyFormat();
  const shownText = draft.amountText || '0';
  const inputWidth = useCardContentWidth() * INPUT_WIDTH_SHARE;
  const fontSize = useFittedFontSize(
    estimateWidthEm(money.symbol + shownText.slice(0, 16)),
    inputWidth,
    TEXT_VARIANTS.hero.fontSize,
  );
  const error = draft.amountText === '' ? undefined : errors.amount;

  return (
    <Card style={[styles.card, error !== undefined && styles.invalidCard]}>
      <View style={layout.row}>
        <View style={styles.label}>
          <AmountAction form={form} />
        </View>
        <View style={[styles.amount, { width: inputWidth }]}>
          {/* The invisible copy of the text keeps the currency symbol beside the first digit. */}
          <Text
            variant="hero"
            color={draft.amountText === '' ? 'muted' : 'text'}
            isNumeric
            numberOfLines={1}
            style={{ fontSize }}
            aria-hidden
          >
            {money.symbol}
            <Text variant="hero" isNumeric style={[styles.invisible, { fontSize }]}>
              {shownText}
            </Text>
          </Text>
          <TextInput
            aria-label="Amount"
            value={draft.amountText}
            placeholder="0"
            placeholderTextColor={colors.muted}
            autoFocus
            autoCorrect={false}
            inputMode="none"
            showSoftInputOnFocus={false}
            selectTextOnFocus
            onFocus={closeAndroidKeyboard}
            onChangeText={(text) => updateDraft((current) => applyAmountText(current, text))}
            onSubmitEditing={form.saveAndClose}
            style={[StyleSheet.absoluteFill, styles.input, { fontSize }]}
          />
        </View>
      </View>
      <View style={styles.status}>
        {error === undefined ? <AmountStatus form={form} /> : <ErrorMessage text={error} />}
      </View>
    </Card>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: { gap: 0, paddingVertical: SPACING.small },
  invalidCard: { borderColor: colors.expense },
  label: { flex: 1, alignItems: 'flex-start' },
  amount: { minHeight: 44, alignItems: 'flex-end', justifyContent: 'center' },
  invisible: { color: 'transparent' },
  input: {
    width: '100%',
    padding: 0,
    textAlign: 'right',
    color: colors.text,
    fontFamily: TEXT_VARIANTS.hero.fontFamily,
    letterSpacing: TEXT_VARIANTS.hero.letterSpacing,
    fontVariant: ['tabular-nums'],
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  status: { minHeight: TEXT_VARIANTS.caption.lineHeight, alignItems: 'flex-end' },
}));
