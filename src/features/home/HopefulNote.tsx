import type { ReactNode } from 'react';

import { ThemedText } from '@/components/ThemedText';
import { getHopefulNote } from '@/data/hopefulNotes';
import { useToday } from '@/hooks/useClock';
import { spacing } from '@/theme';

export function HopefulNote(): ReactNode {
  return (
    <ThemedText variant="quote" align="center" style={{ padding: spacing.xxs }}>
      “{getHopefulNote(useToday())}”
    </ThemedText>
  );
}
