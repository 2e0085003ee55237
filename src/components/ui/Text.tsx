import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';
import { useColors } from '@/theme/colorScheme';
import { TEXT_VARIANTS, type ColorName, type TextVariant } from '@/theme/tokens';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  color?: ColorName;
  /** Uses tabular figures, so that digits line up and do not shift as they change. */
  isNumeric?: boolean;
}

export function Text({
  variant = 'body',
  color = 'text',
  isNumeric = false,
  style,
  ...props
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      {...props}
      style={[styles[variant], { color: colors[color] }, isNumeric && styles.numeric, style]}
    />
  );
}

const styles = StyleSheet.create({ ...TEXT_VARIANTS, numeric: { fontVariant: ['tabular-nums'] } });
