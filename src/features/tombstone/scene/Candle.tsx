import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/animations/useLoopProgress';
import CandleBody from '@assets/art/candle.svg';
import Flame from '@assets/art/flame.svg';

import { buildCenteredStyle, CANDLE_BASE } from './geometry';
import { Glow } from './Glow';

// The durations are coprime, so the combined motion has no visible period.
const FLICKER_DURATION_MS = 277;
const SWAY_DURATION_MS = 1130;

const FLAME_CENTER = { x: CANDLE_BASE.x, y: CANDLE_BASE.y - 23 };

export function Candle(): ReactNode {
  const flicker = useLoopProgress(FLICKER_DURATION_MS);
  const sway = useLoopProgress(SWAY_DURATION_MS);
  const glowStyle = useAnimatedStyle(() => ({
    opacity: 1 - flicker.get() * 0.1 - sway.get() * 0.2,
    transform: [{ scale: 1 - sway.get() * 0.08 }],
  }));
  const flameStyle = useAnimatedStyle(() => ({
    transform: [
      { rotate: `${(sway.get() - flicker.get() * 0.7) * 8}deg` },
      { scaleY: 1 + flicker.get() * 0.14 - sway.get() * 0.1 },
    ],
  }));

  return (
    <>
      <Animated.View style={[styles.glow, glowStyle]}>
        <Glow color="candlelight" opacity={0.7} />
      </Animated.View>
      <View style={styles.body}>
        <CandleBody width="100%" height="100%" />
      </View>
      <Animated.View style={[styles.flame, flameStyle]}>
        <Flame width="100%" height="100%" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  glow: buildCenteredStyle(FLAME_CENTER, 80),
  body: buildCenteredStyle({ x: CANDLE_BASE.x, y: CANDLE_BASE.y - 7 }, 24, 22),
  flame: { ...buildCenteredStyle(FLAME_CENTER, 8, 14), transformOrigin: 'bottom' },
});
