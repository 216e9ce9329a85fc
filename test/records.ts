import { randomUUID } from 'node:crypto';

import type { RecordContent, RecordData } from '@/features/sync/records';

import type { ApiStandIn } from './api';

export function buildEntry(fields: Partial<RecordData<'entry'>> = {}) {
  const { localDate = '2027-01-08', createdAt = `${localDate}T08:00:00Z` } = fields;
  const data: RecordData<'entry'> = {
    id: randomUUID(),
    text: 'The flat is quiet.',
    tags: [],
    transcript: null,
    riskFlag: false,
    localDate,
    createdAt,
    updatedAt: createdAt,
    ...fields,
  };
  return { type: 'entry', data } as const;
}

export function buildCheckIn(fields: Partial<RecordData<'checkIn'>> = {}) {
  const { localDate = '2027-01-08' } = fields;
  const data: RecordData<'checkIn'> = {
    id: randomUUID(),
    mood: 3,
    tags: ['sadness'],
    note: null,
    localDate,
    createdAt: `${localDate}T08:00:00Z`,
    ...fields,
  };
  return { type: 'checkIn', data } as const;
}

export type SeedRecord = Exclude<RecordContent, { type: 'deletion' }>;

/** Writes a record to the API stand-in as another phone would, over its latest revision. */
export function writeFromOtherDevice(api: ApiStandIn, { type, data }: SeedRecord) {
  const syncFields = { baseRevision: Infinity, deviceId: randomUUID(), editVersion: 1 };
  api.records.putRecord(type, data.id, { ...data, ...syncFields });
}

export function buildBuriedItem(fields: Partial<RecordData<'buriedItem'>> = {}) {
  const data: RecordData<'buriedItem'> = {
    id: randomUUID(),
    label: 'the last voicemail',
    entryId: null,
    photoMediaId: null,
    localDate: '2027-01-08',
    buriedAt: '2027-01-08T08:00:00Z',
    ...fields,
  };
  return { type: 'buriedItem', data } as const;
}

/** `record` as the store holds it after a sync. */
export function toLocalRecord<Content extends SeedRecord>(record: Content) {
  return { ...record, syncState: 'synced', revision: 1, editVersion: 0 } as const;
}
