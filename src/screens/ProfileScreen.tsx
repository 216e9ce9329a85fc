import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { RoseArt } from '@/components/RoseArt';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { getCountryName } from '@/data/countries';
import { useProfile, useSession } from '@/features/account/SessionContext';
import type { ProfileChanges } from '@/features/account/sessionStorage';
import { DisplayNameField } from '@/features/settings/DisplayNameField';
import { useDisplayNameForm } from '@/features/settings/useDisplayNameForm';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useDiscardConfirmation } from '@/hooks/useDiscardConfirmation';
import { cleanText } from '@/utils/text';

/** The Country screen returns its unsaved selection in the params. */
type ProfileScreenProps = StaticScreenProps<{ country: string | null } | undefined>;

export function ProfileScreen({ route }: ProfileScreenProps): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const profile = useProfile();
  const { control, handleSubmit, getValues } = useDisplayNameForm();
  const { country } = route.params ?? profile;

  function getUnsavedChanges(): ProfileChanges {
    // Read from the store, because the screen closes before it renders the saved profile.
    const savedProfile = session.state.getState().profile;
    const displayName = cleanText(getValues('displayName')) || null;
    return {
      ...(displayName !== savedProfile?.displayName && { displayName }),
      ...(country !== savedProfile?.country && { country }),
    };
  }

  const submission = useAsyncAction(
    handleSubmit(async () => {
      // The user may have discarded the form while the server checked the name.
      if (!navigation.isFocused()) return;
      await session.updateProfile(getUnsavedChanges());
      navigation.goBack();
    }),
  );

  useDiscardConfirmation(() => Object.keys(getUnsavedChanges()).length > 0);

  return (
    <Screen
      layout="form"
      header={<ScreenHeader title="Name and country" />}
      footer={
        <>
          <ErrorBanner error={submission.error} />
          <Button label="Save" isLoading={submission.isRunning} onPress={submission.run} />
        </>
      }
    >
      <RoseArt size={88} variant="pink" />
      <DisplayNameField control={control} />
      <ThemedText variant="small" color="textSecondary">
        Others see it only if you choose to put it on a story.
      </ThemedText>
      <ListGroup title="Your country">
        <LinkRow
          icon="globe"
          label={country ? getCountryName(country) : 'Choose a country'}
          onPress={() => navigation.navigate('Country', { selectedCode: country })}
        />
      </ListGroup>
      <ThemedText variant="small" color="textSecondary">
        It decides which support lines you see. Your heart on the map follows it.
      </ThemedText>
    </Screen>
  );
}
