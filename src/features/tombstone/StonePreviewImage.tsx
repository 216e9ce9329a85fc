import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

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

/** A prerendered stone for Home, where hundreds of vector nodes would slow the cold start. */
export function StonePreviewImage({ stage }: { stage: TombstoneStage }): ReactNode {
  const { scheme } = useTheme();
  return (
    <Image source={SOURCES[scheme][stage]} accessibilityLabel="" aria-hidden style={styles.image} />
  );
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '56%',
    maxWidth: 195,
    aspectRatio: 5 / 4,
  },
});
