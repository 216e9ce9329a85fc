import { useCalendars, Weekday } from 'expo-localization';
import type { ReactNode } from 'react';

import { Column, Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { formatDate, type LocalDate } from '@/utils/dates';

import type { RecordsByDate } from './calendarDays';
import { listWeeks, toMonth } from './calendarMonths';
import { DayCell } from './DayCell';

export interface MonthGridProps {
  selectedDate: LocalDate;
  today: LocalDate;
  recordsByDate: RecordsByDate;
  onSelect: (date: LocalDate) => void;
}

/** The month of `selectedDate`. Weeks start on the day that the phone's settings name. */
export function MonthGrid({
  selectedDate,
  today,
  recordsByDate,
  onSelect,
}: MonthGridProps): ReactNode {
  const firstWeekday = useCalendars()[0].firstWeekday ?? Weekday.MONDAY;
  const month = toMonth(selectedDate);
  const weeks = listWeeks(month, firstWeekday - Weekday.SUNDAY);

  return (
    <Column gap="xxs">
      <Row aria-hidden>
        {weeks[0]?.map((date) => (
          <ThemedText key={date} variant="eyebrow" align="center" fill>
            {formatDate(date, 'EEEEE')}
          </ThemedText>
        ))}
      </Row>
      <Column role="radiogroup" aria-label="Day">
        {weeks.map((week) => (
          <Row key={week[0]}>
            {week.map((date) => (
              <Column key={date} fill>
                {toMonth(date) === month && (
                  <DayCell
                    date={date}
                    today={today}
                    records={recordsByDate.get(date) ?? []}
                    isSelected={date === selectedDate}
                    onSelect={onSelect}
                  />
                )}
              </Column>
            ))}
          </Row>
        ))}
      </Column>
    </Column>
  );
}
