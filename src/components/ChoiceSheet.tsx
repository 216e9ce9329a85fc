import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { useAsyncAction } from '@/hooks/useAsyncAction';

import { Button } from './Button';
import { ChoiceTile } from './ChoiceTile';
import { ErrorBanner } from './ErrorBanner';
import { Row } from './Flex';
import { ListGroup } from './ListGroup';
import { RadioRow } from './ListRow';
import { Sheet } from './Sheet';
import { ThemedText } from './ThemedText';

interface ChoiceSheetProps<Choice extends string | number> {
  title: string;
  message: string;
  choices: readonly Choice[];
  labels: Record<Choice, string>;
  layout: 'rows' | 'tiles';
  submitLabel: string;
  /** The sheet closes when this resolves, and shows the error when it rejects. */
  onSubmit: (choice: Choice) => Promise<void>;
  errorMessagesByCode?: Partial<Record<string, string>>;
  /** Further controls, below the choices. */
  children?: ReactNode;
}

export function ChoiceSheet<Choice extends string | number>({
  title,
  message,
  choices,
  labels,
  layout,
  submitLabel,
  onSubmit,
  errorMessagesByCode,
  children,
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
          <ErrorBanner error={submission.error} messagesByCode={errorMessagesByCode} />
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
      {children}
    </Sheet>
  );
}
