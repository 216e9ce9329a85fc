import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { useTheme } from '@/theme';
import LandscapeDark from '@assets/art/landscape-dark.svg';
import LandscapeLight from '@assets/art/landscape-light.svg';

import {
  buildCenteredStyle,
  CANVAS_HEIGHT,
  CANVAS_WIDTH,
  SCENE_HEIGHT,
  SCENE_TOP,
} from './geometry';
import { Sky } from './Sky';

const LANDSCAPES = { dark: LandscapeDark, light: LandscapeLight };
const LANDSCAPE_HEIGHT = 200;
const LANDSCAPE_CENTER = { x: CANVAS_WIDTH / 2, y: CANVAS_HEIGHT - LANDSCAPE_HEIGHT / 2 };

interface GardenProps {
  maxHeight?: number;
  /** Positioned in artwork units. */
  children: ReactNode;
}

/** The sky and the hills. The canvas scales down to fit, and the hills always span the window. */
export function Garden({ maxHeight = SCENE_HEIGHT, children }: GardenProps): ReactNode {
  const Landscape = LANDSCAPES[useTheme().scheme];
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
        <Sky />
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
});
