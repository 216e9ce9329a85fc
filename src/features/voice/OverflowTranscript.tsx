import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { ThemedText } from '@/components/ThemedText';

import { getOverflowTranscript, type NoteTranscripts } from './transcripts';

export function OverflowTranscript(props: NoteTranscripts): ReactNode {
  const transcript = getOverflowTranscript(props);
  if (transcript === null) return null;
  return (
    <Card>
      <ThemedText variant="eyebrow">What you said</ThemedText>
      <ThemedText selectable>{transcript}</ThemedText>
      <ThemedText variant="caption" color="textTertiary">
        This didn’t fit in the entry, so we kept all of it here.
      </ThemedText>
    </Card>
  );
}
