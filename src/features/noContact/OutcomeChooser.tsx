import { useIsFocused } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { ActionCard } from '@/components/ActionCard';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { buildExcerpt } from '@/features/journal/buildExcerpt';
import { useHardwareBack } from '@/hooks/useHardwareBack';
import { createThemedStyles, radii, spacing } from '@/theme';

import type { MessageOutcome } from './unsentMessage';

const OUTCOME_OPTIONS = [
  {
    outcome: 'keep',
    icon: 'book-open',
    title: 'Keep it in my journal',
    description: 'Read it on a calmer day.',
  },
  {
    outcome: 'bury',
    icon: 'tombstone',
    title: 'Bury it at the stone',
    description: 'Let a rose grow over it.',
  },
  {
    outcome: 'discard',
    icon: 'wind',
    title: 'Discard it',
    description: 'Saying it was enough.',
  },
] as const;

interface OutcomeChooserProps {
  text: string;
  error: unknown;
  onChoose: (outcome: MessageOutcome) => void;
  onBack: () => void;
}

export function OutcomeChooser({ text, error, onChoose, onBack }: OutcomeChooserProps): ReactNode {
  const styles = useStyles();
  useHardwareBack(onBack, useIsFocused());
  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Your message" onLeadingPress={onBack} />
          <ErrorBanner error={error} />
        </>
      }
    >
      <Entrance style={styles.preview}>
        <View style={styles.bubble}>
          <ThemedText color="onPrimary" numberOfLines={4}>
            {buildExcerpt(text, '').text}
          </ThemedText>
        </View>
        <ThemedText variant="caption" color="textTertiary">
          Said, not sent
        </ThemedText>
      </Entrance>
      <Entrance groupIndex={1} style={styles.options}>
        <ThemedText role="heading" variant="title">
          Where should it go?
        </ThemedText>
        {OUTCOME_OPTIONS.map(({ outcome, ...content }) => (
          <ActionCard key={outcome} {...content} onPress={() => onChoose(outcome)} />
        ))}
      </Entrance>
    </Screen>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flexGrow: 1, alignItems: 'flex-end', justifyContent: 'center', gap: spacing.xxs },
  bubble: {
    maxWidth: '88%',
    paddingHorizontal: spacing.md,
    paddingVertical: spacing.sm,
    borderRadius: radii.card,
    borderBottomRightRadius: spacing.xxs,
    backgroundColor: colors.primary,
  },
  options: { gap: spacing.sm },
}));
