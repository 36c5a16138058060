import { DarkTheme, DefaultTheme, type Theme as NavigationTheme } from '@react-navigation/native';
import { configureFonts, MD3DarkTheme, MD3LightTheme, type MD3Theme } from 'react-native-paper';
import type { Theme } from './theme';
import { fontFamilies } from './tokens';

export function createPaperTheme({ isDark, colors, tones }: Theme): MD3Theme {
  const baseTheme = isDark ? MD3DarkTheme : MD3LightTheme;
  return {
    ...baseTheme,
    fonts: configureFonts({ config: { fontFamily: fontFamilies.regular } }),
    colors: {
      ...baseTheme.colors,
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
