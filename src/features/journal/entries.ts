import { randomUUID } from 'expo-crypto';

import { buildMediaRecord } from '@/features/media/attachments';
import type { UserData } from '@/features/sync/openUserData';
import { type LocalRecord, toDeletionMarker, toPendingRecord } from '@/features/sync/records';
import type { RecordStore } from '@/features/sync/RecordStore';
import { joinTranscripts } from '@/features/voice/transcripts';
import { type Clock, getToday } from '@/services/clock';
import { ignoreError } from '@/utils/ignoreError';
import { cleanText } from '@/utils/text';

import { type Draft, DRAFTS } from './drafts';

type DraftContent = Omit<Draft, 'updatedAt'>;

/** The entry with `id`, its new media, and the markers of its removed media. */
function buildEntryRecords(
  records: RecordStore,
  id: string,
  draft: DraftContent,
  clock: Clock,
): LocalRecord[] {
  const now = clock.getNow();
  const { addedMedia = [], removedMediaIds = [], noteTranscripts = [] } = draft;
  const previous = records.getRecord('entry', id);
  const data = {
    id,
    riskFlag: false,
    localDate: getToday(clock),
    createdAt: now.toISOString(),
    ...previous?.data,
    text: cleanText(draft.text),
    tags: draft.tags,
    noteTranscripts,
    transcript: joinTranscripts(noteTranscripts),
    updatedAt: now.toISOString(),
  };
  const revision = previous && id === draft.entryId ? draft.baseRevision : null;
  return [
    { ...toPendingRecord({ type: 'entry', data }, previous), revision },
    ...addedMedia
      .filter((attachment) => !records.findRecord(attachment.id))
      .map((attachment) =>
        buildMediaRecord(attachment, { entryId: id, localDate: data.localDate }),
      ),
    ...removedMediaIds
      .flatMap((mediaId) => records.getRecord('media', mediaId) ?? [])
      .map((record) => toDeletionMarker(record, now)),
  ];
}

/** The id to save `draft` under. A sync can split or delete its entry while the editor is open. */
function resolveEntryId(records: RecordStore, { entryId, baseRevision }: DraftContent): string {
  const uneditedCopy = records
    .listRecords('entry')
    .find(
      ({ conflictSource, editVersion }) =>
        conflictSource?.entryId === entryId &&
        conflictSource.baseRevision === baseRevision &&
        editVersion === 1,
    );
  if (uneditedCopy) return uneditedCopy.data.id;
  return records.getRecord('deletion', entryId) ? randomUUID() : entryId;
}

/** Stores `draft` as an entry and returns the entry's id. It never waits for the network. */
export async function saveEntry(
  { records, localData }: UserData,
  draft: DraftContent,
  clock: Clock,
): Promise<string> {
  let id = draft.entryId;
  await records.editRecords(() => {
    id = resolveEntryId(records, draft);
    return buildEntryRecords(records, id, draft, clock);
  });
  // The entry is stored. A leftover draft would only reopen the same entry with the same text.
  await localData.removeItem(DRAFTS, draft.entryId).catch(ignoreError);
  return id;
}

export async function deleteEntry(
  { records, localData }: UserData,
  entryId: string,
): Promise<void> {
  await localData.removeItem(DRAFTS, entryId);
  await records.deleteRecord(entryId);
}
