import { randomUUID } from 'expo-crypto';
import { useEffect, useState } from 'react';
import { useForm, type UseFormReturn } from 'react-hook-form';

import { defineCollection, type LocalDataStore } from '@/features/sync/LocalDataStore';
import { useCollection, useUserData } from '@/features/sync/UserDataContext';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import type { StoryRequest } from '@/services/api';
import { cleanText } from '@/utils/text';

/** `id` is stored with the text, so that a retry posts once, also after a restart. */
export type StoryDraft = Required<StoryRequest>;

export const STORY_DRAFTS = defineCollection<StoryDraft>('storyDrafts');
const DRAFT_KEY = 'current';

interface StoryDraftForm {
  form: UseFormReturn<StoryDraft>;
  /** The failure of the last write to this phone, or `null`. */
  storageError: unknown;
}

function hasText({ title, body }: StoryDraft): boolean {
  return cleanText(title + body) !== '';
}

export function createEmptyDraft(): StoryDraft {
  return { id: randomUUID(), title: '', body: '', showName: false };
}

/** Removes the stored draft, unless its text was edited after `sharedDraft` was sent. */
export async function removeSharedDraft(
  localData: LocalDataStore,
  sharedDraft: StoryDraft,
): Promise<void> {
  const storedDraft = localData.getItems(STORY_DRAFTS).get(DRAFT_KEY);
  if (storedDraft?.title === sharedDraft.title && storedDraft.body === sharedDraft.body) {
    await localData.removeItem(STORY_DRAFTS, DRAFT_KEY);
  }
}

export function useHasStoryDraft(): boolean {
  return useCollection(STORY_DRAFTS).has(DRAFT_KEY);
}

/** The story form. It opens with the stored draft, and stores each change. */
export function useStoryDraft(): StoryDraftForm {
  const { localData } = useUserData();
  const [defaultValues] = useState(
    () => localData.getItems(STORY_DRAFTS).get(DRAFT_KEY) ?? createEmptyDraft(),
  );
  const form = useForm({ defaultValues });
  const { subscribe, getValues } = form;
  const [storageError, setStorageError] = useState<unknown>(null);
  useDiscardConfirmation(() => storageError !== null && hasText(getValues()));

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          const write = hasText(values)
            ? localData.setItem(STORY_DRAFTS, DRAFT_KEY, { ...values })
            : localData.removeItem(STORY_DRAFTS, DRAFT_KEY);
          write.then(() => setStorageError(null), setStorageError);
        },
      }),
    [subscribe, localData],
  );

  return { form, storageError };
}
