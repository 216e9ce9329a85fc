import type { ReactNode } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import type { Point } from '@/utils/Point';
import PetalArtwork from '@assets/art/petal.svg';

import { buildCenteredStyle } from './geometry';
import { getLinearProgress, getPulseProgress, type Phase } from './timeline';

const PETAL_COUNT = 14;
const MAX_DELAY_MS = 500;
const MIN_FALL_DISTANCE = 90;
const SWAY_DISTANCE = 12;

interface PetalsProps {
  elapsedMs: SharedValue<number>;
  phase: Phase;
  /** The center of the area where the petals land. */
  target: Point;
  spreadWidth: number;
}

function Petal({
  elapsedMs,
  phase,
  target,
  spreadWidth,
  index,
}: PetalsProps & { index: number }): ReactNode {
  // Multiples of irrational numbers give evenly scattered, repeatable ratios between 0 and 1.
  const delayRatio = (index * Math.SQRT2) % 1;
  const distanceRatio = (index * Math.E) % 1;
  const x = target.x + (index / (PETAL_COUNT - 1) - 0.5) * spreadWidth;
  const fallDistance = MIN_FALL_DISTANCE * (1 + 1.5 * distanceRatio);
  const fallPhase: Phase = [
    phase[0] + delayRatio * MAX_DELAY_MS,
    phase[1] - (1 - delayRatio) * MAX_DELAY_MS,
  ];

  const fallStyle = useAnimatedStyle(() => {
    const progress = getLinearProgress(elapsedMs.get(), fallPhase);
    const sway = Math.sin(progress * 5 + index);
    return {
      opacity: Math.min(getPulseProgress(elapsedMs.get(), fallPhase) * 1.8, 1),
      transform: [
        { translateX: sway * SWAY_DISTANCE },
        { translateY: (progress * 0.85 - 1) * fallDistance },
        { rotate: `${index * 70 + sway * 50}deg` },
      ],
    };
  });

  return (
    <Animated.View style={[buildCenteredStyle({ x, y: target.y }, 10 + delayRatio * 6), fallStyle]}>
      <PetalArtwork width="100%" height="100%" />
    </Animated.View>
  );
}

export function Petals(props: PetalsProps): ReactNode {
  if (useReducedMotion()) return null;
  return Array.from({ length: PETAL_COUNT }, (_, index) => (
    <Petal key={index} index={index} {...props} />
  ));
}
