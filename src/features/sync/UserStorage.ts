import { type KeyValueStorage, listKeys, STORAGE_KEY_PREFIX } from '@/services/keyValueStorage';
import { createSerialQueue } from '@/utils/createSerialQueue';
import { ignoreError } from '@/utils/ignoreError';

const SCHEMA_VERSION = 1;
const SCHEMA_VERSION_KEY = 'schemaVersion';
const QUARANTINE_PREFIX = 'quarantine:';
// AsyncStorage deduplicates the keys of concurrent `multiGet` calls in quadratic time.
const READ_BATCH_KEY_COUNT = 200;

export interface StorageSnapshot {
  values: Map<string, unknown>;
  /** The raw text, by key, of each value that is not JSON or that `isValid` refused. */
  corruptValues: Map<string, string | null>;
}

/** JSON values in the device's key-value storage, scoped to one user. */
export class UserStorage {
  /** Stores run each read-modify-write cycle through this queue, so no two of them interleave. */
  readonly enqueueWrite = createSerialQueue();
  private readonly prefix: string;
  private readonly quarantineKeys = new Set<string>();
  private isClosed = false;

  constructor(
    private readonly storage: KeyValueStorage,
    userId: string,
  ) {
    this.prefix = `${STORAGE_KEY_PREFIX}user:${userId}:`;
  }

  async readSnapshot(isValid: (key: string, value: unknown) => boolean): Promise<StorageSnapshot> {
    const pairs = await this.readPairs();
    const values = new Map<string, unknown>();
    const corruptValues = new Map<string, string | null>();
    for (const [storageKey, json] of pairs) {
      const key = storageKey.slice(this.prefix.length);
      const value = parseJson(json);
      if (key.startsWith(QUARANTINE_PREFIX)) this.quarantineKeys.add(key);
      else if (value !== undefined && isValid(key, value)) values.set(key, value);
      else corruptValues.set(key, json);
    }

    const schemaVersion = values.get(SCHEMA_VERSION_KEY);
    if (schemaVersion === undefined) {
      // A full disk must not prevent reading. The next launch repeats the write.
      await this.writeValues([[SCHEMA_VERSION_KEY, SCHEMA_VERSION]]).catch(ignoreError);
    } else if (schemaVersion !== SCHEMA_VERSION) {
      throw new Error(
        `The stored schemaVersion is ${JSON.stringify(schemaVersion)}; this build reads ${SCHEMA_VERSION}.`,
      );
    }

    return { values, corruptValues };
  }

  /** Moves each value to a quarantine key, where its text is kept and no longer used. */
  async quarantineValues(corruptValues: StorageSnapshot['corruptValues']): Promise<void> {
    const pairs = [...corruptValues].map(([key, text]) => [QUARANTINE_PREFIX + key, text] as const);
    await this.writeValues(pairs);
    for (const [key] of pairs) this.quarantineKeys.add(key);
    await this.removeValues([...corruptValues.keys()]);
  }

  /** Erases each quarantined value whose id, the last segment of its key, satisfies `isDeleted`. */
  async removeQuarantinedValues(isDeleted: (id: string) => boolean): Promise<void> {
    const keys = [...this.quarantineKeys].filter((key) =>
      isDeleted(key.slice(key.lastIndexOf(':') + 1)),
    );
    await this.removeValues(keys);
    for (const key of keys) this.quarantineKeys.delete(key);
  }

  async writeValues(pairs: readonly (readonly [string, unknown])[]): Promise<void> {
    if (this.isClosed) throw new Error('UserStorage is closed.');
    if (pairs.length === 0) return;
    await this.storage.multiSet(
      pairs.map(([key, value]) => [this.prefix + key, JSON.stringify(value)]),
    );
  }

  async removeValues(keys: readonly string[]): Promise<void> {
    if (this.isClosed) throw new Error('UserStorage is closed.');
    if (keys.length === 0) return;
    await this.storage.multiRemove(keys.map((key) => this.prefix + key));
  }

  /** Finishes queued writes and refuses later ones, so nothing reappears after sign-out. */
  close(): Promise<void> {
    return this.enqueueWrite(() => {
      this.isClosed = true;
      return Promise.resolve();
    });
  }

  private async readPairs(): ReturnType<KeyValueStorage['multiGet']> {
    const keys = await listKeys(this.storage, this.prefix);
    const pairs = [];
    for (let start = 0; start < keys.length; start += READ_BATCH_KEY_COUNT) {
      pairs.push(...(await this.storage.multiGet(keys.slice(start, start + READ_BATCH_KEY_COUNT))));
    }
    return pairs;
  }
}

function parseJson(json: string | null): unknown {
  try {
    return JSON.parse(json ?? '');
  } catch {
    return undefined;
  }
}
