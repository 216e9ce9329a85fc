import { Image } from 'expo-image';
import type { ReactNode } from 'react';

import roseCream from '@assets/images/rose-cream.webp';
import rosePink from '@assets/images/rose-pink.webp';
import roseRed from '@assets/images/rose-red.webp';
import roseSprig from '@assets/images/rose-sprig.webp';

const SOURCES = { sprig: roseSprig, pink: rosePink, red: roseRed, cream: roseCream };

interface RoseArtProps {
  size: number;
  /** `sprig` has leaves and a glow; the others are a single bloom. */
  variant?: keyof typeof SOURCES;
}

export function RoseArt({ size, variant = 'sprig' }: RoseArtProps): ReactNode {
  return (
    <Image
      source={SOURCES[variant]}
      accessibilityLabel=""
      aria-hidden
      style={{ width: size, height: size, alignSelf: 'center' }}
    />
  );
}
