import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { layout } from '@/theme/layout';
import { RADIUS, TEXT_VARIANTS } from '@/theme/tokens';
import { ErrorMessage } from './Messages';
import { Text } from './Text';

export const FIELD_HEIGHT = 48;

interface TextFieldProps extends Omit<TextInputProps, 'label' | 'error' | 'style'> {
  label: string;
  /** Shows the label only as a placeholder, where there is no room for it above the field. */
  isLabelHidden?: boolean;
  error?: string;
  style?: StyleProp<ViewStyle>;
}

export function TextField({
  label,
  isLabelHidden = false,
  error,
  style,
  ...inputProps
}: TextFieldProps): ReactNode {
  return (
    <View style={[layout.tightStack, style]}>
      {!isLabelHidden && <FieldLabel text={label} />}
      <TextInput
        mode="outlined"
        dense
        aria-label={label}
        placeholder={isLabelHidden ? label : undefined}
        error={error !== undefined}
        returnKeyType="done"
        outlineStyle={styles.outline}
        style={styles.input}
        {...inputProps}
      />
      <ErrorMessage text={error} />
    </View>
  );
}

/** Hidden from screen readers, which get the same text as the field's name. */
export function FieldLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="label" color="muted" aria-hidden>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  outline: { borderRadius: RADIUS.field },
  input: { fontSize: TEXT_VARIANTS.body.fontSize, height: FIELD_HEIGHT },
});
