import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { Skeleton } from '@/components/Skeleton';
import { useBottomInset } from '@/components/useBottomInset';
import { buildJournalRows } from '@/features/journal/buildJournalRows';
import { DRAFTS } from '@/features/journal/drafts';
import { JournalList } from '@/features/journal/JournalList';
import { TagFilter } from '@/features/journal/TagFilter';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { useCollection, useRecords } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';
import type { Emotion } from '@/services/api';
import { spacing } from '@/theme';

export function JournalScreen(): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const entries = useRecords('entry');
  const drafts = useCollection(DRAFTS);
  const isRestoring = useIsRestoring();
  const bottomInset = useBottomInset();
  const [selectedTag, setSelectedTag] = useState<Emotion | null>(null);

  const rows = buildJournalRows(
    [...entries.values()].filter(({ data }) => !selectedTag || data.tags.includes(selectedTag)),
    selectedTag ? [] : [...drafts.values()],
    today,
  );

  function openEditor(): void {
    navigation.navigate('EntryEditor', {});
  }

  function renderEmptyState(): ReactNode {
    if (isRestoring) return <Skeleton accessibilityLabel="Opening your journal" />;
    if (selectedTag) {
      return (
        <MessageState
          title="Nothing here yet."
          message={`None of your entries is tagged ${selectedTag}.`}
          action={{ label: 'Show all entries', onPress: () => setSelectedTag(null) }}
        />
      );
    }
    return (
      <MessageState
        title="What do you need to put down?"
        message="One sentence is enough, and only you will read it."
        action={{ label: 'Write your first entry', icon: 'feather', onPress: openEditor }}
      />
    );
  }

  return (
    <Screen
      layout={rows.length > 0 ? 'list' : 'scroll'}
      header={
        <>
          <ScreenHeader title="Journal" leading="none" />
          {entries.size > 0 && <TagFilter selectedTag={selectedTag} onChange={setSelectedTag} />}
          <ConnectionBanner />
        </>
      }
    >
      {rows.length > 0 ? (
        <>
          <JournalList key={selectedTag} rows={rows} today={today} />
          <Button
            label="Write"
            icon="feather"
            onPress={openEditor}
            style={{
              position: 'absolute',
              right: spacing.gutter,
              bottom: bottomInset,
              paddingHorizontal: spacing.gutter,
            }}
          />
        </>
      ) : (
        renderEmptyState()
      )}
    </Screen>
  );
}
