import { AFTER_FIRST_UNLOCK, deleteItemAsync, getItemAsync, setItemAsync } from 'expo-secure-store';

export interface SecureStorage {
  getItem(key: string): Promise<string | null>;
  setItem(key: string, value: string): Promise<void>;
  removeItem(key: string): Promise<void>;
}

export const deviceSecureStorage: SecureStorage = {
  getItem: (key) => getItemAsync(key),
  // iOS can prewarm the app while the phone is locked, when the default class is unreadable.
  setItem: (key, value) => setItemAsync(key, value, { keychainAccessible: AFTER_FIRST_UNLOCK }),
  removeItem: (key) => deleteItemAsync(key),
};
