import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import type { TombstoneStage } from '@/features/strength/computeStrength';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { StageBar } from './StageBar';
import { getNextStage } from './stages';

interface StageProgressProps {
  stage: TombstoneStage;
  activeDayCount: number;
}

function describeActiveDays(activeDayCount: number): string {
  if (activeDayCount === 0) return 'It grows day by day';
  if (activeDayCount === 1) return 'Your first day';
  return `You came back on ${formatCount(activeDayCount, 'day')}`;
}

export function StageProgress({ stage, activeDayCount }: StageProgressProps): ReactNode {
  const nextStage = getNextStage(stage, activeDayCount);
  return (
    <Column gap="xs">
      <StageBar stage={stage} nextStageProgress={nextStage?.progress} />
      <Row justify="space-between" wrap style={{ columnGap: spacing.sm }}>
        <ThemedText variant="caption" color="textSecondary">
          {describeActiveDays(activeDayCount)}
        </ThemedText>
        <ThemedText variant="caption" color="textSecondary">
          {nextStage
            ? `${formatCount(nextStage.remainingDayCount, 'day')} to ${nextStage.phrase}`
            : 'Fully grown'}
        </ThemedText>
      </Row>
    </Column>
  );
}
