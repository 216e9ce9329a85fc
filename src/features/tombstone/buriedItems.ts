import type { RecordStore } from '@/features/sync/RecordStore';
import type { LocalRecord, RecordData } from '@/features/sync/records';
import { toLocalDate } from '@/utils/dates';
import { cleanText } from '@/utils/text';

export type BuriedItemRecord = LocalRecord<'buriedItem'>;

type BurialContent = Omit<RecordData<'buriedItem'>, 'localDate' | 'buriedAt'>;

/** Stores a buried item. It never waits for the network. */
export function buryItem(records: RecordStore, content: BurialContent, now: Date): Promise<void> {
  return records.saveRecord({
    type: 'buriedItem',
    data: {
      ...content,
      label: cleanText(content.label),
      localDate: toLocalDate(now),
      buriedAt: now.toISOString(),
    },
  });
}

/** Whether the entry of `item` was deleted. An entry that has not synced yet is not deleted. */
export function isOrphanItem(
  { data }: BuriedItemRecord,
  deletions: ReadonlyMap<string, LocalRecord<'deletion'>>,
): boolean {
  return data.entryId !== null && deletions.has(data.entryId);
}

/** Returns an entry to the Journal. Two offline devices can each have created an item for it. */
export async function restoreEntry(records: RecordStore, entryId: string): Promise<void> {
  const items = records.listRecords('buriedItem').filter(({ data }) => data.entryId === entryId);
  for (const { data } of items) await records.deleteRecord(data.id);
}
