import { type ReactNode, useEffect } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import Animated, {
  Easing,
  ReduceMotion,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withDelay,
  withTiming,
} from 'react-native-reanimated';

import { ENTRANCE_DURATION_MS } from './motion';

const RISE_PT = 14;
const GROUP_DELAY_MS = 50;

interface EntranceProps {
  groupIndex?: 0 | 1 | 2;
  /** When false, the children are readable from the first frame and only rise. */
  hasFade?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Fades its children in with a short rise. With reduced motion it only fades. */
export function Entrance({
  groupIndex = 0,
  hasFade = true,
  style,
  children,
}: EntranceProps): ReactNode {
  const rise = useReducedMotion() ? 0 : RISE_PT;
  const progress = useSharedValue(0);

  useEffect(() => {
    const fade = withTiming(1, {
      duration: ENTRANCE_DURATION_MS,
      easing: Easing.out(Easing.cubic),
      reduceMotion: ReduceMotion.Never,
    });
    progress.set(withDelay(groupIndex * GROUP_DELAY_MS, fade, ReduceMotion.Never));
  }, [groupIndex, progress]);

  const animatedStyle = useAnimatedStyle(() => ({
    opacity: hasFade ? progress.get() : 1,
    transform: [{ translateY: (1 - progress.get()) * rise }],
  }));

  return <Animated.View style={[style, animatedStyle]}>{children}</Animated.View>;
}
