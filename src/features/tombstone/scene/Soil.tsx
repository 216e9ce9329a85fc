import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import type { Point } from '@/utils/Point';
import SoilMound from '@assets/art/soil-mound.svg';
import SoilOpening from '@assets/art/soil-opening.svg';

import { buildCenteredStyle, CANVAS_WIDTH } from './geometry';
import { Glow } from './Glow';
import { BURIAL_PHASES, getEasedProgress, getPulseProgress } from './timeline';

interface SoilProps {
  position: Point;
  elapsedMs: SharedValue<number>;
  /** Clipped at `position.y`, so that it disappears into the opening. */
  children: ReactNode;
}

/** The ground opens at `position`, closes in a mound, and settles. */
export function Soil({ position, elapsedMs, children }: SoilProps): ReactNode {
  const layout = buildCenteredStyle({ x: position.x, y: position.y - 3 }, 66, 22);
  const openingStyle = useAnimatedStyle(() => ({
    opacity: elapsedMs.get() < BURIAL_PHASES.cover[1] ? 1 : 0,
    transform: [{ scale: getEasedProgress(elapsedMs.get(), BURIAL_PHASES.fold) }],
  }));
  const moundStyle = useAnimatedStyle(() => {
    const coverProgress = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.cover);
    const settleProgress = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.settle);
    return {
      opacity: coverProgress - getEasedProgress(elapsedMs.get(), BURIAL_PHASES.engrave),
      transform: [{ scaleY: 0.4 + coverProgress * 0.8 - settleProgress * 0.6 }],
    };
  });
  const glowStyle = useAnimatedStyle(() => ({
    opacity: getPulseProgress(elapsedMs.get(), BURIAL_PHASES.petals),
  }));

  return (
    <>
      <Animated.View style={[buildCenteredStyle(position, 130), glowStyle]}>
        <Glow color="candlelight" opacity={0.55} />
      </Animated.View>
      <Animated.View style={[layout, openingStyle]}>
        <SoilOpening width="100%" height="100%" />
      </Animated.View>
      <View style={[styles.aboveGround, { height: position.y }]}>{children}</View>
      <Animated.View style={[layout, styles.mound, moundStyle]}>
        <SoilMound width="100%" height="100%" />
      </Animated.View>
    </>
  );
}

const styles = StyleSheet.create({
  aboveGround: { position: 'absolute', width: CANVAS_WIDTH, overflow: 'hidden' },
  mound: { transformOrigin: '50% 80%' },
});
