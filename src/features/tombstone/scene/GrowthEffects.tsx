import type { ReactNode } from 'react';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { buildCenteredStyle, STONE_CENTER_X } from './geometry';
import { Glow } from './Glow';
import { Petals } from './Petals';
import { getPulseProgress, GROWTH_PHASES } from './timeline';

const GLOW_LAYOUT = buildCenteredStyle({ x: STONE_CENTER_X, y: 250 }, 360);
const PETAL_TARGET = { x: STONE_CENTER_X, y: 350 };

/** The light and the petals over the cross-fade to a new stage. */
export function GrowthEffects({ elapsedMs }: { elapsedMs: SharedValue<number> }): ReactNode {
  const glowStyle = useAnimatedStyle(() => ({
    opacity: getPulseProgress(elapsedMs.get(), GROWTH_PHASES.glow),
  }));
  return (
    <>
      <Animated.View style={[GLOW_LAYOUT, glowStyle]}>
        <Glow color="candlelight" opacity={0.7} />
      </Animated.View>
      <Petals
        elapsedMs={elapsedMs}
        phase={GROWTH_PHASES.petals}
        target={PETAL_TARGET}
        spreadWidth={320}
      />
    </>
  );
}
