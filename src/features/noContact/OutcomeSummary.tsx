import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { Row } from '@/components/Flex';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useTheme } from '@/theme';

import type { MessageOutcome } from './unsentMessage';
import { useStreakLabel } from './useStreakLabel';

export const OUTCOME_LABELS: Record<MessageOutcome, string> = {
  keep: 'Kept in your journal',
  bury: 'Laid to rest',
  discard: 'Let go',
};

export function OutcomeSummary({ outcome }: { outcome: MessageOutcome }): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  const streakLabel = useStreakLabel();
  useAnnouncement(OUTCOME_LABELS[outcome]);

  return (
    <Screen
      contentStyle={{ justifyContent: 'center' }}
      footer={
        <>
          <Button
            label="Back to Home"
            onPress={() => navigation.dispatch(StackActions.popToTop())}
          />
          <Button
            label="Remind me why"
            variant="secondary"
            onPress={() => navigation.navigate('Reasons')}
          />
        </>
      }
    >
      <Hero
        eyebrow={OUTCOME_LABELS[outcome]}
        title="You said it, and you didn’t send it."
        message="That was hard to do. If the urge comes back, you can come back too."
      />
      {streakLabel && (
        <Row justify="center">
          <Chip icon="sunrise" label={streakLabel} tint={colors.highlight} />
        </Row>
      )}
    </Screen>
  );
}
