import { useEffect } from 'react';

import { useRecords, useUserData } from '@/features/sync/UserDataContext';
import { ignoreError } from '@/utils/ignoreError';

import { isOrphanItem } from './buriedItems';

/** Deletes each item whose entry was deleted on any device, since its label can quote the entry. */
export function useOrphanItemCleanup(): void {
  const { records } = useUserData();
  const items = useRecords('buriedItem');
  const deletions = useRecords('deletion');

  useEffect(() => {
    const orphan = [...items.values()].find((item) => isOrphanItem(item, deletions));
    // A deletion runs this effect again. After a failed write the item stays hidden until the retry.
    if (orphan) records.deleteRecord(orphan.data.id).catch(ignoreError);
  }, [deletions, items, records]);
}
