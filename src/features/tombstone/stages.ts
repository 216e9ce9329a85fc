import { STAGE_THRESHOLD_DAYS, type TombstoneStage } from '@/features/strength/computeStrength';

export const STAGE_NAMES: Record<TombstoneStage, string> = {
  1: 'Bare stone',
  2: 'First moss',
  3: 'First buds',
  4: 'In bloom',
  5: 'Garden',
};

/** The active days that remain until the next stage, or `null` at the last stage. */
export function countDaysToNextStage(activeDayCount: number): number | null {
  const nextThreshold = Object.values(STAGE_THRESHOLD_DAYS).find((days) => days > activeDayCount);
  return nextThreshold === undefined ? null : nextThreshold - activeDayCount;
}
