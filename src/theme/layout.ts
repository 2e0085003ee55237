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

// Advance widths in em of Inter ExtraBold: tabular digits and capitals, lower case, separators.
const WIDE_CHARACTER_EM = 0.68;
const LOWER_CASE_EM = 0.61;
const SEPARATOR_EM = 0.34;

export function estimateWidthEm(text: string): number {
  return [...text].reduce((widthEm, character) => {
    if (/[.,\s]/.test(character)) return widthEm + SEPARATOR_EM;
    return widthEm + (/[a-z]/.test(character) ? LOWER_CASE_EM : WIDE_CHARACTER_EM);
  }, 0);
}

/**
 * Returns the largest font size up to `maxFontSize` at which text of `widthEm` fits in `width`,
 * after the system font scale. Unlike `adjustsFontSizeToFit`, it also serves inputs and tables.
 */
export function useFittedFontSize(widthEm: number, width: number, maxFontSize: number): number {
  const { fontScale } = useWindowDimensions();
  return Math.min(maxFontSize, width / (widthEm * fontScale));
}
