import { randomUUID } from 'expo-crypto';

import type { UserData } from '@/features/sync/openUserData';
import { toLocalDate } from '@/utils/dates';
import { ignoreError } from '@/utils/ignoreError';
import { cleanText } from '@/utils/text';

import { type Draft, DRAFTS } from './drafts';

/** Stores `draft` as an entry and returns the entry's id. It never waits for the network. */
export async function saveEntry(
  { records, localData }: UserData,
  draft: Omit<Draft, 'updatedAt'>,
  now: Date,
): Promise<string> {
  // Another device may have deleted the entry while it was open here.
  const id = records.getRecord('deletion', draft.entryId) ? randomUUID() : draft.entryId;
  const data = {
    id,
    transcript: null,
    riskFlag: false,
    localDate: toLocalDate(now),
    createdAt: now.toISOString(),
    ...records.getRecord('entry', id)?.data,
    text: cleanText(draft.text),
    tags: draft.tags,
    updatedAt: now.toISOString(),
  };
  await records.saveRecord(
    { type: 'entry', data },
    id === draft.entryId ? draft.baseRevision : null,
  );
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
