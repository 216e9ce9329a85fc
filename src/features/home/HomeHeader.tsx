import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Flex';
import { MAX_HEADER_DETAIL_FONT_SCALE } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useProfile } from '@/features/account/SessionContext';
import { SupportButton } from '@/features/safety/SupportButton';
import { SettingsButton } from '@/features/settings/SettingsButton';
import { useDayPeriod, useToday } from '@/hooks/useClock';
import { useIsNarrowWindow } from '@/hooks/useWindowLayout';
import { type DayPeriod, formatDate } from '@/utils/dates';

const GREETINGS: Record<DayPeriod, { withName: string; withoutName: string }> = {
  morning: { withName: 'Morning', withoutName: 'Good morning.' },
  afternoon: { withName: 'Hello', withoutName: 'Good afternoon.' },
  evening: { withName: 'Evening', withoutName: 'Good evening.' },
  night: { withName: 'Rest here', withoutName: 'Rest here a while.' },
};

export function HomeHeader({ isFirstVisit }: { isFirstVisit: boolean }): ReactNode {
  const { displayName } = useProfile();
  const today = useToday();
  const isNarrow = useIsNarrowWindow();
  const { withName, withoutName } = GREETINGS[useDayPeriod()];
  const greeting = displayName ? `${withName}, ${displayName}.` : withoutName;

  return (
    <Row gap="xs">
      <Column fill>
        <ThemedText variant="eyebrow" maxFontSizeMultiplier={MAX_HEADER_DETAIL_FONT_SCALE}>
          {formatDate(today, 'EEEE, d MMMM')}
        </ThemedText>
        <ThemedText role="heading" variant={isNarrow ? 'heading' : 'subtitle'} numberOfLines={2}>
          {isFirstVisit ? 'You made it here.' : greeting}
        </ThemedText>
      </Column>
      <SupportButton />
      <SettingsButton />
    </Row>
  );
}
