import type { ReactNode } from 'react';
import { TextInput, View } from 'react-native';
import { IconButton } from '@/components/ui/IconButton';
import { MAX_ENTRY_QUANTITY } from '@/domain/limits';
import { parseEntryQuantity } from '@/domain/quantity';
import { useMoneyFormat } from '@/lib/hooks/useSelection';
import { createStylesHook } from '@/theme/colorScheme';
import { CONTROL_FONT_SCALE_LIMIT, RADIUS, TEXT_VARIANTS } from '@/theme/tokens';

interface QuantityStepperProps {
  text: string;
  onChangeText: (text: string) => void;
}

export function QuantityStepper({ text, onChangeText }: QuantityStepperProps): ReactNode {
  const styles = useStyles();
  const quantity = parseEntryQuantity(text, useMoneyFormat().locale).value ?? 0;

  function stepQuantity(step: number): void {
    onChangeText(String(Math.min(Math.max(quantity + step, 1), MAX_ENTRY_QUANTITY)));
  }

  return (
    <View style={styles.stepper}>
      <IconButton icon="minus" label="Decrease quantity" onPress={() => stepQuantity(-1)} />
      <TextInput
        aria-label="Quantity"
        value={text}
        inputMode="numeric"
        returnKeyType="done"
        selectTextOnFocus
        maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
        onChangeText={onChangeText}
        style={styles.input}
      />
      <IconButton icon="plus" label="Increase quantity" onPress={() => stepQuantity(1)} />
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  stepper: {
    flexDirection: 'row',
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.line,
    backgroundColor: colors.card,
  },
  input: {
    width: 54,
    padding: 0,
    textAlign: 'center',
    color: colors.text,
    fontFamily: TEXT_VARIANTS.row.fontFamily,
    fontSize: TEXT_VARIANTS.row.fontSize,
  },
}));
