import { createStore } from 'zustand';

import { DRAFTS, type EntryValues } from '@/features/journal/drafts';
import type { LocalDataStore } from '@/features/sync/LocalDataStore';
import type { Clock } from '@/services/clock';
import { cleanText } from '@/utils/text';

import type { OpenedDraft } from './openDraft';

export type DraftStatus = 'none' | 'saved' | 'failed';

function serializeValues({ text, tags }: EntryValues): string {
  return JSON.stringify([text, tags]);
}

/** Copies the editor's values into its draft. */
export class DraftWriter {
  readonly status = createStore<DraftStatus>(() => 'none');
  private storedValues: string;
  private isStopped = false;

  constructor(
    private readonly localData: LocalDataStore,
    private readonly clock: Clock,
    private readonly draft: OpenedDraft,
    private readonly getValues: () => EntryValues,
  ) {
    this.storedValues = serializeValues(draft);
  }

  hasUnsavedChanges(): boolean {
    return !this.isStopped && serializeValues(this.getValues()) !== this.storedValues;
  }

  /** Resolves to whether the editor's values are stored. */
  async saveDraft(): Promise<boolean> {
    if (!this.hasUnsavedChanges()) return true;
    const values = this.getValues();
    const { entryId, baseRevision } = this.draft;
    const updatedAt = this.clock.getNow().toISOString();
    const isBlank = cleanText(values.text) === '';
    try {
      if (isBlank) await this.localData.removeItem(DRAFTS, entryId);
      else
        await this.localData.setItem(DRAFTS, entryId, {
          ...values,
          entryId,
          baseRevision,
          updatedAt,
        });
    } catch {
      this.status.setState('failed');
      return false;
    }
    this.storedValues = serializeValues(values);
    this.status.setState(isBlank ? 'none' : 'saved');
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
}
