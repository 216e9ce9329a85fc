import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ShortcutCard } from '@/components/ShortcutCard';

import { useStreakLabel } from './useStreakLabel';

export function BeforeYouTextCard(): ReactNode {
  const navigation = useNavigation();
  const streakLabel = useStreakLabel();
  return (
    <ShortcutCard
      icon="wind"
      title="About to text them?"
      description={streakLabel ?? 'Pause here first'}
      onPress={() => navigation.navigate('BeforeYouText')}
    />
  );
}
