import { randomUUID } from 'expo-crypto';

import { preserveAsDraft } from '@/features/journal/drafts';
import { MediaFiles } from '@/features/media/MediaFiles';
import { UploadQueue } from '@/features/media/UploadQueue';
import { TranscriptionQueue } from '@/features/voice/TranscriptionQueue';
import type { ApiClient } from '@/services/api';
import type { Services } from '@/services/Services';
import { ignoreError } from '@/utils/ignoreError';

import { LocalDataStore } from './LocalDataStore';
import { isValidStoredValue, RecordStore } from './RecordStore';
import { registerDeviceId } from './registerDeviceId';
import { SYNC_METADATA } from './syncDependencies';
import { SyncEngine } from './SyncEngine';
import { UserStorage } from './UserStorage';

/** Everything that this phone stores for the signed-in user. */
export interface UserData {
  records: RecordStore;
  localData: LocalDataStore;
  syncEngine: SyncEngine;
  mediaFiles: MediaFiles;
  uploads: UploadQueue;
  transcriptions: TranscriptionQueue;
  /** Stops sync and refuses further writes. Call it before clearing the device. */
  close: () => Promise<void>;
}

interface OpenOptions {
  services: Pick<Services, 'storage' | 'clock' | 'connectivity' | 'files'>;
  api: ApiClient;
  userId: string;
}

export async function openUserData({ services, api, userId }: OpenOptions): Promise<UserData> {
  const storage = new UserStorage(services.storage, userId);
  const { values, corruptValues } = await storage.readSnapshot(isValidStoredValue);
  const localData = new LocalDataStore(storage, values);

  let deviceId = localData.getItems(SYNC_METADATA).get('deviceId');
  if (deviceId === undefined || corruptValues.size > 0) {
    // A full pull restores a corrupt record. Its `editVersion` restarts, and the server would ignore
    // those versions from the same `deviceId`.
    deviceId = randomUUID();
    // A full disk must not prevent reading. Corrupt values move last, so that the next launch
    // still finds them after a failure.
    await registerDeviceId(localData, deviceId)
      .then(() => storage.quarantineValues(corruptValues))
      .catch(ignoreError);
  }

  const records = new RecordStore(storage, values, services.clock, () => {
    void syncEngine.requestSync();
  });
  const syncEngine: SyncEngine = new SyncEngine(
    {
      api,
      records,
      localData,
      deviceId,
      preserveDeletedEntry: (entry) => preserveAsDraft(records, localData, entry),
    },
    services.connectivity,
  );

  const { files, clock, connectivity } = services;
  const mediaFiles = new MediaFiles({ files, clock, api, records, localData, userId });
  const uploads = new UploadQueue(records, mediaFiles, connectivity);
  const transcriptions = new TranscriptionQueue(records, localData, mediaFiles, connectivity);

  function close(): Promise<void> {
    syncEngine.stop();
    uploads.stop();
    transcriptions.stop();
    mediaFiles.close();
    return storage.close();
  }

  return { records, localData, syncEngine, mediaFiles, uploads, transcriptions, close };
}
