import { useEffect, useState } from 'react';
import { useStore } from 'zustand';

import { useServices } from '@/contexts/ServicesContext';
import type { Attachment } from '@/features/media/attachments';
import { useRecords, useUserData } from '@/features/sync/UserDataContext';

import { DraftEditor } from './DraftEditor';
import { openDraft } from './openDraft';

/** Opens the editor once, and passes it the transcripts that arrive while it is open. */
export function useDraftEditor(entryId: string | undefined, isTyping: boolean): DraftEditor {
  const userData = useUserData();
  const { clock } = useServices();
  const [editor] = useState(() => new DraftEditor(userData, clock, openDraft(userData, entryId)));

  useEffect(() => {
    // A native text input drops a new value that races a keystroke, and otherwise moves the caret.
    if (isTyping) return;
    const { transcriptions } = userData;
    for (const [mediaId, speech] of transcriptions.getRecognizedSpeech()) {
      editor.receiveTranscript(mediaId, speech);
    }
    return transcriptions.subscribe(({ mediaId, speech }) =>
      editor.receiveTranscript(mediaId, speech),
    );
  }, [userData, editor, isTyping]);

  return editor;
}

export function useAttachments(editor: DraftEditor): Attachment[] {
  const media = useRecords('media');
  const addedMedia = useStore(editor.values, (values) => values.addedMedia);
  const removedMediaIds = useStore(editor.values, (values) => values.removedMediaIds);
  return editor.listAttachments([...media.values()], { addedMedia, removedMediaIds });
}
