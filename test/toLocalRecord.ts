import type { SeedRecord } from './records';

/** `record` as the store holds it after a sync. */
export function toLocalRecord<Record extends SeedRecord>(record: Record) {
  return { ...record, syncState: 'synced', revision: 1, editVersion: 0 } as const;
}
