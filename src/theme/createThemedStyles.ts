import { StyleSheet } from 'react-native';

import { colorsByScheme, type ThemeColors } from './colors';
import { useTheme } from './ThemeProvider';

/** Builds a style sheet for each color scheme and returns a hook that selects the current one. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme = {
    dark: StyleSheet.create(buildStyles(colorsByScheme.dark)),
    light: StyleSheet.create(buildStyles(colorsByScheme.light)),
  };
  return function useStyles(): Styles {
    return stylesByScheme[useTheme().scheme];
  };
}
