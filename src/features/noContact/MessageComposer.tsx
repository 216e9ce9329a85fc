import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { CharacterCounter } from '@/components/CharacterCounter';
import { Divider } from '@/components/Divider';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FieldError } from '@/components/FieldError';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { RoseArt } from '@/components/RoseArt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedTextInput } from '@/components/TextField';
import { ThemedText } from '@/components/ThemedText';
import { API_LIMITS } from '@/services/api';
import { typography } from '@/theme';
import { cleanText, validateLength } from '@/utils/text';

import type { UnsentMessageState } from './useUnsentMessage';

// Any message can become an entry.
const MAX_MESSAGE_LENGTH = API_LIMITS.EntryWrite.text.maxLength;

interface MessageComposerProps {
  message: UnsentMessageState;
  onDone: () => void;
}

function findTextError(text: string): string | null {
  if (cleanText(text) === '') return 'Write a few words first.';
  const result = validateLength(text, MAX_MESSAGE_LENGTH);
  return result === true ? null : result;
}

export function MessageComposer({ message, onDone }: MessageComposerProps): ReactNode {
  const { text, isRestored, storageError, changeText } = message;
  const [isSubmitted, setIsSubmitted] = useState(false);
  const textError = findTextError(text);

  function submitMessage(): void {
    setIsSubmitted(true);
    if (textError === null) onDone();
  }

  return (
    <Screen
      layout="fixed"
      hasTextInput
      header={
        <ScreenHeader title="Say it here">
          <Button label="Done" isCompact onPress={submitMessage} />
        </ScreenHeader>
      }
    >
      <ErrorBanner error={storageError} />
      <Card gap="sm" style={styles.card}>
        <Row gap="sm">
          <RoseArt variant="pink" size={30} />
          <ThemedText variant="quote" color="textSecondary" fill>
            {isRestored ? 'We kept what you started.' : 'To them, never sent.'}
          </ThemedText>
        </Row>
        <Divider />
        <ThemedTextInput
          aria-label="Unsent message"
          placeholder="Write exactly what you want to text them."
          multiline
          autoFocus
          value={text}
          onChangeText={changeText}
          style={styles.input}
        />
        <CharacterCounter text={text} maxLength={MAX_MESSAGE_LENGTH} />
        {isSubmitted && <FieldError message={textError} />}
        <Row gap="xxs">
          <Icon name="lock" size={12} color="textTertiary" />
          <ThemedText variant="caption" color="textTertiary" fill>
            They will never see this
          </ThemedText>
        </Row>
      </Card>
    </Screen>
  );
}

const styles = StyleSheet.create({
  card: { flex: 1 },
  input: { ...typography.editor, flex: 1, padding: 0, textAlignVertical: 'top' },
});
