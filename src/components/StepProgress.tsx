import type { ReactNode } from 'react';
import { View } from 'react-native';

import { type ColorToken, radii, useTheme } from '@/theme';

import { Row } from './Flex';

interface StepProgressProps {
  completedCount: number;
  stepCount: number;
  /** Partly fills the first incomplete step, from 0 to 1. */
  nextStepProgress?: number;
  accessibilityLabel: string;
  color?: ColorToken;
}

export function StepProgress({
  completedCount,
  stepCount,
  nextStepProgress = 0,
  accessibilityLabel,
  color = 'primary',
}: StepProgressProps): ReactNode {
  const { colors } = useTheme();
  return (
    <Row
      gap="xxs"
      accessible
      role="progressbar"
      aria-label={accessibilityLabel}
      aria-valuemin={0}
      aria-valuemax={stepCount}
      aria-valuenow={completedCount}
    >
      {Array.from({ length: stepCount }, (_, index) => (
        <View
          key={index}
          style={{
            flex: 1,
            height: 5,
            borderRadius: radii.pill,
            backgroundColor: index < completedCount ? colors[color] : colors.border,
          }}
        >
          {index === completedCount && (
            <View
              style={{
                width: `${nextStepProgress * 100}%`,
                height: '100%',
                borderRadius: radii.pill,
                backgroundColor: colors[color],
                opacity: 0.5,
              }}
            />
          )}
        </View>
      ))}
    </Row>
  );
}
