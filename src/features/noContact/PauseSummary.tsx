import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { ActionCard } from '@/components/ActionCard';
import { Hero } from '@/components/Hero';

import { useStreakLabel } from './useStreakLabel';

/** What follows the breathing pause, whether it ran out or was skipped. */
export function PauseSummary({ isSkipped }: { isSkipped: boolean }): ReactNode {
  const navigation = useNavigation();
  const streakLabel = useStreakLabel();
  return (
    <>
      <Hero
        title={isSkipped ? 'There is no hurry.' : 'You stayed with it.'}
        message="Nothing has to be sent right now. Whatever you need to say will keep."
      />
      <Entrance groupIndex={1}>
        <ActionCard
          icon="sunrise"
          title={streakLabel ?? 'Days of space'}
          description={streakLabel ? 'One day at a time.' : 'Count them, if it helps.'}
          onPress={() => navigation.navigate('NoContactCounter')}
        />
      </Entrance>
    </>
  );
}
