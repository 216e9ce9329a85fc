import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Divider } from '@/components/Divider';
import { Row } from '@/components/Flex';
import { IconButton } from '@/components/IconButton';
import { RoseArt } from '@/components/RoseArt';
import { ThemedText } from '@/components/ThemedText';
import type { OwnStory, StoryState } from '@/services/api';
import { spacing } from '@/theme';
import { formatCount } from '@/utils/text';

import { CountRow } from './CountRow';
import { CARE_PHRASES } from './labels';
import { StoryStateChip } from './StoryStateChip';
import { StoryText } from './StoryText';
import { useStoryActions } from './useStoryActions';

const STATE_NOTES: Partial<Record<StoryState, string>> = {
  reported: 'It is out of the feed until a moderator has read it.',
  hidden: 'A moderator took it out of the feed.',
};

export function OwnStoryCard({ story }: { story: OwnStory }): ReactNode {
  const { deleteStory } = useStoryActions();
  const stateNote = STATE_NOTES[story.state];
  return (
    <Card>
      <StoryText story={story} accessory={<StoryStateChip state={story.state} />} />
      {stateNote && (
        <ThemedText variant="small" color="highlight">
          {stateNote}
        </ThemedText>
      )}
      <Row gap="xs">
        <RoseArt size={24} variant="red" />
        <ThemedText variant="label" color="primary" fill>
          {story.roseCount > 0 ? formatCount(story.roseCount, 'rose') : 'No roses yet'}
        </ThemedText>
        <IconButton
          icon="trash-2"
          variant="plain"
          color="textTertiary"
          accessibilityLabel={`Delete ${story.title}`}
          onPress={() => deleteStory(story.id)}
          style={{ marginRight: -spacing.sm, marginVertical: -spacing.xxs }}
        />
      </Row>
      {story.carePhraseCounts.length > 0 && <Divider />}
      {story.carePhraseCounts.map(({ phraseId, count }) => (
        <CountRow
          key={phraseId}
          icon="heart"
          color="success"
          label={`“${CARE_PHRASES[phraseId]}”`}
          count={count}
        />
      ))}
    </Card>
  );
}
