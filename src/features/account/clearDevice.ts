import { cancelAllReminders } from '@/features/reminders/scheduleReminders';
import { listKeys, STORAGE_KEY_PREFIX } from '@/services/keyValueStorage';
import type { Services } from '@/services/Services';
import { ignoreError } from '@/utils/ignoreError';

import { CREDENTIAL_KEY, PENDING_CREDENTIAL_KEY } from './credentialStorage';
import { APP_LOCK_KEY, TOKEN_KEY } from './sessionStorage';

// It is in the secure store, so it outlives an uninstall whenever the credential does.
const CLEARING_MARKER_KEY = 'isClearingDevice';

/** From this write on, the device is cleared even if the app is killed. */
export function markDeviceForClearing({ secureStorage }: Services): Promise<void> {
  return secureStorage.setItem(CLEARING_MARKER_KEY, 'true');
}

/** Erases everything that the app has stored, if `markDeviceForClearing` was called. */
export async function clearDeviceIfMarked(services: Services): Promise<void> {
  const { files, secureStorage, sharing, storage } = services;
  if ((await secureStorage.getItem(CLEARING_MARKER_KEY)) === null) return;

  for (const key of [TOKEN_KEY, PENDING_CREDENTIAL_KEY, CREDENTIAL_KEY, APP_LOCK_KEY]) {
    await secureStorage.removeItem(key);
  }
  await storage.multiRemove(await listKeys(storage, STORAGE_KEY_PREFIX));
  await files.eraseAll();
  sharing.deleteArchives();
  // Reminders hold no user data, so their failure must not block the next sign-in.
  await cancelAllReminders(services).catch(ignoreError);
  await secureStorage.removeItem(CLEARING_MARKER_KEY);
}
