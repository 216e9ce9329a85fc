import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { useStore } from 'zustand';

import { CharacterCounter } from '@/components/CharacterCounter';
import { FieldError } from '@/components/FieldError';
import { ThemedTextInput } from '@/components/TextField';
import { typography } from '@/theme';

import type { DraftEditor } from './DraftEditor';
import { MAX_TEXT_LENGTH, validateEntry } from './validateEntry';

const MIN_VISIBLE_LINE_COUNT = 3;

interface EntryTextInputProps {
  editor: DraftEditor;
  hasMedia: boolean;
  shouldValidate: boolean;
}

/** The only subscriber to the text, so a keystroke renders nothing else. */
export function EntryTextInput({
  editor,
  hasMedia,
  shouldValidate,
}: EntryTextInputProps): ReactNode {
  const text = useStore(editor.values, (values) => values.text);
  const validation = !shouldValidate || validateEntry(text, hasMedia);

  return (
    <>
      <ThemedTextInput
        aria-label="Entry text"
        placeholder="Put it down here."
        multiline
        value={text}
        onChangeText={(nextText) => editor.values.setState({ text: nextText })}
        style={styles.input}
      />
      <CharacterCounter text={text} maxLength={MAX_TEXT_LENGTH} />
      <FieldError message={validation === true ? null : validation} />
    </>
  );
}

const styles = StyleSheet.create({
  input: {
    ...typography.editor,
    flex: 1,
    minHeight: typography.editor.lineHeight * MIN_VISIBLE_LINE_COUNT,
    padding: 0,
    textAlignVertical: 'top',
  },
});
