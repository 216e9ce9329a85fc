import { API_LIMITS, type NoteTranscript } from '@/services/api';
import { cleanText, countCodePoints } from '@/utils/text';

const PARAGRAPH_SEPARATOR = '\n\n';
const { text: textLimit, transcript: transcriptLimit } = API_LIMITS.EntryWrite;

export interface NoteTranscripts {
  noteTranscripts?: NoteTranscript[];
}

/**
 * An entry, a draft or the editor's values. Both fields are always written together, so
 * `noteTranscripts` records exactly which voice notes `text` has received.
 */
export interface TranscribedText extends NoteTranscripts {
  text: string;
}

export function hasTranscript({ noteTranscripts = [] }: NoteTranscripts, mediaId: string): boolean {
  return noteTranscripts.some((transcript) => transcript.mediaId === mediaId);
}

/** Appends a note's `speech` if all of it fits. Returns `null` if the note was already applied. */
export function applyTranscript(
  target: TranscribedText,
  mediaId: string,
  speech: string,
): Required<TranscribedText> | null {
  if (hasTranscript(target, mediaId)) return null;
  const joinedText = [target.text.trimEnd(), speech].filter(Boolean).join(PARAGRAPH_SEPARATOR);
  const isOverflow = speech !== '' && countCodePoints(cleanText(joinedText)) > textLimit.maxLength;
  return {
    text: speech === '' || isOverflow ? target.text : joinedText,
    noteTranscripts: [...(target.noteTranscripts ?? []), { mediaId, text: speech, isOverflow }],
  };
}

/** The value of an entry's `transcript` field. */
export function joinTranscripts(noteTranscripts: readonly NoteTranscript[]): string | null {
  const paragraphs = noteTranscripts.map((transcript) => transcript.text).filter(Boolean);
  const codePoints = Array.from(paragraphs.join(PARAGRAPH_SEPARATOR));
  return codePoints.slice(0, transcriptLimit.maxLength).join('') || null;
}

/** The speech that is not part of the text, because it did not fit. */
export function getOverflowTranscript({ noteTranscripts = [] }: NoteTranscripts): string | null {
  return joinTranscripts(noteTranscripts.filter((transcript) => transcript.isOverflow));
}
