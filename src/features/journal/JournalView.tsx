import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useDeferredValue, useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ThemedText } from '@/components/ThemedText';
import { useBottomInset } from '@/components/useBottomInset';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import type { LocalRecord } from '@/features/sync/records';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { useToday } from '@/hooks/useClock';
import type { Emotion } from '@/services/api';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { buildJournalRows } from './buildJournalRows';
import type { Draft } from './drafts';
import { DraftsOnlyState } from './DraftsOnlyState';
import { JournalEmptyState } from './JournalEmptyState';
import { JournalHeader } from './JournalHeader';
import { JournalList } from './JournalList';
import { searchEntries } from './searchEntries';
import { TagFilter } from './TagFilter';

interface JournalViewProps {
  entries: readonly LocalRecord<'entry'>[];
  drafts: ReadonlyMap<string, Draft>;
}

export function JournalView({ entries, drafts }: JournalViewProps): ReactNode {
  const navigation = useNavigation();
  const today = useToday();
  const bottomInset = useBottomInset();
  const [tag, setTag] = useState<Emotion | null>(null);
  const [inputQuery, setInputQuery] = useState('');
  const query = useDeferredValue(inputQuery.trim());

  const hasQuery = query !== '';
  const matches = searchEntries(entries, { query, tag });
  const hasMatches = matches.length > 0;
  const rows = buildJournalRows(matches, hasQuery || tag ? [] : [...drafts.values()], today);
  const searchSummary = hasMatches
    ? `Found in ${formatCount(matches.length, 'entry', 'entries')}`
    : 'No matches';
  useAnnouncement(hasQuery ? searchSummary : null);

  function renderContent(): ReactNode {
    if (hasMatches) return <JournalList rows={rows} filter={{ query, tag }} today={today} />;
    const listedDrafts = rows.filter((row) => row.type === 'draft').map((row) => row.draft);
    if (listedDrafts.length > 0) return <DraftsOnlyState drafts={listedDrafts} />;
    return (
      <JournalEmptyState
        hasQuery={hasQuery}
        tag={tag}
        onClearQuery={() => setInputQuery('')}
        onClearTag={() => setTag(null)}
      />
    );
  }

  return (
    <Screen
      hasTextInput
      layout={hasMatches ? 'list' : 'scroll'}
      header={
        <>
          <JournalHeader query={inputQuery} onQueryChange={setInputQuery} />
          {entries.length > 0 && <TagFilter selectedTag={tag} onChange={setTag} />}
          <ConnectionBanner />
          {hasQuery && hasMatches && (
            <ThemedText variant="small" color="textSecondary">
              {searchSummary}
            </ThemedText>
          )}
        </>
      }
    >
      {renderContent()}
      {hasMatches && !hasQuery && (
        <Button
          label="Write"
          icon="feather"
          onPress={() => navigation.navigate('EntryEditor', {})}
          style={[styles.writeButton, { bottom: bottomInset }]}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  writeButton: { position: 'absolute', right: spacing.gutter, paddingHorizontal: spacing.gutter },
});
