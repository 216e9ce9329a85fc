import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { STAGE_THRESHOLD_DAYS, TOMBSTONE_STAGES } from '@/features/strength/computeStrength';
import { useStrength } from '@/features/strength/useStrength';
import { createThemedStyles, spacing } from '@/theme';

import { STAGE_NAMES } from './stages';
import { StonePreviewImage } from './StonePreviewImage';

/** Says which days count, and shows each stage with the day count that reaches it. */
export function StageGuide(): ReactNode {
  const styles = useStyles();
  const { tombstoneStage: currentStage } = useStrength();

  return (
    <Card gap="sm">
      <Row gap="xxs" align="flex-start">
        {TOMBSTONE_STAGES.map((stage) => {
          const isCurrent = stage === currentStage;
          const caption = stage === 1 ? 'Start' : `${STAGE_THRESHOLD_DAYS[stage]} days`;
          return (
            <Column
              key={stage}
              accessible
              role="img"
              aria-label={`${STAGE_NAMES[stage]}: ${caption}`}
              gap="xxs"
              fill
            >
              <View style={[styles.frame, isCurrent && styles.currentFrame]}>
                <StonePreviewImage stage={stage} style={styles.image} />
              </View>
              <ThemedText
                variant="caption"
                color={isCurrent ? 'success' : 'textTertiary'}
                align="center"
              >
                {caption}
              </ThemedText>
            </Column>
          );
        })}
      </Row>
      <ThemedText variant="small" color="textSecondary" align="center">
        Your stone grows each day you write or check in. Time away takes nothing from it.
      </ThemedText>
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  frame: {
    borderRadius: spacing.sm,
    borderWidth: 1.5,
    borderColor: colors.border,
    backgroundColor: colors.backdrop[1],
    overflow: 'hidden',
  },
  currentFrame: { borderColor: colors.success },
  image: { width: '100%', aspectRatio: 0.82 },
}));
