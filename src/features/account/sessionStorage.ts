import type { Profile, ProfileUpdate } from '@/services/api';
import { STORAGE_KEY_PREFIX } from '@/services/keyValueStorage';
import type { Services } from '@/services/Services';

export const TOKEN_KEY = 'token';
/** In the secure store, so that a reinstall that keeps the credential also keeps the app lock. */
export const APP_LOCK_KEY = 'isAppLockEnabled';
const ACCOUNT_KEY = `${STORAGE_KEY_PREFIX}account`;

export interface StoredAccount {
  /** The profile as the server last sent it. */
  serverProfile: Profile;
  /** Changes made on this phone that the server has not confirmed. */
  pendingUpdate: ProfileChanges;
  tokenIssuedAt: string;
  /** Whether the user has a copy of the current recovery key. */
  isKeySaved: boolean;
  /** Whether the account was in use before this phone signed in, so it may have records. */
  isExistingAccount: boolean;
  /** Whether the server refused a `displayName`, until the user responds to the notice. */
  isNameRefused: boolean;
}

export type ProfileChanges = Partial<Pick<Profile, keyof ProfileUpdate>>;

export async function readAccount({ storage }: Services): Promise<StoredAccount | null> {
  const json = await storage.getItem(ACCOUNT_KEY);
  try {
    // Only `writeAccount` writes this key.
    return json === null ? null : (JSON.parse(json) as StoredAccount);
  } catch {
    // Signing in again replaces a corrupt account, and finds the user's records under their id.
    return null;
  }
}

export function writeAccount({ storage }: Services, account: StoredAccount): Promise<void> {
  return storage.multiSet([[ACCOUNT_KEY, JSON.stringify(account)]]);
}
