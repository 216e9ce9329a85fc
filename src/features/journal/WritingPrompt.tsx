import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';

import { playSelectionHaptic } from '@/animations/haptics';
import { Card } from '@/components/Card';
import { IconButton } from '@/components/IconButton';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import { radii, spacing } from '@/theme';

import { getWritingPrompt } from './writingPrompts';

/** A question to start from. It changes each day, and on request. */
export function WritingPrompt(): ReactNode {
  const [skipCount, setSkipCount] = useState(0);
  const prompt = getWritingPrompt(useToday(), skipCount);
  useAnnouncement(skipCount > 0 ? prompt : null);

  function showNextPrompt(): void {
    playSelectionHaptic();
    setSkipCount(skipCount + 1);
  }

  return (
    <Card gap="xxs" style={styles.card}>
      <ThemedText variant="quote" color="textSecondary" fill style={styles.prompt}>
        {prompt}
      </ThemedText>
      <IconButton
        icon="refresh-cw"
        variant="plain"
        color="primary"
        accessibilityLabel="Show another prompt"
        onPress={showNextPrompt}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: 0,
    paddingRight: spacing.xxs,
    borderRadius: radii.field,
  },
  prompt: { fontSize: 15, lineHeight: 20, paddingVertical: spacing.xxs },
});
