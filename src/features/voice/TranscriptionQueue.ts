import { createStore } from 'zustand';

import { DRAFTS } from '@/features/journal/drafts';
import type { Attachment } from '@/features/media/attachments';
import type { MediaFiles } from '@/features/media/MediaFiles';
import { RetryQueue } from '@/features/media/RetryQueue';
import type { LocalDataStore } from '@/features/sync/LocalDataStore';
import type { RecordStore } from '@/features/sync/RecordStore';
import type { Transcription } from '@/services/api';
import type { Connectivity } from '@/services/connectivity';

import { applyTranscript, hasTranscript, joinTranscripts } from './transcripts';

// The user may be waiting in the editor, so a failure is reported sooner than an upload's.
const MAX_RETRY_COUNT = 1;

interface PendingNote {
  note: Attachment;
  entryId: string;
}

export interface TranscriptEvent {
  mediaId: string;
  entryId: string;
  speech: string;
}

/**
 * Transcribes each voice note that this phone recorded and whose draft or entry has no transcript
 * for it. A write that overwrites a transcript therefore puts the note back in the queue.
 */
export class TranscriptionQueue extends RetryQueue<PendingNote> {
  /** The notes that wait for `retryNote` or the next launch. */
  readonly state = createStore(() => ({ failedIds: new Set<string>() }));
  private readonly speechById = new Map<string, string>();
  private readonly listeners = new Set<(event: TranscriptEvent) => void>();

  constructor(
    private readonly records: RecordStore,
    private readonly localData: LocalDataStore,
    private readonly mediaFiles: MediaFiles,
    connectivity: Connectivity,
  ) {
    super(connectivity, MAX_RETRY_COUNT);
    records.state.subscribe(() => void this.requestRun());
    localData.state.subscribe(() => void this.requestRun());
  }

  /** Calls `listener` after a transcript is stored. Returns the function that unsubscribes. */
  subscribe(listener: (event: TranscriptEvent) => void): () => void {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  }

  /** The speech recognized since launch, by media id. */
  getRecognizedSpeech(): ReadonlyMap<string, string> {
    return this.speechById;
  }

  async retryNote(mediaId: string): Promise<void> {
    // A request that was sent before new consent reached the server is about to fail.
    await this.requestRun();
    const failedIds = new Set(this.state.getState().failedIds);
    failedIds.delete(mediaId);
    this.state.setState({ failedIds });
    await this.requestRun();
  }

  protected listReadyItems(): Map<string, PendingNote> {
    const { failedIds } = this.state.getState();
    return new Map(
      [...this.listDraftMedia(), ...this.listEntryMedia()]
        .filter(({ note }) => note.kind === 'voice' && !failedIds.has(note.id))
        .map((item) => [item.note.id, item]),
    );
  }

  protected async processItem({ note, entryId }: PendingNote): Promise<void> {
    const { records, localData } = this;
    const mediaId = note.id;
    const speech = await this.recognizeSpeech(note);
    const isSavedNote = (): boolean =>
      records.getRecord('media', mediaId)?.data.entryId === entryId;

    await localData.updateItem(DRAFTS, entryId, (draft) => {
      const hasNote = isSavedNote()
        ? !draft.removedMediaIds?.includes(mediaId)
        : draft.addedMedia?.some(({ id }) => id === mediaId);
      return hasNote ? applyTranscript(draft, mediaId, speech) : null;
    });
    await records.updateRecord('entry', entryId, (entry) => {
      const changes = isSavedNote() ? applyTranscript(entry, mediaId, speech) : null;
      return changes && { ...changes, transcript: joinTranscripts(changes.noteTranscripts) };
    });
    for (const listener of this.listeners) listener({ mediaId, entryId, speech });
  }

  protected markFailed({ note }: PendingNote): Promise<void> {
    this.state.setState(({ failedIds }) => ({ failedIds: new Set(failedIds).add(note.id) }));
    return Promise.resolve();
  }

  /** Remembers the result, so that a failed or overwritten write does not send the audio again. */
  private async recognizeSpeech(note: Attachment): Promise<string> {
    const speech =
      this.speechById.get(note.id) ??
      (await this.mediaFiles.postFile<Transcription>('/transcribe', note)).transcript;
    this.speechById.set(note.id, speech);
    return speech;
  }

  private listDraftMedia(): PendingNote[] {
    return [...this.localData.getItems(DRAFTS).values()].flatMap((draft) =>
      (draft.addedMedia ?? [])
        .filter((note) => !hasTranscript(draft, note.id))
        .map((note) => ({ note, entryId: draft.entryId })),
    );
  }

  private listEntryMedia(): PendingNote[] {
    return this.records.listRecords('media').flatMap(({ data: note, isCapturedLocally }) => {
      const entry = this.records.getRecord('entry', note.entryId ?? '')?.data;
      const isPending = isCapturedLocally && entry && !hasTranscript(entry, note.id);
      return isPending ? [{ note, entryId: entry.id }] : [];
    });
  }
}
