import { useNavigation, useScrollToTop } from '@react-navigation/native';
import type { FlashListRef } from '@shopify/flash-list';
import { type ReactNode, useRef } from 'react';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { MessageState } from '@/components/MessageState';
import { ThemedText } from '@/components/ThemedText';
import type { FeedStory } from '@/services/api';
import { createThemedStyles, radii, sizes, spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { PagedList } from './PagedList';
import { StoryCard } from './StoryCard';
import { useFeed } from './useFeed';
import { useHasStoryDraft } from './useStoryDraft';

function SharePrompt({ onPress }: { onPress: () => void }): ReactNode {
  const styles = useStyles();
  const hasDraft = useHasStoryDraft();
  return (
    <Row gap="xs" style={styles.prompt}>
      <ThemedText color="textSecondary" fill>
        {hasDraft ? 'Your story is waiting' : 'Someone may need your story'}
      </ThemedText>
      <Button
        label={hasDraft ? 'Continue' : 'Share'}
        accessibilityLabel={hasDraft ? 'Continue your story' : 'Share a story'}
        isCompact
        onPress={onPress}
      />
    </Row>
  );
}

export function StoryFeed(): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { query, revealedStories, newStoryCount, revealNewStories } = useFeed();
  const listRef = useRef<FlashListRef<FeedStory>>(null);
  useScrollToTop(listRef);

  function openEditor(): void {
    navigation.navigate('StoryEditor');
  }

  function showNewStories(): void {
    revealNewStories();
    listRef.current?.scrollToTop({ animated: true });
  }

  return (
    <>
      <PagedList
        listRef={listRef}
        query={query}
        items={revealedStories}
        renderItem={(story) => <StoryCard story={story} />}
        onRefreshed={revealNewStories}
        header={<SharePrompt onPress={openEditor} />}
        emptyState={
          <MessageState title="It’s quiet here." message="Yours can be the first story." />
        }
      />
      {newStoryCount > 0 && (
        <Entrance style={styles.pill}>
          <Button
            label={formatCount(newStoryCount, 'new story', 'new stories')}
            icon="arrow-up"
            isCompact
            onPress={showNewStories}
          />
        </Entrance>
      )}
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  prompt: {
    padding: spacing.xs,
    paddingLeft: spacing.md,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  pill: {
    position: 'absolute',
    top: sizes.touchTarget + spacing.xxs,
    alignSelf: 'center',
    borderRadius: radii.pill,
    boxShadow: `0 6px 18px ${colors.shadow}`,
  },
}));
