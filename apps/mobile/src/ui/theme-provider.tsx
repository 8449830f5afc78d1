import type { PropsWithChildren, ReactNode } from 'react';
import {
  DefaultTheme,
  ThemeProvider as PaperThemeProvider,
  type MD3Theme,
} from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, RADIUS, useColors, type Colors } from './theme';

function createPaperTheme(colors: Colors, isDark: boolean): MD3Theme {
  return {
    ...DefaultTheme,
    dark: isDark,
    roundness: RADIUS.field,
    colors: {
      ...DefaultTheme.colors,
      primary: colors.brand,
      onPrimary: colors.onBrand,
      primaryContainer: colors.tones.brand.background,
      onPrimaryContainer: colors.tones.brand.text,
      secondaryContainer: colors.tones.brand.background,
      onSecondaryContainer: colors.tones.brand.text,
      background: colors.card,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.border,
      onSurfaceVariant: colors.secondaryText,
      surfaceDisabled: colors.border,
      onSurfaceDisabled: colors.outline,
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.tones.problem.text,
      backdrop: colors.backdrop,
      elevation: { ...DefaultTheme.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

const LIGHT_THEME = createPaperTheme(LIGHT_COLORS, false);
const DARK_THEME = createPaperTheme(DARK_COLORS, true);

/** `PaperProvider` would also bundle a portal host and the name of every icon. */
export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColors() === DARK_COLORS ? DARK_THEME : LIGHT_THEME;
  return <PaperThemeProvider theme={theme}>{children}</PaperThemeProvider>;
}
