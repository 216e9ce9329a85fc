import { type ReactNode, useState } from 'react';

import { MessageState } from '@/components/MessageState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { OnlineListScreen } from '@/features/community/OnlineListScreen';
import { PagedList } from '@/features/community/PagedList';
import { usePagedQuery } from '@/features/community/pagedQuery';
import { ModerationCard } from '@/features/moderation/ModerationCard';

const LISTS = [
  { value: '/moderation/stories', label: 'Reported' },
  { value: '/moderation/hidden-stories', label: 'Hidden' },
] as const;

const EMPTY_TEXT_BY_PATH = {
  '/moderation/stories': { title: 'All clear.', message: 'No story is waiting for a review.' },
  '/moderation/hidden-stories': {
    title: 'Nothing is hidden.',
    message: 'Stories that moderators hide are kept here.',
  },
};

export function ModerationScreen(): ReactNode {
  const [path, setPath] = useState<keyof typeof EMPTY_TEXT_BY_PATH>('/moderation/stories');
  const query = usePagedQuery(path);
  return (
    <OnlineListScreen
      header={
        <>
          <ScreenHeader title="Moderation" />
          <SegmentedControl
            accessibilityLabel="Stories to show"
            options={LISTS}
            selectedValue={path}
            onChange={setPath}
          />
        </>
      }
    >
      <PagedList
        key={path}
        query={query}
        renderItem={(story) => <ModerationCard key={story.id} story={story} />}
        emptyState={
          <MessageState
            {...EMPTY_TEXT_BY_PATH[path]}
            action={{
              label: 'Check again',
              isLoading: query.isRefetching,
              onPress: () => void query.refetch(),
            }}
          />
        }
      />
    </OnlineListScreen>
  );
}
