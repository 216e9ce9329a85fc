import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { StepProgress } from '@/components/StepProgress';
import { useSession } from '@/features/account/SessionContext';
import type { ProfileChanges } from '@/features/account/sessionStorage';
import { AiConsentStep } from '@/features/onboarding/AiConsentStep';
import { CountryStep } from '@/features/onboarding/CountryStep';
import { NameStep } from '@/features/onboarding/NameStep';
import { ReminderStep } from '@/features/onboarding/ReminderStep';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useHardwareBack } from '@/hooks/useHardwareBack';

const STEPS = [NameStep, CountryStep, ReminderStep, AiConsentStep];

export function OnboardingScreen(): ReactNode {
  const session = useSession();
  const [stepIndex, setStepIndex] = useState(0);
  const Step = STEPS[stepIndex] ?? NameStep;

  const completion = useAsyncAction(async (changes: ProfileChanges) => {
    if (stepIndex === STEPS.length - 1) {
      await session.updateProfile({ ...changes, hasCompletedOnboarding: true });
    } else {
      await session.updateProfile(changes);
      setStepIndex(stepIndex + 1);
    }
  });

  function showPreviousStep(): void {
    setStepIndex(stepIndex - 1);
  }

  useHardwareBack(showPreviousStep, stepIndex > 0);

  const header = (
    <>
      <Row gap="md">
        {stepIndex > 0 && (
          <IconButton icon="chevron-left" accessibilityLabel="Back" onPress={showPreviousStep} />
        )}
        <Column fill>
          <StepProgress
            completedCount={stepIndex + 1}
            stepCount={STEPS.length}
            accessibilityLabel={`Step ${stepIndex + 1} of ${STEPS.length}`}
          />
        </Column>
        <Button label="Skip" variant="text" onPress={() => completion.run({})} />
      </Row>
      <ErrorBanner error={completion.error} />
    </>
  );

  return <Step header={header} onComplete={completion.run} />;
}
