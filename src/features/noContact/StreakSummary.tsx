import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { Chip } from '@/components/Chip';
import { ThemedText } from '@/components/ThemedText';
import { useToday } from '@/hooks/useClock';
import { spacing, useTheme } from '@/theme';
import { formatCount } from '@/utils/text';

import { countLongestStreakDays, countStreakDays, type NoContactPlan } from './plan';
import { StreakWreath } from './StreakWreath';

function describeStreak(streakDays: number, longestStreakDays: number): string {
  if (streakDays > 0) return 'Each day leaves a little more room for you.';
  if (longestStreakDays > 0) return 'You began again. The days before still count.';
  return 'It starts today. One day at a time.';
}

export function StreakSummary({ plan }: { plan: NoContactPlan }): ReactNode {
  const { colors } = useTheme();
  const today = useToday();
  const streakDays = countStreakDays(plan, today);
  const longestStreakDays = countLongestStreakDays(plan, today);

  return (
    <Entrance style={styles.summary}>
      <StreakWreath streakDays={streakDays} />
      <ThemedText variant="quote" align="center">
        {describeStreak(streakDays, longestStreakDays)}
      </ThemedText>
      {longestStreakDays > streakDays && (
        <Chip
          icon="sunrise"
          label={`Longest run: ${formatCount(longestStreakDays, 'day')}`}
          tint={colors.highlight}
        />
      )}
    </Entrance>
  );
}

const styles = StyleSheet.create({ summary: { alignItems: 'center', gap: spacing.sm } });
