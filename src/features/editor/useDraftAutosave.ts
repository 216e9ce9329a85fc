import { useEffect } from 'react';

import { useConfirm } from '@/contexts/DialogContext';
import type { VoiceRecorder } from '@/features/voice/VoiceRecorder';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useBeforeRemove } from '@/hooks/useBeforeRemove';

import type { DraftEditor } from './DraftEditor';

const AUTOSAVE_INTERVAL_MS = 5000;

/** Saves the draft every 5 seconds, when the app leaves the foreground, and when the editor closes. */
export function useDraftAutosave(editor: DraftEditor, recorder: VoiceRecorder): void {
  const confirm = useConfirm();

  useEffect(() => {
    const timer = setInterval(() => void editor.saveDraft(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void editor.saveDraft();
    };
  }, [editor]);

  useAppStateChange((status) => {
    if (status !== 'active') void editor.saveDraft();
  });

  async function saveBeforeLeaving(): Promise<boolean> {
    const isRecordingStored = await recorder.stopRecording();
    if ((await editor.saveDraft()) && isRecordingStored) return true;
    return confirm({
      title: 'This draft isn’t saved.',
      message: 'Your phone may be out of space. If you leave now, your latest words will be lost.',
      confirmLabel: 'Leave anyway',
      cancelLabel: 'Stay here',
      isDestructive: true,
    });
  }

  useBeforeRemove(() => (recorder.isIdle() && !editor.hasUnsavedChanges()) || saveBeforeLeaving());
}
