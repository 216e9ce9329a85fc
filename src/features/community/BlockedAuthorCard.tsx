import { useMutation, useQueryClient } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ButtonCard } from '@/components/ButtonCard';
import { useApi } from '@/features/account/SessionContext';
import { useErrorToast } from '@/hooks/useErrorToast';
import type { BlockedAuthor } from '@/services/api';

import { ANONYMOUS_NAME } from './labels';
import { removeCachedItem } from './pagedQuery';

export function BlockedAuthorCard({ block }: { block: BlockedAuthor }): ReactNode {
  const api = useApi();
  const queryClient = useQueryClient();
  const removal = useMutation({
    mutationFn: () => api.delete(`/me/blocks/${block.id}`),
    onSuccess: () => {
      removeCachedItem(queryClient, '/me/blocks', block.id);
      void queryClient.invalidateQueries({ queryKey: ['/stories'] });
    },
    onError: useErrorToast(),
  });

  return (
    <ButtonCard
      title={block.authorName ?? ANONYMOUS_NAME}
      description={`Wrote “${block.storyTitle}”`}
    >
      <Button
        label="Unblock"
        accessibilityLabel={`Unblock the author of ${block.storyTitle}`}
        variant="secondary"
        isCompact
        isLoading={removal.isPending}
        onPress={removal.mutate}
      />
    </ButtonCard>
  );
}
