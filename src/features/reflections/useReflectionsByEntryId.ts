import type { RecordData } from '@/features/sync/records';
import { useRecords } from '@/features/sync/UserDataContext';

import { indexReflections } from './indexReflections';

export function useReflectionsByEntryId(): ReadonlyMap<string, RecordData<'reflection'>> {
  return indexReflections(useRecords('reflection').values());
}
