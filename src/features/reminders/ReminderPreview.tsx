import { parseISO } from 'date-fns/parseISO';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import { usePreference } from '@/features/sync/preferences';
import { useToday } from '@/hooks/useClock';
import { useIsShortWindow } from '@/hooks/useWindowLayout';
import { spacing } from '@/theme';
import { formatDate, formatTime } from '@/utils/dates';

import { getReminderText, HAS_NEUTRAL_WORDING } from './scheduleReminders';

/** Today's reminder as the lock screen would show it at `time` (`HH:mm`). */
export function ReminderPreview({ time }: { time: string }): ReactNode {
  const today = useToday();
  const [hasNeutralWording] = usePreference(HAS_NEUTRAL_WORDING);
  const isClockVisible = !useIsShortWindow();

  return (
    <Column gap="md" style={isClockVisible && styles.padded}>
      {isClockVisible && (
        <Column gap="xs" align="center">
          <Icon name="bell" color="primary" />
          <ThemedText variant="eyebrow">{formatDate(today, 'EEEE, d MMMM')}</ThemedText>
          <ThemedText variant="display">{formatTime(parseISO(`${today}T${time}`))}</ThemedText>
        </Column>
      )}
      <Card isTinted>
        <Row gap="sm">
          <RoseArt size={44} variant="pink" />
          <Column fill>
            <ThemedText variant="label">Mossrose</ThemedText>
            <ThemedText variant="quote">{getReminderText(today, hasNeutralWording)}</ThemedText>
          </Column>
        </Row>
      </Card>
    </Column>
  );
}

const styles = StyleSheet.create({ padded: { paddingVertical: spacing.md } });
