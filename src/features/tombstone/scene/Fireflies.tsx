import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/animations/useLoopProgress';
import type { TombstoneStage } from '@/features/strength/computeStrength';
import { createThemedStyles, radii } from '@/theme';
import type { Point } from '@/utils/Point';

import { buildCenteredStyle } from './geometry';
import { Glow } from './Glow';

const FIREFLIES_PER_STAGE = 2;
const DRIFT_RADIUS = 9;

interface FireflyProps extends Point {
  durationMs: number;
}

const FIREFLIES: FireflyProps[] = [
  { x: 312, y: 236, durationMs: 6100 },
  { x: 66, y: 250, durationMs: 7300 },
  { x: 44, y: 176, durationMs: 8300 },
  { x: 334, y: 312, durationMs: 5600 },
  { x: 358, y: 204, durationMs: 7900 },
  { x: 30, y: 318, durationMs: 6700 },
  { x: 70, y: 312, durationMs: 8900 },
  { x: 76, y: 128, durationMs: 7000 },
  { x: 366, y: 272, durationMs: 9400 },
  { x: 22, y: 222, durationMs: 6400 },
];

function Firefly({ x, y, durationMs }: FireflyProps): ReactNode {
  const styles = useStyles();
  const progress = useLoopProgress(durationMs);
  const driftStyle = useAnimatedStyle(() => {
    // `x` and `y` double as phase offsets, so each firefly has its own path and brightness.
    const angle = progress.get() * 2 * Math.PI;
    return {
      opacity: 0.68 + 0.32 * Math.sin(angle * 1.5 + y),
      transform: [
        { translateX: DRIFT_RADIUS * Math.sin(angle + x) },
        { translateY: DRIFT_RADIUS * Math.cos(angle * 0.7 + y) },
      ],
    };
  });

  return (
    <Animated.View style={[buildCenteredStyle({ x, y }, 22), styles.firefly, driftStyle]}>
      <Glow color="candlelight" opacity={0.8} />
      <View style={styles.core} />
    </Animated.View>
  );
}

export function Fireflies({ stage }: { stage: TombstoneStage }): ReactNode {
  return FIREFLIES.slice(0, stage * FIREFLIES_PER_STAGE).map((firefly, index) => (
    <Firefly key={index} {...firefly} />
  ));
}

const useStyles = createThemedStyles((colors) => ({
  firefly: { alignItems: 'center', justifyContent: 'center' },
  core: { width: 3, height: 3, borderRadius: radii.pill, backgroundColor: colors.firefly },
}));
