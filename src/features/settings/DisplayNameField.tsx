import type { ReactNode } from 'react';
import type { Control } from 'react-hook-form';

import { FormTextField } from '@/components/FormTextField';
import type { TextFieldProps } from '@/components/TextField';
import { useDisplayNameValidator } from '@/features/community/useDisplayNameValidator';
import { API_LIMITS } from '@/services/api';

import type { DisplayNameValues } from './useDisplayNameForm';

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
