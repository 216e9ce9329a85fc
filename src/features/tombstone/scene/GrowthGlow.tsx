import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { buildCenteredStyle, STONE_CENTER_X } from './geometry';
import { Glow } from './Glow';
import { getPulseProgress, GROWTH_PHASES } from './timeline';

const LAYOUT = buildCenteredStyle({ x: STONE_CENTER_X, y: 236 }, 420);

/** The light behind the stone during the cross-fade to a new stage. */
export function GrowthGlow({ elapsedMs }: { elapsedMs: SharedValue<number> }): ReactNode {
  const pulseStyle = useAnimatedStyle(() => ({
    opacity: getPulseProgress(elapsedMs.get(), GROWTH_PHASES.glow),
  }));
  return (
    <Animated.View style={[LAYOUT, pulseStyle]}>
      <Glow color="primary" opacity={1} />
      <Glow color="candlelight" opacity={1} />
    </Animated.View>
  );
}
