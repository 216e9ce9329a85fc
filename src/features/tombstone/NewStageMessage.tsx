import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { formatCount } from '@/utils/text';

export function NewStageMessage({ activeDayCount }: { activeDayCount: number }): ReactNode {
  const title = 'Your stone has grown.';
  const message = `You came back on ${formatCount(activeDayCount, 'day')}.`;
  useAnnouncement(`${title} ${message}`);

  return (
    <Entrance>
      <ThemedText role="heading" variant="subtitle" align="center">
        {title}
      </ThemedText>
      <ThemedText variant="quote" color="textSecondary" align="center">
        {message}
      </ThemedText>
    </Entrance>
  );
}
