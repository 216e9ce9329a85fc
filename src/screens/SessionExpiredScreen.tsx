import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';

import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAuthStatus, useSession } from '@/features/account/SessionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

export function SessionExpiredScreen(): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const authStatus = useAuthStatus();
  const renewal = useAsyncAction(() => session.renewToken());

  useEffect(() => {
    if (authStatus === 'valid') navigation.goBack();
  }, [authStatus, navigation]);

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <ErrorBanner error={renewal.error} />
          <Button label="Sign in again" isLoading={renewal.isRunning} onPress={renewal.run} />
        </>
      }
    >
      {authStatus === 'unknownCredential' ? (
        <Hero
          title="This phone’s key no longer works."
          message="It was replaced on another phone, or the account was deleted. What you wrote here is still on this phone."
        />
      ) : (
        <Hero
          title="Welcome back."
          message="Your sign-in ran out. Everything you wrote is still on this phone, and is backed up once you sign in."
        />
      )}
    </Screen>
  );
}
