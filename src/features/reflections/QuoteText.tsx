import type { ReactNode } from 'react';

import { ThemedText } from '@/components/ThemedText';
import { collapseWhitespace } from '@/utils/text';

export function QuoteText({ text }: { text: string }): ReactNode {
  return (
    <ThemedText variant="quote" color="textSecondary">
      “{collapseWhitespace(text)}”
    </ThemedText>
  );
}
