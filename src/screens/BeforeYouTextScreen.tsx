import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { Button } from '@/components/Button';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { BreathingGuide } from '@/features/noContact/BreathingGuide';
import { PauseSummary } from '@/features/noContact/PauseSummary';
import { PAUSE_DURATION_SEC, useBreathingTimer } from '@/features/noContact/useBreathingTimer';

export function BeforeYouTextScreen(): ReactNode {
  const navigation = useNavigation();
  const [isSkipped, setIsSkipped] = useState(false);
  const elapsedSec = useBreathingTimer(!isSkipped);
  const isBreathing = !isSkipped && elapsedSec < PAUSE_DURATION_SEC;

  return (
    <Screen
      contentStyle={{ justifyContent: 'center' }}
      header={
        <ScreenHeader title="Before you text" leading="close">
          {isBreathing && <Button label="Skip" variant="text" onPress={() => setIsSkipped(true)} />}
        </ScreenHeader>
      }
      footer={
        <>
          <Button
            label="Write it here instead"
            icon="feather"
            onPress={() => navigation.navigate('UnsentMessage')}
          />
          <Button
            label="Remind me why"
            variant="secondary"
            onPress={() => navigation.navigate('Reasons')}
          />
        </>
      }
    >
      {isBreathing ? (
        <BreathingGuide elapsedSec={elapsedSec} />
      ) : (
        <PauseSummary isSkipped={isSkipped} />
      )}
    </Screen>
  );
}
