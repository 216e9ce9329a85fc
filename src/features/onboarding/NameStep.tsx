import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { RoseArt } from '@/components/RoseArt';
import { DisplayNameField } from '@/features/settings/DisplayNameField';
import { useDisplayNameForm } from '@/features/settings/useDisplayNameForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { cleanText } from '@/utils/text';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function NameStep({ header, onComplete }: StepProps): ReactNode {
  const { control, handleSubmit } = useDisplayNameForm();
  const submission = useAsyncAction(
    handleSubmit(({ displayName }) => onComplete({ displayName: cleanText(displayName) || null })),
  );

  return (
    <OnboardingStep
      header={header}
      artwork={<RoseArt size={180} />}
      title={'What should we\ncall you?'}
      message="Any name will do, or none. Others see it only if you choose to put it on a story."
      footer={<Button label="Continue" isLoading={submission.isRunning} onPress={submission.run} />}
    >
      <DisplayNameField
        control={control}
        labelPosition="hidden"
        onSubmitEditing={() => submission.run()}
      />
    </OnboardingStep>
  );
}
