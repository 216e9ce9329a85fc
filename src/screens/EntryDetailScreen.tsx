import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { DeferredMount } from '@/components/DeferredMount';
import { EmotionChips } from '@/components/EmotionChips';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column } from '@/components/Flex';
import { HighlightedText } from '@/components/HighlightedText';
import { IconButton } from '@/components/IconButton';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useConfirm } from '@/contexts/DialogContext';
import { deleteEntry } from '@/features/journal/entries';
import { EntryMedia } from '@/features/journal/EntryMedia';
import { EntrySyncNotice } from '@/features/journal/EntrySyncNotice';
import { SyncMarker } from '@/features/journal/SyncMarker';
import { ReflectionSection } from '@/features/reflections/ReflectionSection';
import { FlaggedEntryNotice } from '@/features/safety/FlaggedEntryNotice';
import { useRecord, useUserData } from '@/features/sync/UserDataContext';
import { EntryBurialButton } from '@/features/tombstone/EntryBurialButton';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useToday } from '@/hooks/useClock';
import type { ReflectionQuote } from '@/services/api';
import { formatDate, formatRelativeDate, formatTime } from '@/utils/dates';

export function EntryDetailScreen({ route }: StaticScreenProps<{ entryId: string }>): ReactNode {
  const { entryId } = route.params;
  const navigation = useNavigation();
  const userData = useUserData();
  const confirm = useConfirm();
  const today = useToday();
  const entry = useRecord('entry', entryId);
  const [selectedQuote, setSelectedQuote] = useState<ReflectionQuote | null>(null);

  const deletion = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Delete this entry?',
      message: 'It will be gone for good, with everything in it. The day still counts.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await deleteEntry(userData, entryId);
    navigation.goBack();
  });

  if (!entry) {
    return (
      <Screen header={<ScreenHeader />}>
        <MessageState
          title="This entry was deleted."
          message="The day you wrote it still counts."
          action={{ label: 'Go back', onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }

  const { text, tags, localDate, createdAt } = entry.data;
  return (
    <Screen
      header={
        <ScreenHeader
          title={formatRelativeDate(localDate, today, 'EEEE')}
          subtitle={`${formatTime(createdAt)} · ${formatDate(localDate, 'd MMM yyyy')}`}
        >
          <IconButton
            icon="edit-2"
            accessibilityLabel="Edit entry"
            onPress={() => navigation.navigate('EntryEditor', { entryId })}
          />
          <IconButton icon="trash-2" accessibilityLabel="Delete entry" onPress={deletion.run} />
        </ScreenHeader>
      }
    >
      <ErrorBanner error={deletion.error} />
      <EntrySyncNotice entry={entry} />
      <FlaggedEntryNotice entry={entry.data} />
      {text !== '' && (
        <HighlightedText
          text={text}
          phrases={selectedQuote ? [selectedQuote.text] : []}
          variant="editor"
          selectable
        />
      )}
      <EntryMedia entry={entry.data} />
      <EmotionChips emotions={tags} />
      {entry.syncState === 'pending' && <SyncMarker syncState="pending" />}
      <DeferredMount>
        <ReflectionSection
          entry={entry.data}
          selectedQuote={selectedQuote}
          onSelectQuote={setSelectedQuote}
        />
        <Column justify="flex-end" style={{ flexGrow: 1 }}>
          <EntryBurialButton entryId={entryId} isFlagged={entry.data.riskFlag} />
        </Column>
      </DeferredMount>
    </Screen>
  );
}
