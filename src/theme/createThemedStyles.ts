import { StyleSheet } from 'react-native';

import { type ColorScheme, colorsByScheme, type ThemeColors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook for the current color scheme's style sheet, which is built on first use. */
export function createThemedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  buildStyles: (colors: ThemeColors) => Styles,
): () => Styles {
  const stylesByScheme: Partial<Record<ColorScheme, Styles>> = {};

  function getStyles(scheme: ColorScheme): Styles {
    return (stylesByScheme[scheme] ??= StyleSheet.create(buildStyles(colorsByScheme[scheme])));
  }

  return function useStyles(): Styles {
    return getStyles(useTheme().scheme);
  };
}
