import { useEffect, useEffectEvent } from 'react';

import { useProfile } from '@/features/account/SessionContext';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useQueueRunner } from '@/features/sync/useQueueRunner';
import { useUserData } from '@/features/sync/UserDataContext';

import type { TranscriptEvent } from './TranscriptionQueue';

/** Transcribes voice notes while the user consents, and risk-checks those of saved entries. */
export function useBackgroundTranscription(): void {
  const { transcriptions, records } = useUserData();
  const checkRisk = useRiskCheck();
  useQueueRunner(transcriptions, () => transcriptions.requestRun(), useProfile().hasAiConsent);

  const checkTranscript = useEffectEvent(({ mediaId, entryId, speech }: TranscriptEvent) => {
    // A draft's transcript is checked when the draft is saved.
    const isSaved = records.getRecord('media', mediaId)?.data.entryId === entryId;
    if (isSaved && speech !== '') checkRisk({ text: speech, entryId, isLate: true });
  });
  useEffect(() => transcriptions.subscribe((event) => checkTranscript(event)), [transcriptions]);
}
