import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactNode } from 'react';

import { Column } from '@/components/Flex';
import { MessageState } from '@/components/MessageState';
import { Screen, useListPadding } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { listOccurrences } from '@/features/insights/frequencies';
import { OccurrenceCard } from '@/features/insights/OccurrenceCard';
import { listReflectedEntries } from '@/features/insights/periodData';
import { usePeriodData } from '@/features/insights/usePeriodData';
import { FINDING_EXPLANATIONS } from '@/features/reflections/findings';
import { useToday } from '@/hooks/useClock';
import type { Defense } from '@/services/api';
import { capitalizeText, formatCount } from '@/utils/text';

type DefenseEntriesScreenProps = StaticScreenProps<{ defense: Defense; dayCount: number }>;

export function DefenseEntriesScreen({ route }: DefenseEntriesScreenProps): ReactNode {
  const { defense, dayCount } = route.params;
  const navigation = useNavigation();
  const today = useToday();
  const padding = useListPadding();
  const occurrences = listOccurrences(listReflectedEntries(usePeriodData(dayCount)), defense);

  return (
    <Screen layout="list" header={<ScreenHeader title={capitalizeText(defense)} />}>
      <FlashList
        data={occurrences}
        renderItem={({ item }) => <OccurrenceCard {...item} today={today} />}
        keyExtractor={({ entry }) => entry.id}
        ListHeaderComponent={
          <Column gap="lg">
            <ThemedText color="textSecondary">{FINDING_EXPLANATIONS[defense]}</ThemedText>
            <ThemedText role="heading" variant="eyebrow">
              {formatCount(occurrences.length, 'entry', 'entries')} in {dayCount} days
            </ThemedText>
          </Column>
        }
        ListEmptyComponent={
          <MessageState
            title="Nothing here now."
            message="Those words are no longer in your journal."
            action={{ label: 'Go back', onPress: () => navigation.goBack() }}
          />
        }
        showsVerticalScrollIndicator={false}
        contentContainerStyle={padding}
      />
    </Screen>
  );
}
