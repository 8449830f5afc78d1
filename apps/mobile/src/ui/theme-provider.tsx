import type { PropsWithChildren, ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { MD3DarkTheme, MD3LightTheme, PaperProvider, type MD3Theme } from 'react-native-paper';
import { DARK_COLORS, LIGHT_COLORS, RADIUS, type Colors } from './theme';

function createPaperTheme(base: MD3Theme, colors: Colors): MD3Theme {
  return {
    ...base,
    roundness: RADIUS.field,
    colors: {
      ...base.colors,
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
      outline: colors.outline,
      outlineVariant: colors.border,
      error: colors.tones.problem.text,
      backdrop: colors.backdrop,
      elevation: { ...base.colors.elevation, level2: colors.card, level3: colors.card },
    },
  };
}

const LIGHT_THEME = createPaperTheme(MD3LightTheme, LIGHT_COLORS);
const DARK_THEME = createPaperTheme(MD3DarkTheme, DARK_COLORS);

export function ThemeProvider({ children }: PropsWithChildren): ReactNode {
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return <PaperProvider theme={theme}>{children}</PaperProvider>;
}
