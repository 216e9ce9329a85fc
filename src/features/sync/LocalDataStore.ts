import { createStore } from 'zustand';

import type { UserStorage } from './UserStorage';

const KEY_PATTERN = /^local:([^:]+):(.+)$/;

/** A named set of values by id. `emptyItems` carries the value type. */
export interface Collection<Value> {
  name: string;
  emptyItems: ReadonlyMap<string, Value>;
}

/** `name` is part of the storage key: it must be unique, contain no colon, and never change. */
export function defineCollection<Value>(name: string): Collection<Value> {
  return { name, emptyItems: new Map() };
}

/** Data that never leaves this phone, such as drafts and preferences. */
export class LocalDataStore {
  readonly state = createStore<Record<string, ReadonlyMap<string, unknown>>>(() => ({}));

  constructor(
    private readonly storage: UserStorage,
    storedValues: ReadonlyMap<string, unknown>,
  ) {
    const collections: Record<string, Map<string, unknown>> = {};
    for (const [key, value] of storedValues) {
      const [, name, id] = KEY_PATTERN.exec(key) ?? [];
      if (name && id) (collections[name] ??= new Map()).set(id, value);
    }
    this.state.setState(collections);
  }

  getItems<Value>({ name, emptyItems }: Collection<Value>): ReadonlyMap<string, Value> {
    // Only `setItem` writes to a collection, and it takes values of the collection's type.
    return (this.state.getState()[name] as ReadonlyMap<string, Value> | undefined) ?? emptyItems;
  }

  setItem<Value>(collection: Collection<Value>, id: string, value: Value): Promise<void> {
    return this.storage.enqueueWrite(() => this.writeItem(collection, id, value));
  }

  /**
   * Merges the fields that `getChanges` derives from the item's latest value. Nothing is written
   * when the item is gone or `getChanges` returns `null`.
   */
  updateItem<Value extends object>(
    collection: Collection<Value>,
    id: string,
    getChanges: (value: Value) => Partial<Value> | null,
  ): Promise<void> {
    return this.storage.enqueueWrite(async () => {
      const value = this.getItems(collection).get(id);
      const changes = value && getChanges(value);
      if (changes) await this.writeItem(collection, id, { ...value, ...changes });
    });
  }

  removeItem<Value>(collection: Collection<Value>, id: string): Promise<void> {
    return this.storage.enqueueWrite(async () => {
      const items = new Map(this.getItems(collection));
      if (!items.delete(id)) return;
      await this.storage.removeValues([`local:${collection.name}:${id}`]);
      this.state.setState({ [collection.name]: items });
    });
  }

  private async writeItem<Value>(
    collection: Collection<Value>,
    id: string,
    value: Value,
  ): Promise<void> {
    await this.storage.writeValues([[`local:${collection.name}:${id}`, value]]);
    this.state.setState({ [collection.name]: new Map(this.getItems(collection)).set(id, value) });
  }
}
