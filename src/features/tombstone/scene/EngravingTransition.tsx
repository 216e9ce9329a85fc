import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Animated, { type SharedValue, useAnimatedStyle } from 'react-native-reanimated';

import { buildCenteredStyle, INSCRIPTION_AREAS, STONE_CENTER_X } from './geometry';
import { Glow } from './Glow';
import { Inscriptions, type InscriptionsProps } from './Inscriptions';
import { INSCRIPTION_LINE_HEIGHT } from './layOutInscriptions';
import { BURIAL_PHASES, getEasedProgress, getPulseProgress } from './timeline';

interface EngravingTransitionProps extends InscriptionsProps {
  elapsedMs: SharedValue<number>;
}

/** Clears the stone while the card covers it, then engraves `labels` with the new first one. */
export function EngravingTransition({
  stage,
  labels,
  elapsedMs,
}: EngravingTransitionProps): ReactNode {
  const { top, width } = INSCRIPTION_AREAS[stage];
  const glowCenter = { x: STONE_CENTER_X, y: top + INSCRIPTION_LINE_HEIGHT };
  const previousStyle = useAnimatedStyle(() => ({
    opacity: 1 - getEasedProgress(elapsedMs.get(), BURIAL_PHASES.appear),
  }));
  const nextStyle = useAnimatedStyle(() => ({
    opacity: getEasedProgress(elapsedMs.get(), BURIAL_PHASES.engrave),
  }));
  const glowStyle = useAnimatedStyle(() => ({
    opacity: getPulseProgress(elapsedMs.get(), BURIAL_PHASES.engrave),
  }));

  return (
    <>
      <Animated.View style={[StyleSheet.absoluteFill, previousStyle]}>
        <Inscriptions stage={stage} labels={labels.slice(1)} />
      </Animated.View>
      <Animated.View style={[buildCenteredStyle(glowCenter, width * 1.4), glowStyle]}>
        <Glow color="candlelight" opacity={0.9} />
      </Animated.View>
      <Animated.View style={[StyleSheet.absoluteFill, nextStyle]}>
        <Inscriptions stage={stage} labels={labels} />
      </Animated.View>
    </>
  );
}
