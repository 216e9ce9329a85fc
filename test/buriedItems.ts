import { randomUUID } from 'node:crypto';

import type { RecordData } from '@/features/sync/records';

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
