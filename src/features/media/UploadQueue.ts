import { createStore } from 'zustand';

import { getParentId, type LocalRecord, toSyncedRecord } from '@/features/sync/records';
import type { RecordStore } from '@/features/sync/RecordStore';
import { getErrorCode, type Media } from '@/services/api';
import type { Connectivity } from '@/services/connectivity';

import { type MediaRecord, selectMedia } from './attachments';
import type { MediaFiles } from './MediaFiles';
import { RetryQueue } from './RetryQueue';

const MAX_RETRY_COUNT = 5;

function buildFormFields({ data }: MediaRecord): (readonly [string, string])[] {
  const { id, kind, entryId, buriedItemId, createdAt, waveform } = data;
  return [
    ...Object.entries({ id, kind, entryId, buriedItemId, createdAt }).flatMap(([name, value]) =>
      value === null ? [] : [[name, value] as const],
    ),
    ...waveform.map((level) => ['waveform', String(level)] as const),
  ];
}

/** Uploads pending media records. A record that cannot be uploaded becomes `rejected`. */
export class UploadQueue extends RetryQueue<MediaRecord> {
  /** The upload in flight, with its progress from 0 to 1. */
  readonly activeUpload = createStore<{ id: string; progress: number } | null>(() => null);

  constructor(
    private readonly records: RecordStore,
    private readonly mediaFiles: MediaFiles,
    connectivity: Connectivity,
  ) {
    super(connectivity, MAX_RETRY_COUNT);
    records.state.subscribe(() => void this.requestRun());
  }

  /** Gives the failed uploads of an entry or buried item a new set of retries. */
  retryUploads(parentId: string): Promise<void> {
    return this.records.writeRecords(() =>
      selectMedia(this.records.listRecords('media'), parentId)
        .filter((record) => record.syncState === 'rejected')
        .map((record) => ({ ...record, syncState: 'pending' })),
    );
  }

  protected listReadyItems(): Map<string, MediaRecord> {
    const { records } = this;
    const readyMedia = records.listRecords('media').filter((record) => {
      if (record.syncState !== 'pending') return false;
      return records.findRecord(getParentId(record) ?? '')?.syncState === 'synced';
    });
    // Until a deletion syncs, the deleted media counts toward the server's limits.
    const hasPendingDeletion = records
      .listRecords('deletion')
      .some(({ data, syncState }) => data.recordType === 'media' && syncState === 'pending');
    return new Map(hasPendingDeletion ? [] : readyMedia.map((record) => [record.data.id, record]));
  }

  protected async processItem(record: MediaRecord): Promise<void> {
    const { id } = record.data;
    this.activeUpload.setState({ id, progress: 0 });
    try {
      const uploaded = await this.mediaFiles.postFile<Media>(
        '/media',
        record.data,
        buildFormFields(record),
        (progress) => this.activeUpload.setState({ id, progress }),
      );
      await this.replaceRecord(id, (current) =>
        toSyncedRecord({ type: 'media', record: uploaded }, current),
      );
    } finally {
      this.activeUpload.setState(null);
    }
  }

  protected markFailed({ data }: MediaRecord, error: unknown): Promise<void> {
    return this.replaceRecord(data.id, (current) => ({
      ...current,
      syncState: 'rejected',
      rejectionCode: getErrorCode(error),
    }));
  }

  /** Writes nothing if the record was deleted, or confirmed by a pull, during its upload. */
  private replaceRecord(id: string, update: (current: MediaRecord) => LocalRecord): Promise<void> {
    return this.records.writeRecords(() => {
      const current = this.records.getRecord('media', id);
      return current?.syncState === 'pending' ? [update(current)] : [];
    });
  }
}
