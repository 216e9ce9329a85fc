import { useRecords } from '@/features/sync/UserDataContext';
import { sortNewestFirst } from '@/utils/dates';

import { type BuriedItemRecord, isOrphanItem } from './buriedItems';

/** The buried items, newest first. */
export function useBuriedItems(): BuriedItemRecord[] {
  const items = useRecords('buriedItem');
  const deletions = useRecords('deletion');
  return sortNewestFirst(items.values(), ({ data }) => data.buriedAt).filter(
    (item) => !isOrphanItem(item, deletions),
  );
}

export function useBuriedEntryIds(): ReadonlySet<string> {
  const items = useRecords('buriedItem');
  return new Set([...items.values()].flatMap(({ data }) => data.entryId ?? []));
}
