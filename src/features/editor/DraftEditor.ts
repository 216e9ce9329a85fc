import { createStore, type StoreApi } from 'zustand';

import { DRAFTS } from '@/features/journal/drafts';
import { type Attachment, type MediaRecord, selectMedia } from '@/features/media/attachments';
import type { UserData } from '@/features/sync/openUserData';
import { applyTranscript } from '@/features/voice/transcripts';
import type { Clock } from '@/services/clock';
import { cleanText } from '@/utils/text';

import { type EditorValues, type OpenedDraft, toEditorValues } from './openDraft';

export type DraftStatus = 'none' | 'saved' | 'failed';

/** Holds the editor's values, and copies them into its draft. */
export class DraftEditor {
  readonly values: StoreApi<EditorValues>;
  readonly status = createStore<DraftStatus>(() => 'none');
  private storedValues: EditorValues;
  private isStopped = false;

  constructor(
    private readonly userData: UserData,
    private readonly clock: Clock,
    readonly draft: OpenedDraft,
  ) {
    this.values = createStore(() => draft.initialValues);
    this.storedValues = draft.initialValues;
  }

  /** The media that the entry will have once it is saved. */
  listAttachments(
    media: MediaRecord[] = this.userData.records.listRecords('media'),
    changes: Pick<EditorValues, 'addedMedia' | 'removedMediaIds'> = this.values.getState(),
  ): Attachment[] {
    const savedMedia = selectMedia(media, this.draft.entryId).map((record) => record.data);
    const addedIds = changes.addedMedia.map(({ id }) => id);
    const excludedIds = [...changes.removedMediaIds, ...addedIds];
    return [...savedMedia.filter(({ id }) => !excludedIds.includes(id)), ...changes.addedMedia];
  }

  /** Stores the draft at once, because only the draft refers to the new file. */
  async addAttachment(attachment: Attachment): Promise<void> {
    this.values.setState(({ addedMedia }) => ({ addedMedia: [...addedMedia, attachment] }));
    await this.saveDraft();
  }

  async removeAttachment(mediaId: string): Promise<void> {
    const isSaved = this.userData.records.getRecord('media', mediaId) !== undefined;
    this.values.setState(({ addedMedia, removedMediaIds, noteTranscripts }) => ({
      addedMedia: addedMedia.filter(({ id }) => id !== mediaId),
      removedMediaIds: isSaved ? [...removedMediaIds, mediaId] : removedMediaIds,
      noteTranscripts: noteTranscripts.filter((transcript) => transcript.mediaId !== mediaId),
    }));
    await this.saveDraft();
  }

  /** Appends `speech` to the current text, if the note belongs to this entry. */
  receiveTranscript(mediaId: string, speech: string): void {
    if (!this.listAttachments().some(({ id }) => id === mediaId)) return;
    const changes = applyTranscript(this.values.getState(), mediaId, speech);
    if (changes) this.values.setState(changes);
  }

  hasUnsavedChanges(): boolean {
    return !this.isStopped && this.values.getState() !== this.storedValues;
  }

  /** Resolves to whether the editor's values are stored. */
  async saveDraft(): Promise<boolean> {
    if (!this.hasUnsavedChanges()) return true;
    const { localData } = this.userData;
    const values = this.values.getState();
    const { entryId, baseRevision } = this.draft;
    const draft = {
      ...values,
      entryId,
      baseRevision,
      updatedAt: this.clock.getNow().toISOString(),
    };
    const needsDraft = this.needsDraft(values);
    try {
      if (needsDraft) await localData.setItem(DRAFTS, entryId, draft);
      else await localData.removeItem(DRAFTS, entryId);
    } catch {
      this.status.setState('failed');
      return false;
    }
    this.storedValues = values;
    this.status.setState(needsDraft ? 'saved' : 'none');
    return true;
  }

  /**
   * Stops writing, then runs `finalWrite`, so that no autosave can bring the draft back after it.
   * Writing resumes if `finalWrite` fails.
   */
  async finishDraft<Result>(finalWrite: () => Promise<Result>): Promise<Result> {
    this.isStopped = true;
    try {
      return await finalWrite();
    } catch (error) {
      this.isStopped = false;
      throw error;
    }
  }

  /** False for a blank page, and for values that equal the saved entry. */
  private needsDraft(values: EditorValues): boolean {
    if (cleanText(values.text) === '' && this.listAttachments().length === 0) return false;
    const entry = this.userData.records.getRecord('entry', this.draft.entryId);
    return JSON.stringify(toEditorValues(entry?.data)) !== JSON.stringify(values);
  }
}
