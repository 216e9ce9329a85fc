import { useEffect } from 'react';

import type { TombstoneStage } from '@/features/strength/computeStrength';
import { useStrength } from '@/features/strength/useStrength';
import { type Preference, usePreference } from '@/features/sync/preferences';
import { useIsRestored } from '@/features/sync/useIsRestored';
import { ignoreError } from '@/utils/ignoreError';

/** `null` until this device's first download completes. */
const LAST_SEEN_STAGE: Preference<TombstoneStage | null> = {
  name: 'lastSeenTombstoneStage',
  defaultValue: null,
};

interface StageGrowth {
  /** The last stage that the user saw, when the stone has grown since; otherwise `null`. */
  previousStage: TombstoneStage | null;
  markStageSeen: () => void;
}

export function useStageGrowth(): StageGrowth {
  const { tombstoneStage } = useStrength();
  const [lastSeenStage, setLastSeenStage] = usePreference(LAST_SEEN_STAGE);
  return {
    previousStage: lastSeenStage !== null && lastSeenStage < tombstoneStage ? lastSeenStage : null,
    // After a failed write the animation plays once more, which needs no error message.
    markStageSeen: () => void setLastSeenStage(tombstoneStage).catch(ignoreError),
  };
}

/** Marks the restored stage as seen, so that only growth after the first download is animated. */
export function useStageBaseline(): void {
  const { tombstoneStage } = useStrength();
  const [lastSeenStage, setLastSeenStage] = usePreference(LAST_SEEN_STAGE);
  const isRestored = useIsRestored();

  useEffect(() => {
    if (isRestored && lastSeenStage === null) setLastSeenStage(tombstoneStage).catch(ignoreError);
  }, [isRestored, lastSeenStage, setLastSeenStage, tombstoneStage]);
}
