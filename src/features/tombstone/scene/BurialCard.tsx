import type { ReactNode } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useReducedMotion,
} from 'react-native-reanimated';

import { RoseArt } from '@/components/RoseArt';
import { createThemedStyles } from '@/theme';
import type { Point } from '@/utils/Point';

import {
  buildCenteredStyle,
  CARD_HEIGHT,
  CARD_RADIUS,
  CARD_WIDTH,
  STONE_CENTER_X,
} from './geometry';
import { Soil } from './Soil';
import { BURIAL_PHASES, getEasedProgress, getPulseProgress } from './timeline';

const CARD_CENTER = { x: STONE_CENTER_X, y: 222 };
const HALF_HEIGHT = CARD_HEIGHT / 2;
const PERSPECTIVE = 600;
const FINAL_SCALE = 0.2;
const SINK_DISTANCE = 24;

interface BurialCardProps {
  /** The point on the ground where the card is buried. */
  target: Point;
  elapsedMs: SharedValue<number>;
  children: ReactNode;
}

function FadingCard({ elapsedMs, children }: BurialCardProps): ReactNode {
  const styles = useStyles();
  const fadeStyle = useAnimatedStyle(() => ({
    opacity:
      getEasedProgress(elapsedMs.get(), BURIAL_PHASES.appear) -
      getEasedProgress(elapsedMs.get(), BURIAL_PHASES.settle),
  }));
  return <Animated.View style={[styles.card, fadeStyle]}>{children}</Animated.View>;
}

/** Each half clips its own copy of `children`. Past 90 degrees the back replaces the top half. */
function FoldingCard({ target, elapsedMs, children }: BurialCardProps): ReactNode {
  const styles = useStyles();
  const distanceX = target.x - CARD_CENTER.x;
  const distanceY = target.y - CARD_CENTER.y - HALF_HEIGHT * FINAL_SCALE - 4;

  const cardStyle = useAnimatedStyle(() => {
    const appearProgress = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.appear);
    const descendProgress = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.descend);
    const sinkProgress = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.sink);
    const tiltProgress = getPulseProgress(elapsedMs.get(), BURIAL_PHASES.descend);
    return {
      opacity: appearProgress,
      transform: [
        { translateX: descendProgress * distanceX },
        { translateY: descendProgress * distanceY + sinkProgress * SINK_DISTANCE },
        { scale: 0.9 + appearProgress * 0.1 - descendProgress * (1 - FINAL_SCALE) },
        { rotate: `${(descendProgress - appearProgress) * 3 + tiltProgress * 10}deg` },
      ],
    };
  });
  const topHalfStyle = useAnimatedStyle(() => {
    const angle = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.fold) * 180;
    return {
      opacity: angle < 90 ? 1 : 0,
      transform: [{ perspective: PERSPECTIVE }, { rotateX: `${-angle}deg` }],
    };
  });
  const backStyle = useAnimatedStyle(() => {
    const angle = getEasedProgress(elapsedMs.get(), BURIAL_PHASES.fold) * 180;
    return {
      opacity: angle < 90 ? 0 : 1,
      transform: [{ perspective: PERSPECTIVE }, { rotateX: `${180 - angle}deg` }],
    };
  });

  return (
    <Soil position={target} elapsedMs={elapsedMs}>
      <Animated.View style={[styles.card, cardStyle]}>
        <View style={[styles.bottomHalf, styles.shadow]} />
        <View style={[styles.bottomHalf, styles.bottomClip]}>{children}</View>
        <Animated.View style={[styles.topHalf, topHalfStyle]}>{children}</Animated.View>
        <Animated.View style={[styles.bottomHalf, styles.back, backStyle]}>
          <RoseArt size={30} variant="red" />
        </Animated.View>
      </Animated.View>
    </Soil>
  );
}

export function BurialCard(props: BurialCardProps): ReactNode {
  return useReducedMotion() ? <FadingCard {...props} /> : <FoldingCard {...props} />;
}

const useStyles = createThemedStyles((colors) => ({
  card: buildCenteredStyle(CARD_CENTER, CARD_WIDTH, CARD_HEIGHT),
  topHalf: { height: HALF_HEIGHT, overflow: 'hidden', transformOrigin: 'bottom' },
  // The halves overlap by one unit, or antialiasing would show the scene between them.
  bottomHalf: { position: 'absolute', top: HALF_HEIGHT - 1, bottom: 0, width: CARD_WIDTH },
  bottomClip: { justifyContent: 'flex-end', overflow: 'hidden' },
  shadow: { borderRadius: CARD_RADIUS, boxShadow: `0 10px 24px ${colors.shadow}` },
  back: {
    justifyContent: 'center',
    borderBottomLeftRadius: CARD_RADIUS,
    borderBottomRightRadius: CARD_RADIUS,
    backgroundColor: colors.paperBack,
    transformOrigin: 'top',
  },
}));
