import type { ReactNode } from 'react';

import { ThemedText } from '@/components/ThemedText';

export function QuoteText({ text }: { text: string }): ReactNode {
  return (
    <ThemedText variant="quote" color="textSecondary">
      “{text.replace(/\s+/g, ' ')}”
    </ThemedText>
  );
}
