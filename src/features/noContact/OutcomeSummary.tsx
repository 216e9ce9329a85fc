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

const DEFAULT_WORDING = {
  title: 'You said it, and you didn’t send it.',
  message: 'That was hard to do. If the urge comes back, you can come back too.',
};

// Someone who may be in danger must not be praised for telling no one.
const FLAGGED_WORDING = {
  title: 'You don’t have to hold this alone.',
  message: 'Someone you trust, or someone at a helpline, would want to hear from you.',
};

export interface OutcomeResult {
  outcome: MessageOutcome;
  /** Whether the risk check flagged the message. */
  isFlagged: boolean;
}

export function OutcomeSummary({ outcome, isFlagged }: OutcomeResult): ReactNode {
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
          {isFlagged ? (
            <Button
              label="Get support now"
              variant="secondary"
              onPress={() => navigation.navigate('Support', {})}
            />
          ) : (
            <Button
              label="Remind me why"
              variant="secondary"
              onPress={() => navigation.navigate('Reasons')}
            />
          )}
        </>
      }
    >
      <Hero
        eyebrow={OUTCOME_LABELS[outcome]}
        {...(isFlagged ? FLAGGED_WORDING : DEFAULT_WORDING)}
      />
      {streakLabel && !isFlagged && (
        <Row justify="center">
          <Chip icon="sunrise" label={streakLabel} tint={colors.highlight} />
        </Row>
      )}
    </Screen>
  );
}
