import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Controller } from 'react-hook-form';
import { useWindowDimensions } from 'react-native';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FormTextField } from '@/components/FormTextField';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow, SwitchRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useProfile } from '@/features/account/SessionContext';
import { API_LIMITS, hasErrorCode } from '@/services/api';
import { spacing } from '@/theme';

import { ANONYMOUS_NAME } from './labels';
import { STORY_ERROR_MESSAGES } from './storyErrors';
import { useStoryDraft } from './useStoryDraft';
import { useStorySubmission } from './useStorySubmission';

const BODY_HEIGHT_RATIO = 0.24;

export function StoryForm(): ReactNode {
  const navigation = useNavigation();
  const bodyHeight = useWindowDimensions().height * BODY_HEIGHT_RATIO;
  const { displayName } = useProfile();
  const { form, storageError } = useStoryDraft();
  const submission = useStorySubmission(form);
  const isAtDailyLimit = hasErrorCode(submission.error, 'daily_limit_reached');

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title="Share a story" leading="close" />}
      contentStyle={{ gap: spacing.md }}
      footer={
        <>
          <ErrorBanner error={storageError} />
          {isAtDailyLimit ? (
            <Banner
              icon="moon"
              message="You’ve shared three stories today. This one will wait here for tomorrow."
            />
          ) : (
            <ErrorBanner error={submission.error} messagesByCode={STORY_ERROR_MESSAGES} />
          )}
          {isAtDailyLimit ? (
            <Button label="Keep for tomorrow" onPress={() => navigation.goBack()} />
          ) : (
            <Button label="Share story" isLoading={submission.isRunning} onPress={submission.run} />
          )}
        </>
      }
    >
      <ThemedText variant="small" color="textSecondary">
        Everyone in Mossrose can read your story. It is never linked to your journal.
        {displayName === null && ` Shared as ${ANONYMOUS_NAME}.`}
      </ThemedText>
      <FormTextField
        control={form.control}
        name="title"
        label="Title"
        placeholder="A few words to begin"
        requiredMessage="Give your story a title."
        characterLimit={API_LIMITS.StoryRequest.title.maxLength}
        readOnly={submission.isRunning}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('body')}
      />
      <FormTextField
        control={form.control}
        name="body"
        label="Your story"
        placeholder="What happened, or what helped today?"
        requiredMessage="Write a sentence or two."
        characterLimit={API_LIMITS.StoryRequest.body.maxLength}
        readOnly={submission.isRunning}
        multiline
        // A fixed height makes the input scroll to its caret instead of growing under the keyboard.
        style={{ height: bodyHeight }}
      />
      <ListGroup>
        {displayName !== null && (
          <Controller
            control={form.control}
            name="showName"
            render={({ field }) => (
              <SwitchRow
                icon="user"
                label="Show my name"
                description={`Shared as ${field.value ? displayName : ANONYMOUS_NAME}`}
                isOn={field.value}
                onChange={field.onChange}
              />
            )}
          />
        )}
        <LinkRow
          icon="shield"
          label="Community rules"
          onPress={() => navigation.navigate('CommunityRules')}
        />
      </ListGroup>
    </Screen>
  );
}
