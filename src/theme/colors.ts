type Gradient = [string, string, string, string];

const darkColors = {
  // The cast keeps the tuple type that `LinearGradient` requires.
  backdrop: ['#0A0822', '#150D3A', '#28134F', '#3F1B57'] as Gradient,
  glow: '#8E5BD6',
  star: '#FFFFFF',
  textPrimary: '#FBF7FF',
  textSecondary: '#CFC5E4',
  textTertiary: '#B6AAD1',
  primary: '#FFA3BD',
  onPrimary: '#33101F',
  success: '#7FDCC0',
  highlight: '#F6CF8A',
  danger: '#FF9C94',
  surface: 'rgba(255,255,255,0.075)',
  surfaceStrong: 'rgba(255,255,255,0.13)',
  border: 'rgba(255,255,255,0.13)',
  borderStrong: 'rgba(255,255,255,0.16)',
  sheet: '#211545',
  tabBar: '#2B1B52',
  shadow: 'rgba(4,2,16,0.35)',
  scrim: 'rgba(7,4,24,0.55)',
  defense: '#C3B1FF',
  anxietySignal: '#F6CF8A',
  strength: '#7FDCC0',
  emotions: {
    heartbreak: '#FFA3BD',
    confusion: '#C3B1FF',
    sadness: '#94C2FF',
    anger: '#FFA487',
    guilt: '#EBD17F',
    shame: '#E9A8EE',
    longing: '#86DDE0',
    'self-blame': '#B7D79A',
  },
  engraving: '#2E2750',
  engravingEdge: 'rgba(255,255,255,0.35)',
  candlelight: '#FFCF80',
  firefly: '#FFF1C9',
  paper: '#FFF6E9',
  paperBack: '#F3E1CD',
};

export type ThemeColors = typeof darkColors;

const lightColors: ThemeColors = {
  backdrop: ['#F6F0FC', '#F0E5F8', '#F5E0EC', '#FBE3DA'],
  glow: '#F3B4C8',
  star: '#A98BD0',
  textPrimary: '#2E1547',
  textSecondary: '#5B4573',
  textTertiary: '#695482',
  primary: '#A32B5C',
  onPrimary: '#FFFFFF',
  success: '#176B58',
  highlight: '#805106',
  danger: '#B3261E',
  surface: 'rgba(255,255,255,0.82)',
  surfaceStrong: '#FFFFFF',
  border: 'rgba(46,21,71,0.09)',
  borderStrong: 'rgba(46,21,71,0.2)',
  sheet: '#FFFAFD',
  tabBar: '#FFFFFF',
  shadow: 'rgba(84,40,110,0.10)',
  scrim: 'rgba(7,4,24,0.4)',
  defense: '#5C41BD',
  anxietySignal: '#805106',
  strength: '#176B58',
  emotions: {
    heartbreak: '#A32B5C',
    confusion: '#5C41BD',
    sadness: '#225AA6',
    anger: '#9E3413',
    guilt: '#6E5400',
    shame: '#8A2F94',
    longing: '#0A6067',
    'self-blame': '#3F601B',
  },
  engraving: '#463C6C',
  engravingEdge: 'rgba(255,255,255,0.7)',
  candlelight: '#FFCF80',
  firefly: '#F0A93C',
  paper: '#FFFBF3',
  paperBack: '#F6E6D3',
};

export const colorsByScheme = { dark: darkColors, light: lightColors };

export type ColorScheme = keyof typeof colorsByScheme;

/** The names of the tokens that hold a single color. */
export type ColorToken = {
  [Token in keyof ThemeColors]: ThemeColors[Token] extends string ? Token : never;
}[keyof ThemeColors];

export const TINT_OPACITY = 0.12;

/** Adds an alpha channel to `hexColor`, which must have six digits. */
export function applyOpacity(hexColor: string, opacity: number): string {
  return (
    hexColor +
    Math.round(opacity * 255)
      .toString(16)
      .padStart(2, '0')
  );
}
