import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { MessageState } from '@/components/MessageState';
import { ScreenHeader } from '@/components/ScreenHeader';
import { OnlineListScreen } from '@/features/community/OnlineListScreen';
import { OwnStoryCard } from '@/features/community/OwnStoryCard';
import { PagedList } from '@/features/community/PagedList';
import { usePagedQuery } from '@/features/community/pagedQuery';

export function OwnStoriesScreen(): ReactNode {
  const navigation = useNavigation();
  const query = usePagedQuery('/me/stories');
  return (
    <OnlineListScreen header={<ScreenHeader title="Your stories" />}>
      <PagedList
        query={query}
        renderItem={(story) => <OwnStoryCard story={story} />}
        emptyState={
          <MessageState
            title="Nothing shared yet."
            message="When you share a story, the roses and care it receives will gather here."
            action={{
              label: 'Share a story',
              icon: 'feather',
              onPress: () => navigation.navigate('StoryEditor'),
            }}
          />
        }
      />
    </OnlineListScreen>
  );
}
