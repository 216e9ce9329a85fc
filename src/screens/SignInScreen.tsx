import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { ErrorBanner } from '@/components/ErrorBanner';
import { FeatureList, type FeatureListItem } from '@/components/FeatureList';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useSession } from '@/features/account/SessionContext';
import { useAsyncAction } from '@/hooks/useAsyncAction';

const ACCOUNT_FEATURES: FeatureListItem[] = [
  {
    icon: 'eye-off',
    title: 'No email, no password',
    description: 'You don’t have to tell us who you are.',
  },
  {
    icon: 'lock',
    title: 'Your journal stays private',
    description: 'It is never shown to others or sold.',
  },
  { icon: 'key', title: 'Yours to keep', description: 'A recovery key moves it to a new phone.' },
];

export function SignInScreen({ route }: StaticScreenProps<{ birthYear: number }>): ReactNode {
  const navigation = useNavigation();
  const session = useSession();
  const signIn = useAsyncAction(() => session.signIn(route.params.birthYear));

  return (
    <Screen
      header={<ScreenHeader />}
      footer={
        <>
          <ErrorBanner error={signIn.error} />
          <Button
            label={signIn.error === null ? 'Sign in' : 'Try again'}
            isLoading={signIn.isRunning}
            onPress={signIn.run}
          />
          <Button
            variant="secondary"
            label="I have a recovery key"
            isDisabled={signIn.isRunning}
            onPress={() => navigation.navigate('EnterKey')}
          />
        </>
      }
    >
      <Hero title={'A quiet place,\njust for you.'} />
      <Entrance groupIndex={1}>
        <FeatureList items={ACCOUNT_FEATURES} />
      </Entrance>
    </Screen>
  );
}
