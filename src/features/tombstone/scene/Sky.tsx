import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/animations/useLoopProgress';
import { useTheme } from '@/theme';
import CloudsDark from '@assets/art/clouds-dark.svg';
import CloudsLight from '@assets/art/clouds-light.svg';
import Moon from '@assets/art/moon.svg';
import SkyDark from '@assets/art/sky-dark.svg';
import SkyLight from '@assets/art/sky-light.svg';
import Sun from '@assets/art/sun.svg';

import { buildCenteredStyle, STONE_CENTER_X } from './geometry';
import { Glow } from './Glow';

const ARTWORK = {
  dark: { Backdrop: SkyDark, Clouds: CloudsDark, LightSource: Moon, glowOpacity: 0.4 },
  light: { Backdrop: SkyLight, Clouds: CloudsLight, LightSource: Sun, glowOpacity: 1 },
};
/** The rays of `Backdrop` converge at this point. */
const LIGHT_SOURCE_CENTER = { x: 336, y: 122 };
const CLOUD_DRIFT_DURATION_MS = 17_000;
const CLOUD_DRIFT_DISTANCE = 24;

export function Sky(): ReactNode {
  const { Backdrop, Clouds, LightSource, glowOpacity } = ARTWORK[useTheme().scheme];
  const driftProgress = useLoopProgress(CLOUD_DRIFT_DURATION_MS);
  const driftStyle = useAnimatedStyle(() => ({
    transform: [{ translateX: -driftProgress.get() * CLOUD_DRIFT_DISTANCE }],
  }));

  return (
    <>
      <View style={styles.halo}>
        <Glow color="glow" opacity={1} />
      </View>
      <View style={StyleSheet.absoluteFill}>
        <Backdrop width="100%" height="100%" />
      </View>
      <View style={styles.lightSourceGlow}>
        <Glow color="candlelight" opacity={glowOpacity} />
      </View>
      <View style={styles.lightSource}>
        <LightSource width="100%" height="100%" />
      </View>
      <Animated.View style={[StyleSheet.absoluteFill, driftStyle]}>
        <Clouds width="100%" height="100%" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  halo: buildCenteredStyle({ x: STONE_CENTER_X, y: 250 }, 370),
  lightSourceGlow: buildCenteredStyle(LIGHT_SOURCE_CENTER, 108),
  lightSource: buildCenteredStyle(LIGHT_SOURCE_CENTER, 40),
});
