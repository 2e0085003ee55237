import { StyleSheet, useWindowDimensions } from 'react-native';
import { MAX_CONTENT_WIDTH, SPACING } from './tokens';

export const layout = StyleSheet.create({
  fill: { flex: 1 },
  grow: { flexGrow: 1 },
  shrink: { flexShrink: 1 },
  stack: { gap: SPACING.medium },
  tightStack: { gap: SPACING.tiny },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.small },
  iconRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.medium },
  wrappingRow: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.small },
  /** Pushes its children apart, and wraps them instead of cutting one off. */
  spreadRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.small,
  },
  centeredText: { textAlign: 'center' },
  centeredColumn: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  /** Controls that stay above a tab's list. */
  toolbar: {
    gap: SPACING.small,
    paddingHorizontal: SPACING.gutter,
    paddingTop: SPACING.tiny,
    paddingBottom: SPACING.small,
  },
  scrollContent: { padding: SPACING.gutter, paddingTop: SPACING.tiny, gap: SPACING.medium },
});

/** Returns the width between the screen's gutters, without waiting for a layout pass. */
export function useContentWidth(): number {
  return Math.min(useWindowDimensions().width, MAX_CONTENT_WIDTH) - 2 * SPACING.gutter;
}

/** Returns the width inside a full-width card's padding and 1-point border. */
export function useCardContentWidth(): number {
  return useContentWidth() - 2 * (SPACING.gutter + 1);
}

// Advance widths in em of Inter ExtraBold's tabular digits and of its separators.
const DIGIT_WIDTH_EM = 0.68;
const SEPARATOR_WIDTH_EM = 0.34;

/**
 * Returns the largest font size up to `maxFontSize` at which the figure `text` fits in `width`,
 * after the system font scale. Unlike `adjustsFontSizeToFit`, it also serves text inputs.
 */
export function useFittedFontSize(text: string, width: number, maxFontSize: number): number {
  const { fontScale } = useWindowDimensions();
  const digitCount = text.replace(/[.,\s]/g, '').length;
  const widthEm = digitCount * DIGIT_WIDTH_EM + (text.length - digitCount) * SEPARATOR_WIDTH_EM;
  return Math.min(maxFontSize, width / (widthEm * fontScale));
}
