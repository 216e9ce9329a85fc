import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Banner } from '@/components/Banner';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { RecoveryKeyCard } from '@/features/account/RecoveryKeyCard';
import { useHasValidToken, useIsKeySaved, useSession } from '@/features/account/SessionContext';
import { useRecoveryKey } from '@/features/account/useRecoveryKey';
import { ConnectionBanner } from '@/features/sync/ConnectionBanner';
import { useAsyncAction } from '@/hooks/useAsyncAction';
import { useIsOnline } from '@/hooks/useIsOnline';

const KEY_GUIDELINES: FeatureListItem[] = [
  {
    icon: 'edit-3',
    title: 'Keep it off this phone',
    description: 'On paper, or in a password manager.',
  },
  {
    icon: 'eye-off',
    title: 'Keep it to yourself',
    description: 'Anyone who has it can read your journal.',
  },
  {
    icon: 'shield',
    title: 'We can’t reset it',
    description: 'We keep no copy of your key.',
  },
];

export function RecoveryKeyScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const isOnline = useIsOnline();
  const hasValidToken = useHasValidToken();
  const isKeySaved = useIsKeySaved();
  const { recoveryKey, reveal, replacement } = useRecoveryKey();
  const acknowledgement = useAsyncAction(async () => {
    await session.markKeySaved();
    navigation.goBack();
  });

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Recovery key" />
          {!hasValidToken && <ConnectionBanner />}
        </>
      }
      footer={
        <>
          {recoveryKey?.isConfirmed === false ? (
            <Banner
              message="We couldn’t check whether this key was replaced. Connect, then check again."
              action={{ label: 'Check', onPress: reveal.run, isLoading: reveal.isRunning }}
            />
          ) : (
            <ErrorBanner error={reveal.error ?? acknowledgement.error} />
          )}
          {recoveryKey ? (
            <Button
              label={isKeySaved ? 'Done' : 'I’ve saved it'}
              isDisabled={!recoveryKey.isConfirmed || replacement.isRunning}
              onPress={acknowledgement.run}
            />
          ) : (
            <Button
              icon="eye"
              label="Show my key"
              isLoading={reveal.isRunning}
              onPress={reveal.run}
            />
          )}
        </>
      }
    >
      <ThemedText color="textSecondary">
        This key is the only way to open your journal on a new phone.
      </ThemedText>
      <RecoveryKeyCard credential={recoveryKey?.credential ?? null} />
      <FeatureList items={KEY_GUIDELINES} />
      {recoveryKey && (
        <Button
          variant="text"
          icon="refresh-cw"
          label={isOnline ? 'Replace my key' : 'Connect to replace your key'}
          isDisabled={!isOnline}
          isLoading={replacement.isRunning}
          onPress={replacement.run}
        />
      )}
    </Screen>
  );
}
