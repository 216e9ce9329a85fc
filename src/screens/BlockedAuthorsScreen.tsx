import type { ReactNode } from 'react';

import { MessageState } from '@/components/MessageState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { BlockedAuthorCard } from '@/features/community/BlockedAuthorCard';
import { OnlineListScreen } from '@/features/community/OnlineListScreen';
import { PagedList } from '@/features/community/PagedList';
import { usePagedQuery } from '@/features/community/pagedQuery';

export function BlockedAuthorsScreen(): ReactNode {
  const query = usePagedQuery('/me/blocks');
  return (
    <OnlineListScreen header={<ScreenHeader title="Blocked authors" />}>
      <PagedList
        query={query}
        header={
          <ThemedText color="textSecondary">
            A blocked author stays out of your feed, and is never told.
          </ThemedText>
        }
        renderItem={(block) => <BlockedAuthorCard key={block.id} block={block} />}
        emptyState={
          <MessageState
            title="No one is blocked."
            message="You can block an author from the options on any of their stories."
          />
        }
      />
    </OnlineListScreen>
  );
}
