import type { ApiClient } from '@/services/api';

import { defineCollection, type LocalDataStore } from './LocalDataStore';
import type { LocalRecord } from './records';
import type { RecordStore } from './RecordStore';

/** Holds the items `cursor`, `deviceId` and, once a pull has reached its last page, `isRestored`. */
export const SYNC_METADATA = defineCollection<string>('sync');

export interface SyncDependencies {
  api: ApiClient;
  records: RecordStore;
  localData: LocalDataStore;
  deviceId: string;
  /** Keeps the unsynced text and media of an entry that another device deleted. */
  preserveDeletedEntry: (entry: LocalRecord<'entry'>) => Promise<void>;
}
