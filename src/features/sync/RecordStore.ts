import { createStore, type StoreApi } from 'zustand';

import type { RecordType } from '@/services/api';
import type { Clock } from '@/services/clock';
import { ignoreError } from '@/utils/ignoreError';

import {
  getParentId,
  type LocalRecord,
  type RecordContent,
  type RecordData,
  STORED_TYPES,
  type StoredType,
  toDeletionMarker,
  toPendingRecord,
} from './records';
import type { UserStorage } from './UserStorage';

const KEY_PREFIX = 'record:';

export type RecordsByType = { [Type in StoredType]: ReadonlyMap<string, LocalRecord<Type>> };

/** Refuses a value under a record's key that the store could not index. */
export function isValidStoredValue(key: string, value: unknown): boolean {
  if (!key.startsWith(KEY_PREFIX)) return true;
  // The cast only names the fields that are checked below.
  const record = value as Partial<LocalRecord> | null;
  return (
    STORED_TYPES.some((type) => type === record?.type) &&
    key === KEY_PREFIX + String(record?.data?.id)
  );
}

/** Adds `records` and drops `removedRecords`. The maps of unchanged types keep their identity. */
function indexRecords(
  current: RecordsByType,
  records: readonly LocalRecord[],
  removedRecords: readonly LocalRecord[] = [],
): RecordsByType {
  const changedMaps = new Map<StoredType, Map<string, LocalRecord>>();
  function getMutableMap(type: StoredType): Map<string, LocalRecord> {
    const map = changedMaps.get(type) ?? new Map<string, LocalRecord>(current[type]);
    changedMaps.set(type, map);
    return map;
  }

  for (const record of records) {
    getMutableMap(record.type).set(record.data.id, record);
    if (record.type === 'deletion') getMutableMap(record.data.recordType).delete(record.data.id);
  }
  for (const record of removedRecords) getMutableMap(record.type).delete(record.data.id);
  return { ...current, ...Object.fromEntries(changedMaps) };
}

function listAllRecords(state: RecordsByType): LocalRecord[] {
  return STORED_TYPES.flatMap((type): LocalRecord[] => [...state[type].values()]);
}

// `Object.fromEntries` widens the keys to `string`.
const EMPTY_RECORDS = Object.fromEntries<unknown>(
  STORED_TYPES.map((type) => [type, new Map()]),
) as RecordsByType;

/**
 * The user's synced records, one storage key each. A write reaches storage before it reaches
 * `state`, so a screen never shows a record that a restart would lose.
 */
export class RecordStore {
  readonly state: StoreApi<RecordsByType>;

  constructor(
    private readonly storage: UserStorage,
    storedValues: ReadonlyMap<string, unknown>,
    private readonly clock: Clock,
    private readonly onLocalEdit: () => void,
  ) {
    // `isValidStoredValue` has checked each of these values.
    const records = [...storedValues]
      .filter(([key]) => key.startsWith(KEY_PREFIX))
      .map(([, value]) => value as LocalRecord);
    this.state = createStore(() => EMPTY_RECORDS);
    void this.publishRecords(records);
  }

  getRecord<Type extends StoredType>(type: Type, id: string): LocalRecord<Type> | undefined {
    return this.state.getState()[type].get(id);
  }

  listRecords<Type extends StoredType>(type: Type): LocalRecord<Type>[] {
    return [...this.state.getState()[type].values()];
  }

  /** The record or deletion marker with `id`, whatever its type. */
  findRecord(id: string): LocalRecord | undefined {
    return STORED_TYPES.map((type) => this.getRecord(type, id)).find(Boolean);
  }

  /** Creates or replaces a record. */
  saveRecord(content: RecordContent): Promise<void> {
    return this.editRecord(content.data.id, (previous) => {
      if (previous?.type === 'deletion') {
        throw new Error(`Record ${content.data.id} is deleted; save its content under a new id.`);
      }
      return toPendingRecord(content, previous);
    });
  }

  /**
   * Merges the fields that `getChanges` derives from the record's latest version. Nothing is
   * written when the record is gone or `getChanges` returns `null`.
   */
  updateRecord<Type extends RecordType>(
    type: Type,
    id: string,
    getChanges: (data: RecordData<Type>) => Partial<RecordData<Type>> | null,
  ): Promise<void> {
    return this.editRecord(id, (previous) => {
      const data = this.getRecord(type, id)?.data;
      const changes = data && getChanges(data);
      if (!changes) return null;
      // TypeScript cannot match a generic `type` and `data` pair to one member of the union.
      const content = { type, data: { ...data, ...changes } } as unknown as RecordContent;
      return toPendingRecord(content, previous);
    });
  }

  /** Overwrites the record with a deletion marker, which keeps only its `localDate`. */
  deleteRecord(id: string): Promise<void> {
    return this.editRecord(id, (previous) => {
      if (!previous || previous.type === 'deletion') return null;
      return toDeletionMarker(previous, this.clock.getNow());
    });
  }

  /** Stores the records that `buildRecords` returns. No other write runs between the two steps. */
  writeRecords(buildRecords: () => readonly LocalRecord[]): Promise<void> {
    return this.storage.enqueueWrite(async () => {
      const records = buildRecords();
      if (records.length === 0) return;
      await this.storage.writeValues(
        records.map((record) => [KEY_PREFIX + record.data.id, record]),
      );
      await this.publishRecords(records);
    });
  }

  /** Like `writeRecords`, for edits by the user: it also requests a sync. */
  async editRecords(buildRecords: () => readonly LocalRecord[]): Promise<void> {
    await this.writeRecords(buildRecords);
    this.onLocalEdit();
  }

  /**
   * Adds stored `records` to `state`, and removes the children and quarantined values of deleted
   * records. As on the server, a child leaves no marker of its own.
   */
  private async publishRecords(records: readonly LocalRecord[]): Promise<void> {
    const state = indexRecords(this.state.getState(), records);
    const hasDeletion = records.some((record) => record.type === 'deletion');
    const orphans = (hasDeletion ? listAllRecords(state) : records).filter((record) => {
      const parentId = getParentId(record);
      return parentId !== null && state.deletion.has(parentId);
    });
    this.state.setState(indexRecords(state, [], orphans));
    const orphanIds = orphans.map((record) => record.data.id);
    // The deletion marker is stored, so the next launch repeats a removal that fails.
    await this.storage
      .removeQuarantinedValues((id) => state.deletion.has(id) || orphanIds.includes(id))
      .then(() => this.storage.removeValues(orphanIds.map((id) => KEY_PREFIX + id)))
      .catch(ignoreError);
  }

  private editRecord(
    id: string,
    buildRecord: (previous: LocalRecord | undefined) => LocalRecord | null,
  ): Promise<void> {
    return this.editRecords(() => {
      const record = buildRecord(this.findRecord(id));
      return record ? [record] : [];
    });
  }
}
