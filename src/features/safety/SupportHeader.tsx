import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

import { SUPPORT_MESSAGES, type SupportTopic } from './supportContent';

// In a shorter window, or with larger text, the rose would push the call button out of view.
const MIN_HEIGHT_FOR_ROSE_PT = 640;
// Above these scales the title and message would do the same.
const MAX_TITLE_FONT_SCALE = 1.15;
const MAX_MESSAGE_FONT_SCALE = 1.5;

export function SupportHeader({ topic }: { topic: SupportTopic }): ReactNode {
  const { height, fontScale } = useWindowDimensions();
  const { title, message } = SUPPORT_MESSAGES[topic];
  const hasRose = height / fontScale >= MIN_HEIGHT_FOR_ROSE_PT;
  useAnnouncement(title);

  return (
    <>
      {hasRose && (
        <View style={styles.rose}>
          <RoseArt size={104} />
        </View>
      )}
      <ThemedText
        role="heading"
        variant="subtitle"
        align="center"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={styles.title}
      >
        {title}
      </ThemedText>
      <ThemedText
        variant={hasRose ? 'body' : 'small'}
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_MESSAGE_FONT_SCALE}
      >
        {message}
      </ThemedText>
    </>
  );
}

const styles = StyleSheet.create({
  rose: { marginTop: -spacing.xs, marginBottom: -spacing.lg },
  title: { maxWidth: 280, alignSelf: 'center' },
});
