import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { StepProgress } from '@/components/StepProgress';
import { ThemedText } from '@/components/ThemedText';
import { TOMBSTONE_STAGES } from '@/features/strength/computeStrength';
import { useActiveDates, useStrength } from '@/features/strength/useStrength';
import { formatCount } from '@/utils/text';

import { countDaysToNextStage, STAGE_NAMES } from './stages';
import { StoneImage } from './StoneImage';

export function StonePreviewCard(): ReactNode {
  const { tombstoneStage } = useStrength();
  const remainingDayCount = countDaysToNextStage(useActiveDates().length);

  return (
    <Card>
      <StoneImage stage={tombstoneStage} width={200} style={styles.stone} />
      <Column gap="md" justify="space-between" style={styles.summary}>
        <Column gap="xxs">
          <ThemedText variant="eyebrow">Your stone</ThemedText>
          <ThemedText variant="heading">{STAGE_NAMES[tombstoneStage]}</ThemedText>
        </Column>
        <Column gap="xs">
          <StepProgress
            completedCount={tombstoneStage}
            stepCount={TOMBSTONE_STAGES.length}
            color="success"
            accessibilityLabel={`Stage ${tombstoneStage} of ${TOMBSTONE_STAGES.length}`}
          />
          <ThemedText variant="caption" color="textTertiary">
            {remainingDayCount === null
              ? 'Fully grown'
              : `Grows in ${formatCount(remainingDayCount, 'more day')}`}
          </ThemedText>
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  stone: { position: 'absolute', right: -14, bottom: -22 },
  summary: { width: '46%', minHeight: 124 },
});
