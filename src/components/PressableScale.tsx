import type { ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withSpring,
} from 'react-native-reanimated';

import { PRESS_SPRING } from '@/animations/motion';

const AnimatedPressable = Animated.createAnimatedComponent(Pressable);

const PRESSED_OPACITY = 0.8;
const DISABLED_OPACITY = 0.5;

interface PressableScaleProps extends Omit<PressableProps, 'style' | 'onPressIn' | 'onPressOut'> {
  pressedScale?: number;
  style?: StyleProp<ViewStyle>;
}

/** The base of every control: it springs and dims while pressed. */
export function PressableScale({
  pressedScale = 0.96,
  role = 'button',
  disabled,
  style,
  ...pressableProps
}: PressableScaleProps): ReactNode {
  const targetScale = useReducedMotion() ? 1 : pressedScale;
  // A busy control is disabled too, but its label is the status and must stay readable.
  const isDimmed = disabled && !pressableProps['aria-busy'];
  const progress = useSharedValue(0);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: isDimmed ? DISABLED_OPACITY : 1 - progress.get() * (1 - PRESSED_OPACITY),
    transform: [{ scale: 1 - progress.get() * (1 - targetScale) }],
  }));

  return (
    <AnimatedPressable
      role={role}
      disabled={disabled}
      onPressIn={() => progress.set(withSpring(1, PRESS_SPRING))}
      onPressOut={() => progress.set(withSpring(0, PRESS_SPRING))}
      style={[style, animatedStyle]}
      {...pressableProps}
    />
  );
}
