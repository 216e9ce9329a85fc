import type { ReactNode } from 'react';
import { type Control, useForm, type UseFormReturn } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { useProfile } from '@/features/account/SessionContext';
import { useDisplayNameValidator } from '@/features/community/useDisplayNameValidator';
import { API_LIMITS } from '@/services/api';

interface DisplayNameValues {
  displayName: string;
}

export function useDisplayNameForm(): UseFormReturn<DisplayNameValues> {
  const { displayName } = useProfile();
  return useForm({
    // The validator sends a request, so it must not run on each keystroke.
    reValidateMode: 'onSubmit',
    defaultValues: { displayName: displayName ?? '' },
  });
}

interface DisplayNameFieldProps extends Pick<TextFieldProps, 'labelPosition' | 'onSubmitEditing'> {
  control: Control<DisplayNameValues>;
}

export function DisplayNameField(props: DisplayNameFieldProps): ReactNode {
  const validateDisplayName = useDisplayNameValidator();
  return (
    <FormTextField
      name="displayName"
      label="Your name"
      placeholder="A name or nickname"
      autoCapitalize="words"
      autoCorrect={false}
      characterLimit={API_LIMITS.ProfileUpdate.displayName.maxLength}
      validate={validateDisplayName}
      {...props}
    />
  );
}
