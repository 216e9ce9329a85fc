import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { FormTextField } from '@/components/FormTextField';
import { RoseArt } from '@/components/RoseArt';
import { useProfile } from '@/features/account/SessionContext';
import { useDisplayNameValidator } from '@/features/community/useDisplayNameValidator';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { API_LIMITS } from '@/services/api';
import { cleanText } from '@/utils/text';

import { OnboardingStep, type StepProps } from './OnboardingStep';

export function NameStep({ header, onComplete }: StepProps): ReactNode {
  const profile = useProfile();
  const validateDisplayName = useDisplayNameValidator();
  const { control, handleSubmit } = useForm({
    // The validator sends a request, so it must not run on each keystroke.
    reValidateMode: 'onSubmit',
    defaultValues: { displayName: profile.displayName ?? '' },
  });
  const submission = useAsyncAction(
    handleSubmit(({ displayName }) => onComplete({ displayName: cleanText(displayName) || null })),
  );

  return (
    <OnboardingStep
      header={header}
      artwork={<RoseArt size={180} />}
      title="What should we call you?"
      message="Any name will do, or none. Others see it only if you choose to put it on a story."
      footer={<Button label="Continue" isLoading={submission.isRunning} onPress={submission.run} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        labelPosition="hidden"
        placeholder="A name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        characterLimit={API_LIMITS.ProfileUpdate.displayName.maxLength}
        validate={validateDisplayName}
        onSubmitEditing={() => submission.run()}
      />
    </OnboardingStep>
  );
}
