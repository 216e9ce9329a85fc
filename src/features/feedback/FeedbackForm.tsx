import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useApi } from '@/features/account/SessionContext';
import { SupportButton } from '@/features/safety/SupportButton';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { API_LIMITS, type FeedbackRequest } from '@/services/api';
import { cleanText } from '@/utils/text';

import { TopicChoices } from './TopicChoices';

export function FeedbackForm({ onSent }: { onSent: () => void }): ReactNode {
  const api = useApi();
  const checkRisk = useRiskCheck();
  const { control, handleSubmit, getValues } = useForm<Required<FeedbackRequest>>({
    defaultValues: { topic: 'idea', message: '' },
  });
  const { field: topicField } = useController({ control, name: 'topic' });

  const submission = useAsyncAction(
    handleSubmit(async ({ topic, message }) => {
      const body: FeedbackRequest = { topic, message: cleanText(message) };
      // Before the request, so that support does not depend on a connection.
      checkRisk({ text: body.message });
      await api.post('/feedback', body);
      onSent();
    }),
  );

  useDiscardConfirmation(() => cleanText(getValues('message')) !== '');

  return (
    <Screen
      layout="form"
      header={
        <ScreenHeader title="Send feedback">
          <SupportButton />
        </ScreenHeader>
      }
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label="Send"
            icon="send"
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      <ThemedText role="heading" variant="subtitle">
        What would make Mossrose better?
      </ThemedText>
      <TopicChoices selectedTopic={topicField.value} onSelect={topicField.onChange} />
      <FormTextField
        control={control}
        name="message"
        label="Your message"
        labelPosition="hidden"
        placeholder="Tell us in your own words."
        multiline
        requiredMessage="Write a few words first."
        characterLimit={API_LIMITS.FeedbackRequest.message.maxLength}
        style={{ minHeight: 160 }}
      />
      <ThemedText variant="small" color="textSecondary">
        Nothing from your journal is attached. We can’t reply here, and it may be a while before we
        read it.
      </ThemedText>
    </Screen>
  );
}
