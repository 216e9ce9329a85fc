import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { ShortcutCard } from '@/components/ShortcutCard';
import { useSubscription } from '@/features/subscription/useSubscription';

export function PatternsCard(): ReactNode {
  const navigation = useNavigation();
  const isSubscriber = useSubscription().status === 'active';
  return (
    <ShortcutCard
      icon="reflection"
      title="Your patterns"
      description="See what returns"
      onPress={() => navigation.navigate(isSubscriber ? 'Insights' : 'Paywall')}
    />
  );
}
