import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { useActiveDates, useStrength } from '@/features/strength/useStrength';
import { capitalizeText, formatCount } from '@/utils/text';

import { StageBar } from './StageBar';
import { getNextStage, STAGE_NAMES } from './stages';
import { StonePreviewImage } from './StonePreviewImage';
import { useBuriedItems } from './useBuriedItems';
import { useStageGrowth } from './useStageGrowth';

export function StonePreviewCard(): ReactNode {
  const navigation = useNavigation();
  const { tombstoneStage: stage } = useStrength();
  const nextStage = getNextStage(stage, useActiveDates().length);
  const itemCount = useBuriedItems().length;
  const hasGrown = useStageGrowth().previousStage !== null;

  const title = hasGrown ? 'Your stone grew' : 'Your stone';
  const itemSummary =
    itemCount === 0 ? 'Nothing buried yet' : `${formatCount(itemCount, 'thing')} laid to rest`;
  const growthSummary = nextStage
    ? `${capitalizeText(nextStage.phrase)} in ${formatCount(nextStage.remainingDayCount, 'more day')}`
    : 'Fully grown';

  return (
    <Card
      accessibilityLabel={`${title}: ${STAGE_NAMES[stage]}. ${itemSummary}. ${growthSummary}.`}
      onPress={() => navigation.navigate('Tabs', { screen: 'Tombstone' })}
    >
      <StonePreviewImage stage={stage} style={styles.image} />
      <Column gap="md" justify="space-between" style={styles.summary}>
        <Column gap="xxs">
          <ThemedText variant="eyebrow" color={hasGrown ? 'success' : 'textTertiary'}>
            {title}
          </ThemedText>
          <ThemedText variant="heading">{STAGE_NAMES[stage]}</ThemedText>
          <ThemedText variant="small" color="textSecondary">
            {itemSummary}
          </ThemedText>
        </Column>
        <Column gap="xs">
          <StageBar stage={stage} nextStageProgress={nextStage?.progress} />
          <ThemedText variant="caption" color="textTertiary">
            {growthSummary}
          </ThemedText>
        </Column>
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  image: {
    position: 'absolute',
    right: 0,
    bottom: 0,
    width: '56%',
    maxWidth: 195,
    aspectRatio: 5 / 4,
  },
  summary: { width: '50%', minHeight: 124 },
});
