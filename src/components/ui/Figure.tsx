import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { estimateWidthEm, layout, useCardContentWidth, useFittedFontSize } from '@/theme/layout';
import { SPACING, TEXT_VARIANTS, type ColorName } from '@/theme/tokens';
import { Text } from './Text';

export interface Figure {
  label: string;
  text: string;
  color?: ColorName;
  testID?: string;
}

/** A card's main figure. It shrinks to stay on one line. */
export function HeroFigure({ label, text, color, testID }: Figure): ReactNode {
  const fontSize = useFittedFontSize(
    estimateWidthEm(text),
    useCardContentWidth(),
    TEXT_VARIANTS.hero.fontSize,
  );
  return (
    <View>
      <Text variant="label" color="muted">
        {label}
      </Text>
      <Text variant="hero" color={color} isNumeric testID={testID} style={{ fontSize }}>
        {text}
      </Text>
    </View>
  );
}

const MIN_FIGURE_FONT_SIZE = 12;

interface FigureRowProps {
  figures: readonly Figure[];
  variant?: 'section' | 'row';
}

/** Labeled figures side by side. They shrink together to keep the row's height, and then wrap. */
export function FigureRow({ figures, variant = 'section' }: FigureRowProps): ReactNode {
  const { fontScale } = useWindowDimensions();
  const fittedFontSize = useFittedFontSize(
    estimateWidthEm(figures.map((figure) => figure.text.padEnd(6, '0')).join('')),
    useCardContentWidth() - figures.length * SPACING.small * fontScale,
    TEXT_VARIANTS[variant].fontSize,
  );
  const fontSize = Math.max(MIN_FIGURE_FONT_SIZE, fittedFontSize);
  return (
    <View style={layout.wrappingRow}>
      {figures.map(({ label, text, color, testID }) => (
        <View key={label} style={styles.figure} accessible>
          <Text variant="label" color="muted">
            {label}
          </Text>
          <Text variant={variant} color={color} isNumeric testID={testID} style={{ fontSize }}>
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
