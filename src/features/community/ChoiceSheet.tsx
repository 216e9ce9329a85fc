import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Row } from '@/components/Flex';
import { ListGroup } from '@/components/ListGroup';
import { RadioRow } from '@/components/ListRow';
import { Sheet } from '@/components/Sheet';
import { ThemedText } from '@/components/ThemedText';
import { useAsyncAction } from '@/hooks/useAsyncAction';

import { ChoiceTile } from './ChoiceTile';
import { STORY_ERROR_MESSAGES } from './storyErrors';

interface ChoiceSheetProps<Choice extends string | number> {
  title: string;
  message: string;
  choices: readonly Choice[];
  labels: Record<Choice, string>;
  layout: 'rows' | 'tiles';
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (choice: Choice) => Promise<void>;
}

export function ChoiceSheet<Choice extends string | number>({
  title,
  message,
  choices,
  labels,
  layout,
  submitLabel,
  onSubmit,
}: ChoiceSheetProps<Choice>): ReactNode {
  const navigation = useNavigation();
  const [selectedChoice, setSelectedChoice] = useState<Choice | null>(null);
  const submission = useAsyncAction(async () => {
    if (selectedChoice === null) return;
    await onSubmit(selectedChoice);
    if (navigation.isFocused()) navigation.goBack();
  });
  const options = choices.map((choice) => ({
    label: labels[choice],
    isSelected: choice === selectedChoice,
    onPress: () => setSelectedChoice(choice),
  }));

  return (
    <Sheet
      title={title}
      footer={
        <>
          <ErrorBanner error={submission.error} messagesByCode={STORY_ERROR_MESSAGES} />
          <Button
            label={submitLabel}
            isDisabled={selectedChoice === null}
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      <ThemedText color="textSecondary" align="center">
        {message}
      </ThemedText>
      {layout === 'rows' ? (
        <ListGroup>
          {options.map((option) => (
            <RadioRow key={option.label} {...option} />
          ))}
        </ListGroup>
      ) : (
        <Row wrap gap="xs" align="stretch">
          {options.map((option) => (
            <ChoiceTile key={option.label} {...option} />
          ))}
        </Row>
      )}
    </Sheet>
  );
}
