import { randomUUID } from 'expo-crypto';

import { type Attachment, selectUnsentMedia } from '@/features/media/attachments';
import { defineCollection, type LocalDataStore } from '@/features/sync/LocalDataStore';
import { hasUnsyncedEdit, type LocalRecord } from '@/features/sync/records';
import type { RecordStore } from '@/features/sync/RecordStore';
import type { TranscribedText } from '@/features/voice/transcripts';
import type { Emotion } from '@/services/api';

export interface EntryValues extends TranscribedText {
  tags: Emotion[];
  /** Media that is not part of the saved entry yet. */
  addedMedia?: Attachment[];
  /** Media of the saved entry that saving will delete. */
  removedMediaIds?: string[];
}

export interface Draft extends EntryValues {
  /** The id of the entry that it edits, or will create. */
  entryId: string;
  /** The entry's revision when editing began; `null` for a new entry. */
  baseRevision: number | null;
  updatedAt: string;
}

/** Drafts by `entryId`. */
export const DRAFTS = defineCollection<Draft>('drafts');

/**
 * Keeps the unsynced text and media of an entry that another device deleted. They become the draft
 * of a new entry, since a deleted id cannot be written again.
 */
export async function preserveAsDraft(
  records: RecordStore,
  localData: LocalDataStore,
  entryRecord: LocalRecord<'entry'>,
): Promise<void> {
  const entry = entryRecord.data;
  const addedMedia = selectUnsentMedia(records.listRecords('media'), entry.id).map(
    (record) => record.data,
  );
  const isTextSynced = !hasUnsyncedEdit(entryRecord);
  if (isTextSynced && addedMedia.length === 0) return;

  const { text, noteTranscripts, tags, updatedAt } = entry;
  const entryId = randomUUID();
  await localData.setItem(DRAFTS, entryId, {
    ...(isTextSynced ? { text: '' } : { text, noteTranscripts }),
    entryId,
    tags,
    addedMedia,
    baseRevision: null,
    updatedAt,
  });
}
