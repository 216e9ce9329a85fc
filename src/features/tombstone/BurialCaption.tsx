import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

const CAPTION = 'You can put it down now.';

export function BurialCaption(): ReactNode {
  useAnnouncement(`Laid to rest. ${CAPTION}`);
  return (
    <Entrance style={{ paddingTop: spacing.xxs }}>
      <ThemedText variant="quote" color="textSecondary" align="center">
        {CAPTION}
      </ThemedText>
    </Entrance>
  );
}
