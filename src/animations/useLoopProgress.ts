import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import {
  cancelAnimation,
  Easing,
  type SharedValue,
  useReducedMotion,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

/**
 * Eases from 0 to 1 in `durationMs` and back, repeatedly, on the UI thread. It stops while the
 * screen is out of focus, and stays at 0 with reduced motion.
 */
export function useLoopProgress(durationMs: number): SharedValue<number> {
  const progress = useSharedValue(0);
  const isFocused = useIsFocused();
  const isMotionReduced = useReducedMotion();

  useEffect(() => {
    if (!isFocused || isMotionReduced) return;
    const timing = withTiming(1, { duration: durationMs, easing: Easing.inOut(Easing.sin) });
    progress.set(0);
    progress.set(withRepeat(timing, -1, true));
    return () => cancelAnimation(progress);
  }, [durationMs, isFocused, isMotionReduced, progress]);

  return progress;
}
