import type { TextStyle } from 'react-native';

export const fontFamilies = {
  serif: 'Fraunces-Regular',
  serifItalic: 'Fraunces-Italic',
  regular: 'Outfit-Regular',
  medium: 'Outfit-Medium',
  semibold: 'Outfit-SemiBold',
} as const;

export const typography = {
  display: { fontFamily: fontFamilies.serif, fontSize: 52, lineHeight: 58 },
  title: { fontFamily: fontFamilies.serif, fontSize: 30, lineHeight: 36 },
  subtitle: { fontFamily: fontFamilies.serif, fontSize: 26, lineHeight: 32 },
  heading: { fontFamily: fontFamilies.serif, fontSize: 21, lineHeight: 27 },
  quote: { fontFamily: fontFamilies.serifItalic, fontSize: 17, lineHeight: 25 },
  editor: { fontFamily: fontFamilies.regular, fontSize: 18, lineHeight: 28 },
  body: { fontFamily: fontFamilies.regular, fontSize: 16, lineHeight: 23 },
  bodyStrong: { fontFamily: fontFamilies.medium, fontSize: 16, lineHeight: 23 },
  small: { fontFamily: fontFamilies.regular, fontSize: 14, lineHeight: 20 },
  label: { fontFamily: fontFamilies.medium, fontSize: 15, lineHeight: 20 },
  chip: { fontFamily: fontFamilies.medium, fontSize: 13, lineHeight: 18 },
  caption: { fontFamily: fontFamilies.medium, fontSize: 12, lineHeight: 16 },
  eyebrow: {
    fontFamily: fontFamilies.semibold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1,
    textTransform: 'uppercase',
  },
  button: { fontFamily: fontFamilies.semibold, fontSize: 17, lineHeight: 22 },
  compactButton: { fontFamily: fontFamilies.semibold, fontSize: 15, lineHeight: 20 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;
