import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { useStoryActions } from '@/features/community/useStoryActions';
import type { FeedStory } from '@/services/api';

export function StoryOptionsScreen({ route }: StaticScreenProps<{ story: FeedStory }>): ReactNode {
  const { story } = route.params;
  const navigation = useNavigation();
  const { deleteStory, blockAuthor } = useStoryActions();

  return (
    <Sheet title={story.title}>
      {story.isOwn ? (
        <ListGroup>
          <LinkRow
            icon="inbox"
            label="See roses and care"
            onPress={() => navigation.dispatch(StackActions.replace('OwnStories'))}
          />
          <LinkRow
            icon="trash-2"
            label="Delete story"
            isDestructive
            onPress={() => {
              navigation.goBack();
              deleteStory(story.id);
            }}
          />
        </ListGroup>
      ) : (
        <ListGroup>
          <LinkRow
            icon="flag"
            label="Report story"
            onPress={() =>
              navigation.dispatch(StackActions.replace('ReportStory', { storyId: story.id }))
            }
          />
          <LinkRow
            icon="slash"
            label="Block author"
            onPress={() => {
              navigation.goBack();
              blockAuthor(story);
            }}
          />
        </ListGroup>
      )}
    </Sheet>
  );
}
