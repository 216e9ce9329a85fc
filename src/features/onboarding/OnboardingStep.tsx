import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { Screen } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';
import type { ProfileChanges } from '@/features/account/sessionStorage';
import { spacing } from '@/theme';

/** What the Onboarding screen passes to each step. */
export interface StepProps {
  header: ReactNode;
  /** Stores `changes` and moves to the next step. */
  onComplete: (changes: ProfileChanges) => void;
}

interface OnboardingStepProps {
  header: ReactNode;
  artwork: ReactNode;
  title: string;
  message: string;
  footer: ReactNode;
  children: ReactNode;
}

export function OnboardingStep({
  header,
  artwork,
  title,
  message,
  footer,
  children,
}: OnboardingStepProps): ReactNode {
  return (
    <Screen layout="form" header={header} footer={footer}>
      <Entrance style={{ gap: spacing.sm }}>
        {artwork}
        <ThemedText role="heading" variant="title">
          {title}
        </ThemedText>
        <ThemedText color="textSecondary">{message}</ThemedText>
      </Entrance>
      <Entrance groupIndex={1} style={{ gap: spacing.sm }}>
        {children}
      </Entrance>
    </Screen>
  );
}
