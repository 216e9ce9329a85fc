import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController, useForm } from 'react-hook-form';

import { Button } from '@/components/Button';
import { CountrySearch } from '@/components/CountrySearch';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Column, Row } from '@/components/Flex';
import { FormTextField } from '@/components/FormTextField';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { getCountryName } from '@/data/countries';
import { useProfile, useSession } from '@/features/account/SessionContext';
import type { ProfileChanges } from '@/features/account/sessionStorage';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { API_LIMITS } from '@/services/api';
import { spacing } from '@/theme';
import { cleanText } from '@/utils/text';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const profile = useProfile();
  const { control, handleSubmit, getValues } = useForm({
    defaultValues: { displayName: profile.displayName ?? '', country: profile.country },
  });
  const { value: country, onChange: setCountry } = useController({
    control,
    name: 'country',
  }).field;

  function getUnsavedChanges(): ProfileChanges {
    // Read from the store, because the screen closes before it renders the saved profile.
    const saved = session.state.getState().profile;
    const displayName = cleanText(getValues('displayName')) || null;
    return {
      ...(displayName !== saved?.displayName && { displayName }),
      ...(country !== saved?.country && { country }),
    };
  }

  const submission = useAsyncAction(
    handleSubmit(async () => {
      await session.updateProfile(getUnsavedChanges());
      navigation.goBack();
    }),
  );

  useDiscardConfirmation(() => Object.keys(getUnsavedChanges()).length > 0);

  return (
    <Screen
      header={<ScreenHeader title="Name and country" />}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button label="Save" isLoading={submission.isRunning} onPress={submission.run} />
        </>
      }
    >
      <FormTextField
        control={control}
        name="displayName"
        label="Your name"
        placeholder="A name or nickname"
        autoCapitalize="words"
        autoCorrect={false}
        characterLimit={API_LIMITS.ProfileUpdate.displayName.maxLength}
      />
      <ThemedText variant="small" color="textSecondary">
        Others see it only if you choose to put it on a story.
      </ThemedText>
      <Row gap="sm" style={{ marginTop: spacing.sm }}>
        <Column fill gap="xxs">
          <ThemedText variant="eyebrow">Your country</ThemedText>
          <ThemedText variant="heading">{country ? getCountryName(country) : 'Not set'}</ThemedText>
        </Column>
        {country && (
          <Button
            label="Remove"
            accessibilityLabel="Remove country"
            variant="text"
            onPress={() => setCountry(null)}
          />
        )}
      </Row>
      <ThemedText variant="small" color="textSecondary">
        It chooses your support lines. If your heart is on the map, it moves or leaves with your
        country.
      </ThemedText>
      <CountrySearch selectedCode={country} onSelect={setCountry} />
    </Screen>
  );
}
