import { createContext, type ReactNode, use } from 'react';
import { useColorScheme } from 'react-native';

import { type ColorScheme, colorsByScheme, type ThemeColors } from './colors';

export interface Theme {
  scheme: ColorScheme;
  colors: ThemeColors;
}

export type AppearancePreference = ColorScheme | 'system';

const themes: Record<ColorScheme, Theme> = {
  dark: { scheme: 'dark', colors: colorsByScheme.dark },
  light: { scheme: 'light', colors: colorsByScheme.light },
};

const ThemeContext = createContext(themes.dark);

interface ThemeProviderProps {
  appearance?: AppearancePreference;
  children: ReactNode;
}

export function ThemeProvider({ appearance = 'system', children }: ThemeProviderProps): ReactNode {
  const systemScheme = useColorScheme() === 'light' ? 'light' : 'dark';
  const scheme = appearance === 'system' ? systemScheme : appearance;
  return <ThemeContext value={themes[scheme]}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
