import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  Easing,
  interpolate,
  ReduceMotion,
  useAnimatedProps,
  useAnimatedStyle,
  useReducedMotion,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { Circle, Svg } from 'react-native-svg';

import { RoseArt } from '@/components/RoseArt';
import { useTheme } from '@/theme';

import { EXHALE_DURATION_SEC, INHALE_DURATION_SEC, SECOND_MS } from './useBreathingTimer';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const VIEW_BOX = '-100 -100 200 200';
const RING_RADIUS = 98;
const RING_LENGTH = 2 * Math.PI * RING_RADIUS;
const HALO_RADII = [88, 67];
const ROSE_SIZE_RATIO = 0.5;
const EXHALED_SCALE = 0.66;
const EXHALED_HALO_OPACITY = 0.55;

interface BreathingRoseProps {
  size: number;
  isInhaling: boolean;
  /** The part of the ring, from 0 to 1, that is drawn by the end of the current second. */
  progress: number;
}

/** A rose that swells and settles with the breath. With reduced motion only its halo fades. */
export function BreathingRose({ size, isInhaling, progress }: BreathingRoseProps): ReactNode {
  const { colors } = useTheme();
  const minScale = useReducedMotion() ? 1 : EXHALED_SCALE;
  const expansion = useSharedValue(0);
  const ringProgress = useSharedValue(0);

  useEffect(() => {
    expansion.set(
      withTiming(isInhaling ? 1 : 0, {
        duration: (isInhaling ? INHALE_DURATION_SEC : EXHALE_DURATION_SEC) * SECOND_MS,
        easing: Easing.inOut(Easing.sin),
        reduceMotion: ReduceMotion.Never,
      }),
    );
  }, [expansion, isInhaling]);

  useEffect(() => {
    ringProgress.set(withTiming(progress, { duration: SECOND_MS, easing: Easing.linear }));
  }, [progress, ringProgress]);

  const ringProps = useAnimatedProps(() => ({
    strokeDashoffset: RING_LENGTH * (1 - ringProgress.get()),
  }));
  const scaleStyle = useAnimatedStyle(() => ({
    transform: [{ scale: interpolate(expansion.get(), [0, 1], [minScale, 1]) }],
  }));
  const haloStyle = useAnimatedStyle(() => ({
    opacity: interpolate(expansion.get(), [0, 1], [EXHALED_HALO_OPACITY, 1]),
  }));

  return (
    <View aria-hidden style={{ width: size, height: size }}>
      <View style={styles.ring}>
        <Svg width={size} height={size} viewBox={VIEW_BOX}>
          <Circle r={RING_RADIUS} fill={colors.primary} fillOpacity={0.06} />
          <AnimatedCircle
            r={RING_RADIUS}
            fill="none"
            stroke={colors.primary}
            strokeWidth={2}
            strokeLinecap="round"
            strokeDasharray={[RING_LENGTH, RING_LENGTH]}
            animatedProps={ringProps}
          />
        </Svg>
      </View>
      <Animated.View style={[styles.layer, scaleStyle]}>
        <Animated.View style={[styles.layer, haloStyle]}>
          <Svg width={size} height={size} viewBox={VIEW_BOX}>
            {HALO_RADII.map((radius) => (
              <Circle key={radius} r={radius} fill={colors.primary} fillOpacity={0.12} />
            ))}
          </Svg>
        </Animated.View>
        <RoseArt variant="pink" size={size * ROSE_SIZE_RATIO} />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  // An SVG circle's stroke starts at its right edge.
  ring: { transform: [{ rotate: '-90deg' }] },
  layer: { ...StyleSheet.absoluteFill, justifyContent: 'center' },
});
