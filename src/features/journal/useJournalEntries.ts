import type { LocalRecord } from '@/features/sync/records';
import { useRecords } from '@/features/sync/UserDataContext';
import { useBuriedEntryIds } from '@/features/tombstone/useBuriedItems';

/** The entries that the Journal, its search and its calendar show: all that are not buried. */
export function useJournalEntries(): LocalRecord<'entry'>[] {
  const entries = useRecords('entry');
  const buriedEntryIds = useBuriedEntryIds();
  return [...entries.values()].filter(({ data }) => !buriedEntryIds.has(data.id));
}
