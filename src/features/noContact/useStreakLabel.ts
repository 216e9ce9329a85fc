import { useToday } from '@/hooks/useClock';
import { formatCount } from '@/utils/text';

import { countStreakDays } from './plan';
import { useNoContactPlan } from './useNoContactPlan';

/** "12 days of space", or `null` while the counter is off. */
export function useStreakLabel(): string | null {
  const { plan } = useNoContactPlan();
  const streakDays = countStreakDays(plan, useToday());
  if (plan.startDate === null) return null;
  return streakDays === 0 ? 'Space starts today' : `${formatCount(streakDays, 'day')} of space`;
}
