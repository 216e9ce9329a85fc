import { useQueryClient } from '@tanstack/react-query';

import { useConfirm } from '@/contexts/DialogContext';
import { useToast } from '@/contexts/ToastContext';
import { useApi } from '@/features/account/SessionContext';
import type { FeedStory } from '@/services/api';

import { removeCachedItem } from './pagedQuery';
import { useStoryErrorToast } from './storyErrors';

/** Each action asks first and reports its outcome in a toast, so it can outlive its screen. */
interface StoryActions {
  deleteStory: (storyId: string) => void;
  blockAuthor: (story: FeedStory) => void;
}

export function useStoryActions(): StoryActions {
  const api = useApi();
  const queryClient = useQueryClient();
  const confirm = useConfirm();
  const showToast = useToast();
  const showErrorToast = useStoryErrorToast();

  async function deleteStory(storyId: string): Promise<void> {
    const isConfirmed = await confirm({
      title: 'Delete this story?',
      message: 'It will be gone for everyone, along with its roses and care.',
      confirmLabel: 'Delete',
      cancelLabel: 'Keep it',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.delete(`/stories/${storyId}`);
    removeCachedItem(queryClient, '/stories', storyId);
    removeCachedItem(queryClient, '/me/stories', storyId);
    showToast('Your story is deleted.');
  }

  async function blockAuthor({ id, authorName }: FeedStory): Promise<void> {
    const scope = authorName === null ? 'anonymously' : 'under their name';
    const isConfirmed = await confirm({
      title: `Block ${authorName ?? 'this author'}?`,
      message: `You won’t see what they share ${scope}, and they won’t be told. You can undo this in Settings.`,
      confirmLabel: 'Block',
      cancelLabel: 'Not now',
      isDestructive: true,
    });
    if (!isConfirmed) return;
    await api.put(`/stories/${id}/author-block`);
    removeCachedItem(queryClient, '/stories', id);
    // Only the server knows which other stories have the same author.
    void queryClient.invalidateQueries({ queryKey: ['/stories'] });
    showToast('The author is blocked.');
  }

  return {
    deleteStory: (storyId) => void deleteStory(storyId).catch(showErrorToast),
    blockAuthor: (story) => void blockAuthor(story).catch(showErrorToast),
  };
}
