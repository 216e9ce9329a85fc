import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { usePreference } from '@/features/sync/preferences';
import { useToday } from '@/hooks/useClock';
import { spacing } from '@/theme';
import { formatTime } from '@/utils/dates';

import { getReminderText, HAS_NEUTRAL_WORDING } from './scheduleReminders';

/** Today's reminder as the lock screen would show it at `time` (`HH:mm`). */
export function ReminderPreview({ time }: { time: string }): ReactNode {
  const today = useToday();
  const [hasNeutralWording] = usePreference(HAS_NEUTRAL_WORDING);
  return (
    <Card isTinted style={{ marginVertical: spacing.sm }}>
      <Row gap="sm">
        <RoseArt size={44} variant="pink" />
        <Column fill gap="xxs">
          <Row justify="space-between" wrap>
            <ThemedText variant="label">Mossrose</ThemedText>
            <ThemedText variant="caption" color="textSecondary">
              {formatTime(parseISO(`${today}T${time}`))}
            </ThemedText>
          </Row>
          <ThemedText variant="quote">{getReminderText(today, hasNeutralWording)}</ThemedText>
        </Column>
      </Row>
    </Card>
  );
}
