import { useMutation, type UseMutationResult, useQueryClient } from '@tanstack/react-query';

import { useToast } from '@/contexts/ToastContext';
import { useApi } from '@/features/account/SessionContext';
import { useStoryErrorToast } from '@/features/community/storyErrors';

const CONFIRMATION_BY_ACTION = {
  hide: 'The story is hidden.',
  restore: 'The story is in the feed, and its reports are cleared.',
  'suspend-author': 'The author can no longer share.',
  'lift-suspension': 'The suspension is lifted.',
};

const AFFECTED_PATHS = ['/moderation/stories', '/moderation/hidden-stories', '/stories'];

type ModerationAction = keyof typeof CONFIRMATION_BY_ACTION;

/** The mutation stays pending until the lists show its result. */
export function useModerationAction(
  storyId: string,
): UseMutationResult<unknown, unknown, ModerationAction> {
  const api = useApi();
  const showToast = useToast();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (action: ModerationAction) => api.post(`/moderation/stories/${storyId}/${action}`),
    onSuccess: (_response, action) => showToast(CONFIRMATION_BY_ACTION[action]),
    onError: useStoryErrorToast(),
    onSettled: () =>
      Promise.all(
        AFFECTED_PATHS.map((path) => queryClient.invalidateQueries({ queryKey: [path] })),
      ),
  });
}
