import { useProfile } from '@/features/account/SessionContext';
import { useIsRestored } from '@/features/sync/useIsRestored';
import { useRecord, useUserData } from '@/features/sync/UserDataContext';
import { useToday } from '@/hooks/useClock';

import { DEFAULT_PLAN, type NoContactPlan, type PlanUpdater, savePlan } from './plan';

interface PlanState {
  plan: NoContactPlan;
  /** False while the account may have a plan that this phone has not downloaded. */
  isLoaded: boolean;
  updatePlan: (getChanges: PlanUpdater) => Promise<void>;
}

export function useNoContactPlan(): PlanState {
  const userData = useUserData();
  const today = useToday();
  const userId = useProfile().id;
  const record = useRecord('noContactPlan', userId);
  const isRestored = useIsRestored();

  return {
    plan: record?.data ?? DEFAULT_PLAN,
    isLoaded: isRestored || record !== undefined,
    updatePlan: (getChanges) => savePlan(userData, userId, today, getChanges),
  };
}
