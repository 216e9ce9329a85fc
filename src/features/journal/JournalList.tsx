import { useScrollToTop } from '@react-navigation/native';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useEffect, useRef } from 'react';
import { View } from 'react-native';

import { useListPadding } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';
import { sizes, spacing } from '@/theme';
import type { LocalDate } from '@/utils/dates';

import type { JournalRow } from './buildJournalRows';
import { DraftCard } from './DraftCard';
import { EntryCard } from './EntryCard';
import type { JournalFilter } from './searchEntries';

interface JournalListProps {
  rows: JournalRow[];
  /** The filter that produced `rows`. The list returns to its top when it changes. */
  filter: JournalFilter;
  today: LocalDate;
}

export function JournalList({ rows, filter: { query, tag }, today }: JournalListProps): ReactNode {
  const padding = useListPadding();
  const listRef = useRef<FlashListRef<JournalRow>>(null);
  useScrollToTop(listRef);

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [query, tag]);

  function renderRow({ item: row }: { item: JournalRow }): React.JSX.Element {
    return (
      <View style={{ paddingBottom: spacing.sm }}>
        {row.type === 'draft' && <DraftCard draft={row.draft} />}
        {row.type === 'entry' && <EntryCard entry={row.entry} today={today} query={query} />}
        {row.type === 'month' && (
          <ThemedText role="heading" variant="eyebrow">
            {row.title}
          </ThemedText>
        )}
      </View>
    );
  }

  return (
    <FlashList
      ref={listRef}
      data={rows}
      renderItem={renderRow}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      // The default would keep a new first entry above the visible area.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      showsVerticalScrollIndicator={false}
      // The last card scrolls clear of the floating Write button.
      contentContainerStyle={{ ...padding, paddingBottom: padding.paddingBottom + sizes.button }}
    />
  );
}
