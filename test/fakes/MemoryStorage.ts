import type { KeyValueStorage } from '@/services/keyValueStorage';
import type { SecureStorage } from '@/services/secureStorage';

export class MemoryStorage implements KeyValueStorage, SecureStorage {
  readonly values = new Map<string, string>();
  isFull = false;
  isUnreadable = false;

  async getItem(key: string) {
    if (this.isUnreadable) throw new Error('The storage is unreadable.');
    return this.values.get(key) ?? null;
  }

  async getAllKeys() {
    return [...this.values.keys()];
  }

  multiGet(keys: readonly string[]) {
    return Promise.all(keys.map(async (key) => [key, await this.getItem(key)] as const));
  }

  setItem(key: string, value: string) {
    return this.multiSet([[key, value]]);
  }

  async multiSet(pairs: readonly (readonly [string, string])[]) {
    if (this.isFull) throw new Error('The storage is full.');
    for (const [key, value] of pairs) this.values.set(key, value);
  }

  removeItem(key: string) {
    return this.multiRemove([key]);
  }

  async multiRemove(keys: readonly string[]) {
    for (const key of keys) this.values.delete(key);
  }

  /** Every stored key and value as one string, to assert what is or is not on the device. */
  dumpContents() {
    return [...this.values].join('\n');
  }
}
