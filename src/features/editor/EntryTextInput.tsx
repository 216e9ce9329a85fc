import type { ReactNode } from 'react';
import { type Control, useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CharacterCounter } from '@/components/CharacterCounter';
import { FieldError } from '@/components/FieldError';
import { ThemedTextInput } from '@/components/TextField';
import type { EntryValues } from '@/features/journal/drafts';
import { API_LIMITS } from '@/services/api';
import { typography } from '@/theme';
import { cleanText, validateLength } from '@/utils/text';

const MAX_TEXT_LENGTH = API_LIMITS.EntryWrite.text.maxLength;

function validateText(text: string): true | string {
  if (cleanText(text) === '') return 'Write a few words first.';
  return validateLength(text, MAX_TEXT_LENGTH);
}

/** The only subscriber to the text, so a keystroke renders nothing else. */
export function EntryTextInput({ control }: { control: Control<EntryValues> }): ReactNode {
  const { field, fieldState } = useController({
    control,
    name: 'text',
    rules: { validate: validateText },
  });

  return (
    <>
      <ThemedTextInput
        aria-label="Entry text"
        placeholder="Put it down here."
        multiline
        value={field.value}
        onChangeText={field.onChange}
        style={styles.input}
      />
      <CharacterCounter text={field.value} maxLength={MAX_TEXT_LENGTH} />
      <FieldError message={fieldState.error?.message} />
    </>
  );
}

const styles = StyleSheet.create({
  input: { ...typography.editor, flex: 1, padding: 0, textAlignVertical: 'top' },
});
