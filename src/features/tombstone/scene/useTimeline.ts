import { useEffect, useEffectEvent } from 'react';
import {
  Easing,
  ReduceMotion,
  type SharedValue,
  useAnimatedReaction,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import { playLightHaptic } from '@/animations/haptics';

import type { Timeline } from './timeline';

/**
 * Counts elapsed milliseconds on the UI thread while `isPlaying`, and is 0 otherwise. `onEnd` runs
 * when playback completes or is interrupted.
 */
export function useTimeline(
  { durationMs, hapticTimesMs }: Timeline,
  isPlaying: boolean,
  onEnd: () => void,
): SharedValue<number> {
  const elapsedMs = useSharedValue(0);
  const handleEnd = useEffectEvent(onEnd);

  useEffect(() => {
    if (!isPlaying) return;
    const notifyEnd = (): void => handleEnd();
    // With reduced motion the timeline still runs, and its consumers apply only the fades.
    const config = {
      duration: durationMs,
      easing: Easing.linear,
      reduceMotion: ReduceMotion.Never,
    };
    elapsedMs.set(withTiming(durationMs, config, () => scheduleOnRN(notifyEnd)));
    return () => elapsedMs.set(0);
  }, [durationMs, elapsedMs, isPlaying]);

  useAnimatedReaction(
    () => elapsedMs.get(),
    (currentMs, previousMs) => {
      for (const timeMs of hapticTimesMs) {
        if ((previousMs ?? 0) < timeMs && timeMs <= currentMs) scheduleOnRN(playLightHaptic);
      }
    },
  );

  return elapsedMs;
}
