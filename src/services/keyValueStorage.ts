/** The part of AsyncStorage that the app uses. */
export interface KeyValueStorage {
  getItem(key: string): Promise<string | null>;
  getAllKeys(): Promise<readonly string[]>;
  multiGet(keys: readonly string[]): Promise<readonly (readonly [string, string | null])[]>;
  multiSet(pairs: readonly (readonly [string, string])[]): Promise<void>;
  multiRemove(keys: readonly string[]): Promise<void>;
}

/** Every key that the app writes starts with this. */
export const STORAGE_KEY_PREFIX = 'mossrose:';

export async function listKeys(storage: KeyValueStorage, prefix: string): Promise<string[]> {
  return (await storage.getAllKeys()).filter((key) => key.startsWith(prefix));
}
