import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import type { TombstoneStage } from '@/features/strength/computeStrength';
import { useTheme } from '@/theme';
import Stone1Dark from '@assets/art/tombstone-1-dark.svg';
import Stone1Light from '@assets/art/tombstone-1-light.svg';
import Stone2Dark from '@assets/art/tombstone-2-dark.svg';
import Stone2Light from '@assets/art/tombstone-2-light.svg';
import Stone3Dark from '@assets/art/tombstone-3-dark.svg';
import Stone3Light from '@assets/art/tombstone-3-light.svg';
import Stone4Dark from '@assets/art/tombstone-4-dark.svg';
import Stone4Light from '@assets/art/tombstone-4-light.svg';
import Stone5Dark from '@assets/art/tombstone-5-dark.svg';
import Stone5Light from '@assets/art/tombstone-5-light.svg';

import { CANVAS_HEIGHT, CANVAS_WIDTH } from './geometry';

const ARTWORK = {
  dark: { 1: Stone1Dark, 2: Stone2Dark, 3: Stone3Dark, 4: Stone4Dark, 5: Stone5Dark },
  light: { 1: Stone1Light, 2: Stone2Light, 3: Stone3Light, 4: Stone4Light, 5: Stone5Light },
};

/** Hundreds of static nodes. A change to one would redraw them all, so none is animated. */
export function StoneArtwork({ stage }: { stage: TombstoneStage }): ReactNode {
  const Artwork = ARTWORK[useTheme().scheme][stage];
  return (
    <View style={StyleSheet.absoluteFill}>
      <Artwork width={CANVAS_WIDTH} height={CANVAS_HEIGHT} />
    </View>
  );
}
