import {
  STAGE_THRESHOLD_DAYS,
  TOMBSTONE_STAGES,
  type TombstoneStage,
} from '@/features/strength/computeStrength';

export const STAGE_NAMES: Record<TombstoneStage, string> = {
  1: 'Bare stone',
  2: 'First moss',
  3: 'First buds',
  4: 'In bloom',
  5: 'Garden',
};

/** Each stage as it reads inside a sentence. */
const STAGE_PHRASES: Record<TombstoneStage, string> = {
  1: 'a bare stone',
  2: 'first moss',
  3: 'first buds',
  4: 'full bloom',
  5: 'a garden',
};

interface NextStage {
  phrase: string;
  remainingDayCount: number;
  /** From 0 on the first day of the current stage towards 1. */
  progress: number;
}

/** The stage after `stage` and the distance to it, or `null` at the last stage. */
export function getNextStage(stage: TombstoneStage, activeDayCount: number): NextStage | null {
  const nextStage = TOMBSTONE_STAGES.find((candidate) => candidate > stage);
  if (nextStage === undefined) return null;
  const startDayCount = STAGE_THRESHOLD_DAYS[stage];
  const endDayCount = STAGE_THRESHOLD_DAYS[nextStage];
  return {
    phrase: STAGE_PHRASES[nextStage],
    remainingDayCount: endDayCount - activeDayCount,
    progress: (activeDayCount - startDayCount) / (endDayCount - startDayCount),
  };
}
