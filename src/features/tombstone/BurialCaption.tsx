import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { spacing } from '@/theme';

const CAPTION = 'You can put it down now.';
// A second line would be under the tab bar on a small phone.
const MAX_FONT_SCALE = 1.4;

export function BurialCaption(): ReactNode {
  useAnnouncement(`Laid to rest. ${CAPTION}`);
  return (
    <Entrance style={{ paddingTop: spacing.xxs }}>
      <ThemedText
        variant="quote"
        color="textSecondary"
        align="center"
        maxFontSizeMultiplier={MAX_FONT_SCALE}
      >
        {CAPTION}
      </ThemedText>
    </Entrance>
  );
}
