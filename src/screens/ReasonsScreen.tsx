import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';

import { Button } from '@/components/Button';
import { MessageState } from '@/components/MessageState';
import { Screen } from '@/components/Screen';
import { ScreenHeader } from '@/components/ScreenHeader';
import { ThemedText } from '@/components/ThemedText';
import { PlanLoadingState } from '@/features/noContact/PlanLoadingState';
import { ReasonList } from '@/features/noContact/ReasonList';
import { useNoContactPlan } from '@/features/noContact/useNoContactPlan';
import { API_LIMITS } from '@/services/api';
import { formatCount } from '@/utils/text';

const MAX_REASON_COUNT = API_LIMITS.NoContactPlanWrite.reasons.maxItems;

export function ReasonsScreen(): ReactNode {
  const navigation = useNavigation();
  const { plan, isLoaded } = useNoContactPlan();
  // The merged reasons of two phones can exceed the limit.
  const excessCount = plan.reasons.length - MAX_REASON_COUNT;
  const header = <ScreenHeader title="Remind me why" />;
  const addAction = {
    label: 'Add a reason',
    icon: 'plus',
    onPress: () => navigation.navigate('ReasonEditor', {}),
  } as const;

  if (plan.reasons.length === 0) {
    return (
      <Screen header={header}>
        {isLoaded ? (
          <MessageState
            title="Leave yourself a reason."
            message="What do you know on a clear day that is easy to forget at night? Only you will see it."
            action={addAction}
          />
        ) : (
          <PlanLoadingState />
        )}
      </Screen>
    );
  }
  return (
    <Screen
      header={header}
      footer={
        plan.reasons.length < MAX_REASON_COUNT ? (
          <Button variant="secondary" {...addAction} />
        ) : (
          <ThemedText variant="small" color="textSecondary" align="center">
            {excessCount > 0
              ? `Remove ${formatCount(excessCount, 'reason')} so we can back up this list.`
              : `Your list holds ${MAX_REASON_COUNT} reasons. Tap one to change or remove it.`}
          </ThemedText>
        )
      }
    >
      <ReasonList reasons={plan.reasons} />
    </Screen>
  );
}
