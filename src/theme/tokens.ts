import type { TextStyle } from 'react-native';

export const LIGHT_COLORS = {
  page: '#FFFFFF',
  card: '#F5F7F7',
  line: '#D9E0E1',
  text: '#0F2A2D',
  muted: '#556466',
  brand: '#0F766E',
  brandTint: '#DDF3EF',
  onFill: '#FFFFFF',
  earning: '#047857',
  expense: '#B91C1C',
  notice: '#92400E',
  noticeTint: '#FEF3C7',
  backdrop: '#08181A99',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;
export type ColorScheme = 'light' | 'dark';

const DARK_COLORS: Colors = {
  page: '#08181A',
  card: '#102224',
  line: '#274347',
  text: '#F3FAFA',
  muted: '#B3C5C7',
  brand: '#2DD4BF',
  brandTint: '#123B3A',
  onFill: '#08181A',
  earning: '#34D399',
  expense: '#F87171',
  notice: '#FBBF24',
  noticeTint: '#3A2E0B',
  backdrop: '#000000B3',
};

export const COLORS: Record<ColorScheme, Colors> = { light: LIGHT_COLORS, dark: DARK_COLORS };

export const SPACING = { tiny: 4, small: 8, medium: 12, gutter: 16, large: 24 };
export const RADIUS = { field: 12, card: 14, hero: 20, pill: 999 };
export const MIN_TOUCH_SIZE = 44;
export const BUTTON_HEIGHT = 50;
export const MAX_CONTENT_WIDTH = 560;

/** The largest font scale for text in a control that cannot grow with it, such as a tab. */
export const CONTROL_FONT_SCALE_LIMIT = 1.3;

// Android does not synthesize weights for a loaded font, so each weight is its own family.
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  bold: 'Inter_700Bold',
  extraBold: 'Inter_800ExtraBold',
};

export const TEXT_VARIANTS = {
  hero: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 36, lineHeight: 42, letterSpacing: -0.8 },
  headline: {
    fontFamily: FONT_FAMILIES.extraBold,
    fontSize: 32,
    lineHeight: 37,
    letterSpacing: -0.6,
  },
  title: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 24, lineHeight: 30, letterSpacing: -0.4 },
  section: { fontFamily: FONT_FAMILIES.extraBold, fontSize: 18, lineHeight: 24 },
  row: { fontFamily: FONT_FAMILIES.bold, fontSize: 15, lineHeight: 20 },
  body: { fontFamily: FONT_FAMILIES.regular, fontSize: 15, lineHeight: 21 },
  control: { fontFamily: FONT_FAMILIES.bold, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: FONT_FAMILIES.regular, fontSize: 13, lineHeight: 18 },
  label: { fontFamily: FONT_FAMILIES.bold, fontSize: 12, lineHeight: 16 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof TEXT_VARIANTS;
