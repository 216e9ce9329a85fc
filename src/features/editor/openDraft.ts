import { randomUUID } from 'expo-crypto';

import { type Draft, DRAFTS } from '@/features/journal/drafts';
import type { UserData } from '@/features/sync/openUserData';
import { sortNewestFirst } from '@/utils/dates';

export interface OpenedDraft extends Omit<Draft, 'updatedAt'> {
  isRestored: boolean;
  isNewEntry: boolean;
}

/**
 * What the editor starts with. With `entryId`, that is the entry's draft or else the entry. Without
 * it, that is the latest draft of a new entry or else a blank page.
 */
export function openDraft({ records, localData }: UserData, entryId?: string): OpenedDraft {
  const drafts = localData.getItems(DRAFTS);
  const id =
    entryId ??
    sortNewestFirst(drafts.values(), (draft) => draft.updatedAt).find(
      (draft) => !records.getRecord('entry', draft.entryId),
    )?.entryId ??
    randomUUID();
  const entry = records.getRecord('entry', id);
  const draft = drafts.get(id);

  return {
    entryId: id,
    text: entry?.data.text ?? '',
    tags: entry?.data.tags ?? [],
    baseRevision: entry?.revision ?? null,
    ...draft,
    isRestored: draft !== undefined,
    isNewEntry: entry === undefined,
  };
}
