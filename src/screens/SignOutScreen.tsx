import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FeatureList } from '@/components/FeatureList';
import { Hero } from '@/components/Hero';
import { ListGroup } from '@/components/ListGroup';
import { LinkRow } from '@/components/ListRow';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { useConfirm } from '@/contexts/DialogContext';
import { useAuthStatus, useIsKeySaved, useSession } from '@/features/account/SessionContext';
import { useSignOutWarnings } from '@/features/account/useSignOutWarnings';
import { useReauthentication } from '@/features/appLock/useReauthentication';
import { useUserData } from '@/features/sync/UserDataContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SignOutScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const userData = useUserData();
  const confirm = useConfirm();
  const reauthenticate = useReauthentication();
  const hasKey = useAuthStatus() !== 'unknownCredential';
  const isKeyUnsaved = !useIsKeySaved() && hasKey;
  const warnings = useSignOutWarnings();
  const hasWarnings = warnings.length > 0;

  function describeLoss(): string {
    if (isKeyUnsaved) return 'Without your key, you can’t open this journal again.';
    if (hasWarnings) return 'Whatever is only on this phone will be gone for good.';
    return 'You will need your recovery key to open it again.';
  }

  const signOut = useAsyncAction(async () => {
    if (await reauthenticate()) await session.signOut(userData.close);
  });

  const confirmation = useAsyncAction(async () => {
    const isConfirmed = await confirm({
      title: 'Erase your journal from this phone?',
      message: describeLoss(),
      confirmLabel: 'Erase and sign out',
      isDestructive: true,
    });
    if (isConfirmed) signOut.run();
  });

  return (
    <Screen
      header={<ScreenHeader title="Sign out" />}
      footer={
        <>
          <ErrorBanner error={signOut.error} />
          {isKeyUnsaved && (
            <Button
              label="Save my key first"
              icon="key"
              onPress={() => navigation.navigate('RecoveryKey')}
            />
          )}
          <Button
            variant={hasWarnings ? 'danger' : 'primary'}
            label={hasWarnings ? 'Sign out anyway' : 'Sign out of this phone'}
            isLoading={signOut.isRunning}
            onPress={confirmation.run}
          />
        </>
      }
    >
      {hasWarnings ? (
        <>
          <ThemedText role="heading" variant="subtitle">
            Some things would be lost.
          </ThemedText>
          <ThemedText color="textSecondary">
            Signing out erases everything Mossrose keeps on this phone.
          </ThemedText>
          <FeatureList items={warnings} />
        </>
      ) : (
        <Hero
          title="It’s all backed up."
          message="Signing out erases your journal from this phone. Your recovery key brings it back."
        />
      )}
      <ListGroup title="Before you go">
        {hasKey && !isKeyUnsaved && (
          <LinkRow
            icon="key"
            label="See my recovery key"
            onPress={() => navigation.navigate('RecoveryKey')}
          />
        )}
        <LinkRow
          icon="download"
          label="Export a copy"
          onPress={() => navigation.navigate('Export')}
        />
      </ListGroup>
    </Screen>
  );
}
