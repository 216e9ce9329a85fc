import { Image, type ImageStyle } from 'expo-image';
import type { ReactNode } from 'react';

import type { TombstoneStage } from '@/features/strength/computeStrength';
import { type ColorScheme, useTheme } from '@/theme';
import stone1Dark from '@assets/images/stone-1-dark.webp';
import stone1Light from '@assets/images/stone-1-light.webp';
import stone2Dark from '@assets/images/stone-2-dark.webp';
import stone2Light from '@assets/images/stone-2-light.webp';
import stone3Dark from '@assets/images/stone-3-dark.webp';
import stone3Light from '@assets/images/stone-3-light.webp';
import stone4Dark from '@assets/images/stone-4-dark.webp';
import stone4Light from '@assets/images/stone-4-light.webp';
import stone5Dark from '@assets/images/stone-5-dark.webp';
import stone5Light from '@assets/images/stone-5-light.webp';

const SOURCES: Record<ColorScheme, Record<TombstoneStage, number>> = {
  dark: { 1: stone1Dark, 2: stone2Dark, 3: stone3Dark, 4: stone4Dark, 5: stone5Dark },
  light: { 1: stone1Light, 2: stone2Light, 3: stone3Light, 4: stone4Light, 5: stone5Light },
};

/** The stone is right of center in the 5:4 source. This position centers it in a portrait crop. */
const CONTENT_POSITION = { left: '90%', top: '50%' };

interface StonePreviewImageProps {
  stage: TombstoneStage;
  style: ImageStyle;
}

/** A prerendered stone, for previews that hundreds of vector nodes would slow down. */
export function StonePreviewImage({ stage, style }: StonePreviewImageProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <Image
      source={SOURCES[scheme][stage]}
      contentPosition={CONTENT_POSITION}
      accessibilityLabel=""
      aria-hidden
      style={style}
    />
  );
}
