import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';

import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { SegmentedControl } from '@/components/SegmentedControl';
import { InsightCards } from '@/features/insights/InsightCards';
import { useSubscription } from '@/features/subscription/useSubscription';

const DEFAULT_DAY_COUNT = 30;
const PERIOD_OPTIONS = [7, 30, 90].map((value) => ({ value, label: `${value} days` }));

export function InsightsScreen(): ReactNode {
  const navigation = useNavigation();
  const isSubscriber = useSubscription().status === 'active';
  const [dayCount, setDayCount] = useState(DEFAULT_DAY_COUNT);

  return (
    <Screen
      header={
        <>
          <ScreenHeader title="Your patterns" />
          {isSubscriber && (
            <SegmentedControl
              accessibilityLabel="Period"
              options={PERIOD_OPTIONS}
              selectedValue={dayCount}
              onChange={setDayCount}
            />
          )}
        </>
      }
    >
      {isSubscriber ? (
        <InsightCards dayCount={dayCount} />
      ) : (
        <MessageState
          icon="lock"
          title="See what returns."
          message="Mossrose Plus shows how your feelings change over the weeks."
          action={{ label: 'Unlock your patterns', onPress: () => navigation.navigate('Paywall') }}
        />
      )}
    </Screen>
  );
}
