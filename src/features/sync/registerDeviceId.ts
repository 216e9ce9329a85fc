import type { LocalDataStore } from './LocalDataStore';
import { SYNC_METADATA } from './syncDependencies';

/** Stores a new `deviceId` and restarts the pull. It does nothing if `deviceId` is the stored one. */
export async function registerDeviceId(localData: LocalDataStore, deviceId: string): Promise<void> {
  if (localData.getItems(SYNC_METADATA).get('deviceId') === deviceId) return;
  await localData.removeItem(SYNC_METADATA, 'isRestored');
  await localData.removeItem(SYNC_METADATA, 'cursor');
  await localData.setItem(SYNC_METADATA, 'deviceId', deviceId);
}
