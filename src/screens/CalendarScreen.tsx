import { FlashList } from '@shopify/flash-list';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { Screen, useListPadding } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { ThemedText } from '@/components/ThemedText';
import { RestorePendingCard } from '@/features/account/RestorePendingCard';
import { type CalendarRecord, groupRecordsByDate } from '@/features/calendar/calendarDays';
import { CheckInCard } from '@/features/calendar/CheckInCard';
import { EmptyDayCard } from '@/features/calendar/EmptyDayCard';
import { MonthCard } from '@/features/calendar/MonthCard';
import { EntryCard } from '@/features/journal/EntryCard';
import { useJournalEntries } from '@/features/journal/useJournalEntries';
import { useIsRestorePending } from '@/features/sync/useIsRestorePending';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { useRecords } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';
import { spacing } from '@/theme';
import { formatDate } from '@/utils/dates';

export function CalendarScreen(): ReactNode {
  const today = useToday();
  const padding = useListPadding();
  const isRestoring = useIsRestoring();
  const isRestorePending = useIsRestorePending();
  const entries = useJournalEntries();
  const checkIns = useRecords('checkIn');
  const [selectedDate, setSelectedDate] = useState(today);
  const recordsByDate = groupRecordsByDate([...entries, ...checkIns.values()]);

  function renderRecord({ item: record }: { item: CalendarRecord }): React.JSX.Element {
    return (
      <View style={styles.row}>
        {record.type === 'entry' ? (
          <EntryCard entry={record} today={today} />
        ) : (
          <CheckInCard checkIn={record} />
        )}
      </View>
    );
  }

  function renderEmptyDay(): React.JSX.Element {
    if (isRestoring) return <Skeleton accessibilityLabel="Opening your journal" cardCount={1} />;
    if (isRestorePending) return <RestorePendingCard />;
    return <EmptyDayCard isToday={selectedDate === today} />;
  }

  return (
    <Screen
      layout="list"
      header={
        <ScreenHeader title="Your days">
          {selectedDate !== today && (
            <Button label="Today" variant="text" onPress={() => setSelectedDate(today)} />
          )}
        </ScreenHeader>
      }
    >
      <FlashList
        data={recordsByDate.get(selectedDate) ?? []}
        renderItem={renderRecord}
        keyExtractor={(record) => record.data.id}
        getItemType={(record) => record.type}
        // The default would scroll the grid when another day's records replace the list.
        maintainVisibleContentPosition={{ disabled: true }}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={padding}
        ListHeaderComponent={
          <Entrance style={styles.row}>
            <MonthCard
              selectedDate={selectedDate}
              today={today}
              recordsByDate={recordsByDate}
              onSelect={setSelectedDate}
            />
            <ThemedText role="heading" variant="eyebrow">
              {formatDate(selectedDate, 'EEEE, d MMMM')}
            </ThemedText>
          </Entrance>
        }
        ListEmptyComponent={renderEmptyDay()}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ row: { gap: spacing.md, paddingBottom: spacing.sm } });
