import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';
import { darkTheme, lightTheme, type Theme } from '../styles/theme';

export const ThemeContext = createContext<Theme>(lightTheme);

export function useTheme(): Theme {
  return useContext(ThemeContext);
}

/** Builds a style sheet for each theme, and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (theme: Theme) => Styles,
) {
  const lightStyles = StyleSheet.create(buildStyles(lightTheme));
  const darkStyles = StyleSheet.create(buildStyles(darkTheme));
  return function useStyles(): Styles {
    return useTheme().isDark ? darkStyles : lightStyles;
  };
}
