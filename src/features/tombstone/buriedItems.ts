import { type Attachment, buildMediaRecord } from '@/features/media/attachments';
import { type LocalRecord, toPendingRecord } from '@/features/sync/records';
import type { RecordStore } from '@/features/sync/RecordStore';
import { type Clock, getToday } from '@/services/clock';
import { cleanText } from '@/utils/text';

export type BuriedItemRecord = LocalRecord<'buriedItem'>;

interface Burial {
  id: string;
  label: string;
  entryId: string | null;
  photo?: Attachment | null;
}

/** Stores a buried item and its photo's record in one write. It never waits for the network. */
export function buryItem(
  records: RecordStore,
  { id, label, entryId, photo }: Burial,
  clock: Clock,
): Promise<void> {
  const localDate = getToday(clock);
  const data = {
    id,
    label: cleanText(label),
    entryId,
    photoMediaId: photo?.id ?? null,
    localDate,
    buriedAt: clock.getNow().toISOString(),
  };
  return records.editRecords(() => [
    toPendingRecord({ type: 'buriedItem', data }, undefined),
    ...(photo ? [buildMediaRecord(photo, { buriedItemId: id, localDate })] : []),
  ]);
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
