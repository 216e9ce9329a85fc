import { randomUUID } from 'expo-crypto';

import { defineCollection, type LocalDataStore } from '@/features/sync/LocalDataStore';
import type { RecordData } from '@/features/sync/records';
import type { Emotion } from '@/services/api';

export interface EntryValues {
  text: string;
  tags: Emotion[];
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

/** Keeps `entry` as the draft of a new entry, since a deleted id cannot be written again. */
export function preserveAsDraft(
  localData: LocalDataStore,
  { text, tags, updatedAt }: RecordData<'entry'>,
): Promise<void> {
  const entryId = randomUUID();
  return localData.setItem(DRAFTS, entryId, { entryId, text, tags, baseRevision: null, updatedAt });
}
