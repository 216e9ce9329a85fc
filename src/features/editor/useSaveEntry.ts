import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';

import { playLightHaptic } from '@/animations/haptics';
import { useServices } from '@/contexts/ServicesContext';
import { saveEntry } from '@/features/journal/entries';
import { useRiskCheck } from '@/features/safety/useRiskCheck';
import { useUserData } from '@/features/sync/UserDataContext';
import { getOverflowTranscript } from '@/features/voice/transcripts';
import type { RecordingControls } from '@/features/voice/useRecordingControls';
import { type AsyncAction, useAsyncAction } from '@/hooks/useAsyncAction';

import type { DraftEditor } from './DraftEditor';
import { validateEntry } from './validateEntry';

/** Saves the entry with any recording in progress, opens it, and runs the risk check. */
export function useSaveEntry(
  editor: DraftEditor,
  recording: RecordingControls,
): AsyncAction<[]> & { hasFailedValidation: boolean } {
  const navigation = useNavigation();
  const userData = useUserData();
  const { clock } = useServices();
  const checkRisk = useRiskCheck();
  const [hasFailedValidation, setHasFailedValidation] = useState(false);

  const save = useAsyncAction(async () => {
    const isRecordingStored = await recording.recorder.stopRecording();
    if (
      validateEntry(editor.values.getState().text, editor.listAttachments().length > 0) !== true
    ) {
      setHasFailedValidation(true);
      return;
    }
    if (!isRecordingStored && !(await recording.requestDiscard())) return;
    const values = editor.values.getState();
    const entryId = await editor.finishDraft(() =>
      saveEntry(userData, { ...editor.draft, ...values }, clock),
    );
    playLightHaptic();
    navigation.dispatch(StackActions.popTo('EntryDetail', { entryId }));
    checkRisk({ text: [values.text, getOverflowTranscript(values)].join('\n'), entryId });
  });

  return { ...save, hasFailedValidation };
}
