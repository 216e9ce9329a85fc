import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';
import LandscapeDark from '@assets/art/landscape-dark.svg';
import LandscapeLight from '@assets/art/landscape-light.svg';
import Moon from '@assets/art/moon.svg';
import Sun from '@assets/art/sun.svg';


import {
  buildCenteredStyle,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  SCENE_HEIGHT,
  SCENE_TOP,
  STONE_CENTER_X,
} from './geometry';
import { Glow } from './Glow';

const ARTWORK = {
  dark: { Landscape: LandscapeDark, LightSource: Moon, glowOpacity: 0.4 },
  light: { Landscape: LandscapeLight, LightSource: Sun, glowOpacity: 1 },
};
const LANDSCAPE_HEIGHT = 200;
const LANDSCAPE_CENTER = { x: CANVAS_WIDTH / 2, y: CANVAS_HEIGHT - LANDSCAPE_HEIGHT / 2 };
const LIGHT_SOURCE_CENTER = { x: 336, y: 122 };

interface GardenProps {
  maxHeight?: number;
  /** Positioned in artwork units. */
  children: ReactNode;
}

/** The sky and the hills. The canvas scales down to fit, and the hills always span the window. */
export function Garden({ maxHeight = SCENE_HEIGHT, children }: GardenProps): ReactNode {
  const { Landscape, LightSource, glowOpacity } = ARTWORK[useTheme().scheme];
  const { width } = useWindowDimensions();
  const scale = Math.min(width / CANVAS_WIDTH, maxHeight / SCENE_HEIGHT);
  const canvasLayout = {
    left: (width - CANVAS_WIDTH) / 2,
    top: -SCENE_TOP * scale,
    transform: [{ scale }],
  };

  return (
    <View aria-hidden style={[styles.frame, { width, height: SCENE_HEIGHT * scale }]}>
      <View style={[styles.canvas, canvasLayout]}>
        <View style={styles.halo}>
          <Glow color="glow" opacity={1} />
        </View>
        <View style={styles.lightSourceGlow}>
          <Glow color="candlelight" opacity={glowOpacity} />
        </View>
        <View style={styles.lightSource}>
          <LightSource width="100%" height="100%" />
        </View>
        <View style={buildCenteredStyle(LANDSCAPE_CENTER, width / scale, LANDSCAPE_HEIGHT)}>
          <Landscape width="100%" height="100%" preserveAspectRatio="xMidYMax slice" />
        </View>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { alignSelf: 'center', pointerEvents: 'none' },
  canvas: {
    position: 'absolute',
    width: CANVAS_WIDTH,
    height: CANVAS_HEIGHT,
    transformOrigin: 'top',
  },
  halo: buildCenteredStyle({ x: STONE_CENTER_X, y: 250 }, 370),
  lightSourceGlow: buildCenteredStyle(LIGHT_SOURCE_CENTER, 108),
  lightSource: buildCenteredStyle(LIGHT_SOURCE_CENTER, 40),
});
