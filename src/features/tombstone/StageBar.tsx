import type { ReactNode } from 'react';

import { StepProgress } from '@/components/StepProgress';
import { TOMBSTONE_STAGES, type TombstoneStage } from '@/features/strength/computeStrength';

interface StageBarProps {
  stage: TombstoneStage;
  nextStageProgress: number | undefined;
}

export function StageBar({ stage, nextStageProgress }: StageBarProps): ReactNode {
  return (
    <StepProgress
      completedCount={stage}
      stepCount={TOMBSTONE_STAGES.length}
      nextStepProgress={nextStageProgress}
      color="success"
      accessibilityLabel={`Stage ${stage} of ${TOMBSTONE_STAGES.length}`}
    />
  );
}
