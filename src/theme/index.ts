export {
  applyOpacity,
  type ColorScheme,
  type ColorToken,
  type ThemeColors,
  TINT_OPACITY,
} from './colors';
export { createThemedStyles } from './createThemedStyles';
export { radii, sizes, spacing, type SpacingToken } from './metrics';
export { type AppearancePreference, ThemeProvider, useTheme } from './ThemeProvider';
export { fontFamilies, type TextVariant, typography } from './typography';
