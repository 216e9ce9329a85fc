import type { ReactNode } from 'react';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useDerivedValue,
  useReducedMotion,
} from 'react-native-reanimated';

import { RoseArt } from '@/components/RoseArt';
import RoseLeaves from '@assets/art/rose-leaves.svg';

import { buildCenteredStyle } from './geometry';
import { getRose, MAX_ROSE_COUNT, type Rose } from './roses';
import { BURIAL_PHASES, getEasedProgress } from './timeline';

const BLOOM_SIZE = 25;
const LEAVES_SIZE = 44;
const STEM_HEIGHT = 9;

interface PlantedRoseProps {
  rose: Rose;
  isOpening: boolean;
  elapsedMs: SharedValue<number>;
}

function PlantedRose({ rose, isOpening, elapsedMs }: PlantedRoseProps): ReactNode {
  const isMotionReduced = useReducedMotion();
  const center = { x: rose.x, y: rose.y - STEM_HEIGHT };
  const progress = useDerivedValue(() =>
    isOpening ? getEasedProgress(elapsedMs.get(), BURIAL_PHASES.bloom) : 1,
  );
  const leavesStyle = useAnimatedStyle(() => {
    const leavesProgress = Math.min(progress.get() * 2, 1);
    return {
      opacity: leavesProgress,
      transform: [{ scale: isMotionReduced ? 1 : leavesProgress }],
    };
  });
  const bloomStyle = useAnimatedStyle(() => {
    const motionProgress = isMotionReduced ? 1 : progress.get();
    const overshoot = 2.6 * motionProgress * (1 - motionProgress);
    return {
      opacity: Math.min(progress.get() * 3, 1),
      transform: [
        { scale: motionProgress + overshoot },
        { rotate: `${(motionProgress - 1) * 120}deg` },
      ],
    };
  });

  return (
    <>
      <Animated.View style={[buildCenteredStyle(center, LEAVES_SIZE), leavesStyle]}>
        <RoseLeaves width="100%" height="100%" />
      </Animated.View>
      <Animated.View style={[buildCenteredStyle(center, BLOOM_SIZE), bloomStyle]}>
        <RoseArt size={BLOOM_SIZE} variant={rose.variant} />
      </Animated.View>
    </>
  );
}

interface RoseBedProps {
  itemCount: number;
  /** The rose that opens as `elapsedMs` advances, or `null` outside a burial. */
  openingRose: Rose | null;
  elapsedMs: SharedValue<number>;
}

/** One rose in the grass for each of the most recent items. */
export function RoseBed({ itemCount, openingRose, elapsedMs }: RoseBedProps): ReactNode {
  return Array.from({ length: Math.min(itemCount, MAX_ROSE_COUNT) }, (_, index) => {
    const rose = getRose(index);
    return (
      <PlantedRose key={index} rose={rose} isOpening={rose === openingRose} elapsedMs={elapsedMs} />
    );
  });
}
