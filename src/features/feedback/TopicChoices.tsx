import type { ReactNode } from 'react';

import { ChoiceChip } from '@/components/ChoiceChip';
import { Row } from '@/components/Flex';
import { API_ENUMS, type FeedbackTopic } from '@/services/api';

const TOPIC_LABELS: Record<FeedbackTopic, string> = {
  idea: 'An idea',
  problem: 'A problem',
  other: 'Other',
};

interface TopicChoicesProps {
  selectedTopic: FeedbackTopic;
  onSelect: (topic: FeedbackTopic) => void;
}

export function TopicChoices({ selectedTopic, onSelect }: TopicChoicesProps): ReactNode {
  return (
    <Row role="radiogroup" aria-label="Topic" gap="xs" wrap style={{ rowGap: 0 }}>
      {API_ENUMS.FeedbackTopic.map((topic) => (
        <ChoiceChip
          key={topic}
          role="radio"
          label={TOPIC_LABELS[topic]}
          isSelected={topic === selectedTopic}
          onPress={() => onSelect(topic)}
        />
      ))}
    </Row>
  );
}
