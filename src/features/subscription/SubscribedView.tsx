import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { Button } from '@/components/Button';
import { Hero } from '@/components/Hero';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { useAnnouncement } from '@/hooks/useAnnouncement';

import { describeSubscription } from './describeSubscription';
import { PlusBenefits } from './PlusBenefits';
import { useSubscription } from './useSubscription';

const TITLE = 'Plus is yours.';

export function SubscribedView(): ReactNode {
  const navigation = useNavigation();
  const subscription = useSubscription();
  useAnnouncement(TITLE);

  return (
    <Screen
      header={<ScreenHeader leading="close" />}
      footer={<Button label="Continue" onPress={() => navigation.goBack()} />}
    >
      <Hero
        eyebrow="Thank you"
        title={TITLE}
        message={`${describeSubscription(subscription)}.\nManage it any time in Settings.`}
      />
      <Entrance groupIndex={1}>
        <PlusBenefits />
      </Entrance>
    </Screen>
  );
}
