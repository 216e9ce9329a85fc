import { randomUUID } from 'expo-crypto';

import { type Draft, DRAFTS, type EntryValues } from '@/features/journal/drafts';
import type { UserData } from '@/features/sync/openUserData';
import { sortNewestFirst } from '@/utils/dates';

export type EditorValues = Required<EntryValues>;

export interface OpenedDraft extends Pick<Draft, 'entryId' | 'baseRevision'> {
  initialValues: EditorValues;
  isRestored: boolean;
  isNewEntry: boolean;
}

/** The editable fields of an entry or a draft. */
export function toEditorValues({
  text = '',
  tags = [],
  noteTranscripts = [],
  addedMedia = [],
  removedMediaIds = [],
}: Partial<EntryValues> = {}): EditorValues {
  return { text, tags, noteTranscripts, addedMedia, removedMediaIds };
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
    baseRevision: draft ? draft.baseRevision : (entry?.revision ?? null),
    initialValues: toEditorValues(draft ?? entry?.data),
    isRestored: draft !== undefined,
    isNewEntry: entry === undefined,
  };
}
