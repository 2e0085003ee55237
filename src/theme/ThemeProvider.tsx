import { DefaultTheme, type Theme } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import {
  configureFonts,
  DefaultTheme as paperDefaults,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { usePreferences } from '@/store/preferences';
import { ColorSchemeContext, useAppColorScheme } from './colorScheme';
import { COLORS, FONT_FAMILIES, type ColorScheme } from './tokens';

function createPaperTheme(scheme: ColorScheme): MD3Theme {
  const colors = COLORS[scheme];
  return {
    ...paperDefaults,
    dark: scheme === 'dark',
    fonts: configureFonts({
      config: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal', letterSpacing: 0 },
    }),
    colors: {
      ...paperDefaults.colors,
      primary: colors.brand,
      onPrimary: colors.onFill,
      background: colors.page,
      surface: colors.page,
      onSurface: colors.text,
      onSurfaceVariant: colors.muted,
      surfaceDisabled: colors.line,
      onSurfaceDisabled: colors.muted,
      outline: colors.line,
      error: colors.expense,
      inverseSurface: colors.text,
      inverseOnSurface: colors.page,
      inversePrimary: colors.page,
    },
  };
}

/** The router resets its theme at its root, so the root layout has to provide this one. */
export function useNavigationTheme(): Theme {
  const scheme = useAppColorScheme();
  const { brand, page, card, text, line, expense } = COLORS[scheme];
  return {
    ...DefaultTheme,
    dark: scheme === 'dark',
    colors: { primary: brand, background: page, card, text, border: line, notification: expense },
  };
}

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const appearance = usePreferences((preferences) => preferences.appearance);
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return (
    <ColorSchemeContext value={scheme}>
      <PaperThemeProvider theme={createPaperTheme(scheme)}>
        <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
        {children}
      </PaperThemeProvider>
    </ColorSchemeContext>
  );
}
