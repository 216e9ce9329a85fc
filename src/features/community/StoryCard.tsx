import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Card } from '@/components/Card';
import { Row } from '@/components/Flex';
import { Icon } from '@/components/Icon';
import { IconButton } from '@/components/IconButton';
import { ThemedText } from '@/components/ThemedText';
import { useToast } from '@/contexts/ToastContext';
import type { FeedStory } from '@/services/api';
import { spacing } from '@/theme';

import { CARE_PHRASES, formatCareSummary } from './labels';
import { ReactionButton } from './ReactionButton';
import { RoseButton } from './RoseButton';
import { StoryText } from './StoryText';

function CareButton({ story }: { story: FeedStory }): ReactNode {
  const navigation = useNavigation();
  const showToast = useToast();
  const { id: storyId, sentCarePhraseId } = story;
  const isSent = sentCarePhraseId !== null;
  return (
    <ReactionButton
      label={isSent ? 'Care sent' : 'Send care'}
      icon={<Icon name="heart" size={17} color={isSent ? 'success' : 'textPrimary'} />}
      activeColor={isSent ? 'success' : undefined}
      onPress={() =>
        isSent
          ? showToast(`You sent “${CARE_PHRASES[sentCarePhraseId]}”.`)
          : navigation.navigate('SendCare', { storyId })
      }
    />
  );
}

export function StoryCard({ story }: { story: FeedStory }): ReactNode {
  const navigation = useNavigation();
  const careSummary = formatCareSummary(story);
  return (
    <Card testID="story-card">
      <StoryText
        story={story}
        accessory={
          <IconButton
            icon="more-horizontal"
            variant="plain"
            color="textTertiary"
            accessibilityLabel={`Options for ${story.title}`}
            onPress={() => navigation.navigate('StoryOptions', { story })}
            style={{ margin: -spacing.sm }}
          />
        }
      />
      {careSummary && (
        <ThemedText variant="caption" color="success">
          {careSummary}
        </ThemedText>
      )}
      <Row gap="xs" wrap style={{ marginTop: spacing.xxs }}>
        {/* The key keeps a pending rose from moving to another story when the list recycles. */}
        <RoseButton key={story.id} story={story} />
        {story.isOwn ? (
          <ThemedText variant="small" color="textTertiary">
            Your story
          </ThemedText>
        ) : (
          <CareButton story={story} />
        )}
      </Row>
    </Card>
  );
}
