import { useIsFocused, useNavigation } from '@react-navigation/native';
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
  const isFocused = useIsFocused();
  const session = useSession();
  const authStatus = useAuthStatus();
  const renewal = useAsyncAction(() => session.renewToken());

  useEffect(() => {
    if (isFocused && authStatus === 'valid') navigation.goBack();
  }, [authStatus, isFocused, navigation]);

  if (authStatus === 'unknownCredential') {
    return (
      <Screen
        header={<ScreenHeader />}
        contentStyle={{ justifyContent: 'center' }}
        footer={
          <>
            <Button
              icon="key"
              label="Enter my new key"
              onPress={() => navigation.navigate('EnterNewKey')}
            />
            <Button
              variant="secondary"
              label="Export what is on this phone"
              onPress={() => navigation.navigate('Export')}
            />
            <Button
              variant="text"
              label="Erase it and start again"
              onPress={() => navigation.navigate('SignOut')}
            />
          </>
        }
      >
        <Hero
          title="This phone’s key no longer works."
          message="It was replaced on another phone, or the account was deleted. What you wrote here is still on this phone."
        />
      </Screen>
    );
  }

  return (
    <Screen
      header={<ScreenHeader />}
      contentStyle={{ justifyContent: 'center' }}
      footer={
        <>
          <ErrorBanner error={renewal.error} />
          <Button label="Sign in again" isLoading={renewal.isRunning} onPress={renewal.run} />
        </>
      }
    >
      <Hero
        title="Welcome back."
        message="Your sign-in ran out. Everything you wrote is still on this phone, and is backed up once you sign in."
      />
    </Screen>
  );
}
