import { useRecyclingState } from '@shopify/flash-list';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/Button';
import { Row } from '@/components/Flex';
import { ThemedText } from '@/components/ThemedText';
import { useClockValue } from '@/hooks/useClock';
import type { FeedStory } from '@/services/api';
import { spacing } from '@/theme';

import { ANONYMOUS_NAME, formatAge } from './labels';

const MAX_UNCOLLAPSED_LENGTH = 400;
const COLLAPSED_LINE_COUNT = 6;

interface StoryTextProps {
  story: Pick<FeedStory, 'id' | 'authorName' | 'title' | 'body' | 'createdAt'>;
  /** Shown at the end of the byline. */
  accessory: ReactNode;
}

/** The byline, title and body of a story inside a card. */
export function StoryText({ story, accessory }: StoryTextProps): ReactNode {
  const age = useClockValue((now) => formatAge(story.createdAt, now));
  const [isExpanded, setIsExpanded] = useRecyclingState(false, [story.id]);
  const isLong =
    story.body.length > MAX_UNCOLLAPSED_LENGTH ||
    story.body.split('\n').length > COLLAPSED_LINE_COUNT;
  const isCollapsed = isLong && !isExpanded;

  return (
    <>
      <Row gap="xs">
        <Row fill wrap align="baseline" style={styles.byline}>
          <ThemedText variant="label" numberOfLines={1}>
            {story.authorName ?? ANONYMOUS_NAME}
          </ThemedText>
          <ThemedText variant="caption" color="textTertiary">
            {age}
          </ThemedText>
        </Row>
        {accessory}
      </Row>
      <ThemedText role="heading" variant="heading">
        {story.title}
      </ThemedText>
      <ThemedText color="textSecondary" numberOfLines={isCollapsed ? COLLAPSED_LINE_COUNT : 0}>
        {story.body}
      </ThemedText>
      {isCollapsed && (
        <Button
          label="Read more"
          variant="text"
          onPress={() => setIsExpanded(true)}
          style={styles.readMore}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  byline: { columnGap: spacing.xs },
  readMore: { alignSelf: 'flex-start', marginVertical: -spacing.xs, marginLeft: -spacing.xxs },
});
