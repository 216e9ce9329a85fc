import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { useConfirm } from '@/contexts/DialogContext';
import { deleteEntry } from '@/features/journal/entries';
import { useRecords, useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import type { BuriedItemRecord } from './buriedItems';
import { RestoreEntryButton } from './RestoreEntryButton';

function describeContent({ data }: BuriedItemRecord, hasEntry: boolean): string {
  if (hasEntry) return 'The entry and everything in it';
  return data.photoMediaId ? 'The photo and its words' : 'These words';
}

export function BuriedItemActions({ item }: { item: BuriedItemRecord }): ReactNode {
  const { id, entryId } = item.data;
  const navigation = useNavigation();
  const userData = useUserData();
  const confirm = useConfirm();
  const entries = useRecords('entry');
  // An item can be downloaded before its entry.
  const hasEntry = entryId !== null && entries.has(entryId);

  const removal = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Remove it for good?',
      message: `${describeContent(item, hasEntry)} will be gone. Your stone keeps all it has grown.`,
      confirmLabel: 'Remove',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    // `useOrphanItemCleanup` deletes the item of a deleted entry.
    await (hasEntry ? deleteEntry(userData, entryId) : userData.records.deleteRecord(id));
    navigation.goBack();
  });

  return (
    <>
      <ErrorBanner error={removal.error} />
      {entryId !== null && !hasEntry && (
        <Banner icon="download-cloud" message="Its entry hasn’t reached this phone yet." />
      )}
      {hasEntry ? (
        <>
          <Button
            label="Read the entry"
            icon="book-open"
            onPress={() => navigation.dispatch(StackActions.replace('EntryDetail', { entryId }))}
          />
          <RestoreEntryButton entryId={entryId} onRestored={() => navigation.goBack()} />
        </>
      ) : (
        <Button label="Let it rest" onPress={() => navigation.goBack()} />
      )}
      <Button label="Remove for good" variant="text" onPress={removal.run} />
    </>
  );
}
