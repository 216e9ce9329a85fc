import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import type { UseFormReturn } from 'react-hook-form';

import { playLightHaptic } from '@/animations/haptics';
import { useToast } from '@/contexts/ToastContext';
import { useSession } from '@/features/account/SessionContext';
import type { SessionManager } from '@/features/account/SessionManager';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useUserData } from '@/features/sync/UserDataContext';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';
import { type FeedStory, hasErrorCode, type StoryRequest } from '@/services/api';
import { ignoreError } from '@/utils/ignoreError';
import { cleanText } from '@/utils/text';

import { insertFeedStory } from './feedCache';
import { createEmptyDraft, removeSharedDraft, type StoryDraft } from './useStoryDraft';

async function postStory(session: SessionManager, draft: StoryDraft): Promise<FeedStory> {
  const previewedName = session.state.getState().profile?.displayName;
  // The accepted rules and the display name may not have reached the server yet.
  await session.refreshProfile();
  // The server has another name if it refused this one, or if a second phone changed it.
  const isNameConfirmed = session.state.getState().profile?.displayName === previewedName;
  const request: StoryRequest = {
    id: draft.id,
    title: cleanText(draft.title),
    body: cleanText(draft.body),
    showName: draft.showName && isNameConfirmed,
  };
  return (await session.api.post<FeedStory>('/stories', request)).data;
}

/** Posts the form's story. Its text gets the risk check whether or not the post succeeds. */
export function useStorySubmission(form: UseFormReturn<StoryDraft>): AsyncAction<[]> {
  const navigation = useNavigation();
  const session = useSession();
  const { localData } = useUserData();
  const queryClient = useQueryClient();
  const showToast = useToast();
  const checkRisk = useRiskCheck();
  const [checkedText, setCheckedText] = useState('');

  /** Returns whether it opened the Support sheet, which a retry of the same text does not reopen. */
  function checkDraftRisk({ title, body }: StoryDraft, savedMessage?: string): boolean {
    const text = `${title}\n${body}`;
    setCheckedText(text);
    return text !== checkedText && checkRisk({ text, savedMessage });
  }

  async function submitDraft(draft: StoryDraft): Promise<void> {
    const story = await postStory(session, draft).catch((error: unknown) => {
      if (hasErrorCode(error, 'story_already_posted')) form.setValue('id', randomUUID());
      checkDraftRisk(draft);
      throw error;
    });
    form.reset(createEmptyDraft());
    // A closed form no longer stores its reset. After a failed write, the draft's id prevents a repost.
    removeSharedDraft(localData, draft).catch(ignoreError);
    insertFeedStory(queryClient, story);
    void queryClient.invalidateQueries({ queryKey: ['/me/stories'] });
    playLightHaptic();
    if (navigation.isFocused()) navigation.goBack();
    if (!checkDraftRisk(draft, 'Your story is shared')) showToast('Your story is shared.');
  }

  return useAsyncAction(() =>
    form.handleSubmit(submitDraft, () => checkDraftRisk(form.getValues()))(),
  );
}
