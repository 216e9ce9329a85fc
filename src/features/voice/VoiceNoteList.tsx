import type { ReactNode } from 'react';

import { Column } from '@/components/Flex';
import type { Attachment } from '@/features/media/attachments';

import { TranscriptionStatus } from './TranscriptionStatus';
import { hasTranscript, type NoteTranscripts } from './transcripts';
import { VoiceNotePlayer } from './VoiceNotePlayer';

interface VoiceNoteListProps extends NoteTranscripts {
  notes: Attachment[];
  onRemove?: (note: Attachment) => void;
}

export function VoiceNoteList({ notes, noteTranscripts, onRemove }: VoiceNoteListProps): ReactNode {
  return notes.map((note, index) => (
    <Column key={note.id} gap="xs">
      <VoiceNotePlayer
        note={note}
        name={notes.length > 1 ? `voice note ${index + 1}` : 'voice note'}
        onRemove={onRemove && (() => onRemove(note))}
      />
      {!hasTranscript({ noteTranscripts }, note.id) && <TranscriptionStatus noteId={note.id} />}
    </Column>
  ));
}
