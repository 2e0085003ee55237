import type { ReactNode } from 'react';
import { StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Button as PaperButton } from 'react-native-paper';
import { useColors } from '@/theme/colorScheme';
import {
  BUTTON_HEIGHT,
  CONTROL_FONT_SCALE_LIMIT,
  RADIUS,
  SPACING,
  TEXT_VARIANTS,
} from '@/theme/tokens';

interface ButtonProps {
  label: string;
  onPress: () => void;
  /** The fill color, or `outlined` for a secondary action. */
  variant?: 'brand' | 'earning' | 'expense' | 'outlined';
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  onPress,
  variant = 'brand',
  isDisabled = false,
  style,
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isOutlined = variant === 'outlined';
  return (
    <PaperButton
      mode={isOutlined ? 'outlined' : 'contained'}
      buttonColor={isOutlined ? colors.page : colors[variant]}
      textColor={isOutlined ? colors.text : colors.onFill}
      disabled={isDisabled}
      onPress={() => onPress()}
      maxFontSizeMultiplier={CONTROL_FONT_SCALE_LIMIT}
      style={[styles.button, style]}
      contentStyle={styles.content}
      labelStyle={styles.label}
    >
      {label}
    </PaperButton>
  );
}

const styles = StyleSheet.create({
  button: { borderRadius: RADIUS.card, justifyContent: 'center' },
  content: { minHeight: BUTTON_HEIGHT },
  label: { ...TEXT_VARIANTS.row, marginHorizontal: SPACING.small },
});
