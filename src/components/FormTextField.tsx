import type { ReactNode } from 'react';
import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { cleanText, validateLength } from '@/utils/text';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<Values extends FieldValues> extends TextFieldProps {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
  /** Makes the field required, and is shown when it holds only whitespace. */
  requiredMessage?: string;
  validate?: (text: string) => true | string | Promise<true | string>;
}

/** A `TextField` bound to react-hook-form. It enforces `characterLimit` on submit. */
export function FormTextField<Values extends FieldValues>({
  control,
  name,
  requiredMessage,
  validate,
  ...fieldProps
}: FormTextFieldProps<Values>): ReactNode {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({
    control,
    name,
    rules: {
      validate: {
        required: (text: string) => cleanText(text) !== '' || (requiredMessage ?? true),
        length: (text: string) => validateLength(text, fieldProps.characterLimit ?? Infinity),
        custom: (text: string) => validate?.(text),
      },
    },
  });

  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={error?.message}
      {...fieldProps}
    />
  );
}
