import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { EmotionChips } from '@/components/EmotionChips';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { ThemedText } from '@/components/ThemedText';
import { QuoteText } from '@/features/reflections/QuoteText';
import { spacing, useTheme } from '@/theme';
import { formatRelativeDate, formatTime, type LocalDate } from '@/utils/dates';

import type { DefenseOccurrence } from './frequencies';

interface OccurrenceCardProps extends DefenseOccurrence {
  today: LocalDate;
}

export function OccurrenceCard({ entry, quoteText, today }: OccurrenceCardProps): ReactNode {
  const navigation = useNavigation();
  const { colors } = useTheme();
  return (
    <Card
      stripColor={colors.defense}
      onPress={() => navigation.navigate('EntryDetail', { entryId: entry.id })}
      style={{ marginTop: spacing.sm }}
    >
      <Row gap="xs">
        <ThemedText variant="bodyStrong" fill>
          {formatRelativeDate(entry.localDate, today)}, {formatTime(entry.createdAt)}
        </ThemedText>
        <Icon name="chevron-right" size={18} color="textTertiary" />
      </Row>
      <QuoteText text={quoteText} />
      <EmotionChips emotions={entry.tags} />
    </Card>
  );
}
