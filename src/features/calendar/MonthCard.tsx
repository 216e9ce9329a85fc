import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { Card } from '@/components/Card';
import { Column, Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { ThemedText } from '@/components/ThemedText';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { sizes, spacing } from '@/theme';
import { formatDate } from '@/utils/dates';
import { formatCount } from '@/utils/text';

import { getFirstDate, shiftMonth, toMonth } from './calendarMonths';
import { MonthGrid, type MonthGridProps } from './MonthGrid';

const MIN_CARD_WIDTH_PT = 7 * sizes.touchTarget + 2;

/** The month grid under its title, with buttons that reach every month that has a record. */
export function MonthCard(gridProps: MonthGridProps): ReactNode {
  const { selectedDate, today, recordsByDate, onSelect } = gridProps;
  const month = toMonth(selectedDate);
  const recordDates = [...recordsByDate.keys()];
  const knownDates = [...recordDates, today].sort();
  const dayCount = recordDates.filter((date) => toMonth(date) === month).length;
  // On a narrow phone the card extends into the gutters, so that each day is a full touch target.
  const spareWidth = (useWindowDimensions().width - MIN_CARD_WIDTH_PT) / 2 - spacing.gutter;
  const title = formatDate(selectedDate, 'MMMM yyyy');
  useAnnouncement(title);

  function changeMonth(monthCount: number): void {
    const nextMonth = shiftMonth(month, monthCount);
    onSelect(knownDates.findLast((date) => toMonth(date) === nextMonth) ?? getFirstDate(nextMonth));
  }

  return (
    <Card
      style={[
        styles.card,
        spareWidth < spacing.xs && {
          marginHorizontal: Math.min(spareWidth, 0),
          paddingHorizontal: 0,
        },
      ]}
    >
      <Row>
        <IconButton
          icon="chevron-left"
          variant="plain"
          accessibilityLabel="Previous month"
          isDisabled={!knownDates.some((date) => toMonth(date) < month)}
          onPress={() => changeMonth(-1)}
        />
        <Column fill>
          <ThemedText role="heading" variant="heading" align="center">
            {title}
          </ThemedText>
          <ThemedText variant="caption" color="textTertiary" align="center">
            {dayCount > 0 ? `${formatCount(dayCount, 'day')} to look back on` : 'A quiet month'}
          </ThemedText>
        </Column>
        <IconButton
          icon="chevron-right"
          variant="plain"
          accessibilityLabel="Next month"
          isDisabled={!knownDates.some((date) => toMonth(date) > month)}
          onPress={() => changeMonth(1)}
        />
      </Row>
      <MonthGrid {...gridProps} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: spacing.xs, paddingVertical: spacing.sm },
});
