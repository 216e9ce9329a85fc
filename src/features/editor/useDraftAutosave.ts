import { useEffect } from 'react';

import { useConfirm } from '@/contexts/DialogContext';
import { useAppStateChange } from '@/hooks/useAppStateChange';
import { useBeforeRemove } from '@/hooks/useBeforeRemove';

import type { DraftWriter } from './DraftWriter';

const AUTOSAVE_INTERVAL_MS = 5000;

/** Saves the draft every 5 seconds, when the app leaves the foreground, and when the editor closes. */
export function useDraftAutosave(writer: DraftWriter): void {
  const confirm = useConfirm();

  useEffect(() => {
    const timer = setInterval(() => void writer.saveDraft(), AUTOSAVE_INTERVAL_MS);
    return () => {
      clearInterval(timer);
      void writer.saveDraft();
    };
  }, [writer]);

  useAppStateChange((status) => {
    if (status !== 'active') void writer.saveDraft();
  });

  async function saveBeforeLeaving(): Promise<boolean> {
    if (await writer.saveDraft()) return true;
    return confirm({
      title: 'This draft isn’t saved.',
      message: 'Your phone may be out of space. If you leave now, your latest words will be lost.',
      confirmLabel: 'Leave anyway',
      cancelLabel: 'Stay here',
      isDestructive: true,
    });
  }

  useBeforeRemove(() => !writer.hasUnsavedChanges() || saveBeforeLeaving());
}
