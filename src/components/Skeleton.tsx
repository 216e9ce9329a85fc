import type { ReactNode } from 'react';
import { type DimensionValue, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { useLoopProgress } from '@/animations/useLoopProgress';
import { radii, spacing, useTheme } from '@/theme';

import { Card } from './Card';

const PULSE_DURATION_MS = 900;

interface SkeletonLineProps {
  width: DimensionValue;
  height?: number;
}

function SkeletonLine({ width, height = 12 }: SkeletonLineProps): ReactNode {
  const { colors } = useTheme();
  return (
    <View style={{ width, height, borderRadius: radii.pill, backgroundColor: colors.border }} />
  );
}

interface SkeletonProps {
  accessibilityLabel: string;
  cardCount?: number;
}

/** Pulsing cards that stand where content is loading. */
export function Skeleton({ accessibilityLabel, cardCount = 3 }: SkeletonProps): ReactNode {
  const progress = useLoopProgress(PULSE_DURATION_MS);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: 1 - progress.get() * 0.45 }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      style={[{ gap: spacing.sm }, pulseStyle]}
    >
      {Array.from({ length: cardCount }, (_, index) => (
        <Card key={index} gap="sm">
          <SkeletonLine width="42%" height={20} />
          <SkeletonLine width="100%" />
          <SkeletonLine width="88%" />
          <SkeletonLine width="56%" />
        </Card>
      ))}
    </Animated.View>
  );
}
