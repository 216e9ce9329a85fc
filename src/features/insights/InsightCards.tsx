import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Entrance } from '@/animations/Entrance';
import { MessageState } from '@/components/MessageState';
import { Skeleton } from '@/components/Skeleton';
import { ThemedText } from '@/components/ThemedText';
import { RestorePendingCard } from '@/features/account/RestorePendingCard';
import { useIsRestorePending } from '@/features/sync/useIsRestorePending';
import { useIsRestoring } from '@/features/sync/useIsRestoring';
import { spacing } from '@/theme';

import { AnxietyTrendCard } from './AnxietyTrendCard';
import { EmotionFrequencyCard } from './EmotionFrequencyCard';
import { MoodTrendCard } from './MoodTrendCard';
import { TopDefensesCard } from './TopDefensesCard';
import { usePeriodData } from './usePeriodData';

export function InsightCards({ dayCount }: { dayCount: number }): ReactNode {
  const navigation = useNavigation();
  const isRestoring = useIsRestoring();
  const isRestorePending = useIsRestorePending();
  const data = usePeriodData(dayCount);

  if (isRestoring) return <Skeleton accessibilityLabel="Gathering your patterns" />;
  if (data.entries.length === 0 && data.checkIns.length === 0) {
    if (isRestorePending) return <RestorePendingCard />;
    return (
      <MessageState
        title="Patterns take a few days."
        message={`Nothing from the last ${dayCount} days yet. One check-in is enough to begin.`}
        action={{ label: 'Check in', icon: 'heart', onPress: () => navigation.navigate('CheckIn') }}
      />
    );
  }
  return (
    <Entrance key={dayCount} style={{ gap: spacing.sm }}>
      <EmotionFrequencyCard data={data} />
      <TopDefensesCard
        data={data}
        onOpenDefense={(defense) => navigation.navigate('DefenseEntries', { defense, dayCount })}
      />
      <AnxietyTrendCard data={data} />
      <MoodTrendCard data={data} />
      <ThemedText variant="caption" color="textTertiary" align="center">
        Worked out on this phone. Not a diagnosis.
      </ThemedText>
    </Entrance>
  );
}
