import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, DefaultTheme as PaperDefaultTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { fontFamilies } from './tokens';

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  return {
    ...PaperDefaultTheme,
    dark: isDark,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...PaperDefaultTheme.colors,
      primary: tones.action.main,
      onPrimary: colors.onTone,
      primaryContainer: tones.action.tint,
      error: tones.danger.main,
      background: colors.page,
      surface: colors.card,
      surfaceVariant: colors.inset,
      onSurface: colors.text,
      onSurfaceVariant: colors.secondaryText,
      outlineVariant: colors.hairline,
    },
  };
}

export function createNavigationTheme({ isDark, colors, tones }: Theme): NavigationTheme {
  return {
    ...(isDark ? DarkTheme : DefaultTheme),
    colors: {
      primary: tones.action.main,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.hairline,
      notification: tones.danger.main,
    },
  };
}
