import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { spacing, useTheme } from '@/theme';
import bareStoneDark from '@assets/images/bare-stone-dark.webp';
import bareStoneLight from '@assets/images/bare-stone-light.webp';

const SOURCES = { dark: bareStoneDark, light: bareStoneLight };
const WINDOW_HEIGHT_RATIO = 0.3;

/** The first stage from edge to edge. The image is wider than any phone, so only its sides crop. */
export function BareStoneImage(): ReactNode {
  const { scheme } = useTheme();
  const { width, height } = useWindowDimensions();
  return (
    <Image
      source={SOURCES[scheme]}
      accessibilityLabel=""
      aria-hidden
      style={{
        width,
        height: height * WINDOW_HEIGHT_RATIO,
        alignSelf: 'center',
        // The next card overlaps the end of the fading ground.
        marginBottom: -spacing.lg,
      }}
    />
  );
}
