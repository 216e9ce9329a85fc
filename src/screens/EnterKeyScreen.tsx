import { useNavigation } from '@react-navigation/native';
import { type ReactNode, use } from 'react';
import { useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { normalizeCredential, validateCredential } from '@/features/account/credential';
import { ProfileContext, useSession } from '@/features/account/SessionContext';
import type { CredentialRefusal } from '@/features/account/SessionManager';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const REFUSAL_MESSAGES: Record<CredentialRefusal, string> = {
  unknownCredential:
    'We don’t know that key. Check it for typos. If you replaced it, use the new one.',
  otherAccount:
    'That key opens a different journal. To use it, go back, export what is on this phone, then erase it.',
  otherCredentialStored:
    'This phone still has the key to a different journal. Go back and sign in to save that key. Then sign out to use this one.',
};

const KEY_LOCATIONS: FeatureListItem[] = [
  {
    icon: 'smartphone',
    title: 'Still have your other phone?',
    description: 'Open Settings there, then Recovery key.',
  },
  {
    icon: 'search',
    title: 'Saved it somewhere?',
    description: 'Look for six short groups of letters and numbers.',
  },
];

export function EnterKeyScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const isSignedIn = use(ProfileContext) !== null;
  const { control, handleSubmit, setError } = useForm({ defaultValues: { recoveryKey: '' } });

  const submission = useAsyncAction(() =>
    handleSubmit(async ({ recoveryKey }) => {
      const refusal = await session.signInWithCredential(normalizeCredential(recoveryKey));
      if (refusal) setError('recoveryKey', { message: REFUSAL_MESSAGES[refusal] });
      // A first sign-in replaces the navigator instead.
      else if (isSignedIn) navigation.goBack();
    })(),
  );

  return (
    <Screen
      layout="form"
      header={<ScreenHeader />}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button
            label="Open my journal"
            isLoading={submission.isRunning}
            onPress={submission.run}
          />
        </>
      }
    >
      <ThemedText role="heading" variant="title">
        Welcome back.
      </ThemedText>
      <ThemedText color="textSecondary">
        Type or paste your recovery key. Capitals and spaces don’t matter.
      </ThemedText>
      <FormTextField
        control={control}
        name="recoveryKey"
        label="Recovery key"
        labelPosition="hidden"
        placeholder="Recovery key"
        validate={validateCredential}
        multiline
        autoFocus
        autoCapitalize="characters"
        autoComplete="off"
        autoCorrect={false}
        spellCheck={false}
        returnKeyType="go"
        submitBehavior="submit"
        onSubmitEditing={() => submission.run()}
        style={{ fontSize: 20, lineHeight: 28, letterSpacing: 1.5 }}
      />
      <FeatureList items={KEY_LOCATIONS} />
    </Screen>
  );
}
