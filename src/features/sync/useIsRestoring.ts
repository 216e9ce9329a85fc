import { useIsOnline } from '@/hooks/useIsOnline';

import { useSyncStatus } from './UserDataContext';

/** Whether this phone's first download is under way, so an empty store may not be an empty account. */
export function useIsRestoring(): boolean {
  const isOnline = useIsOnline();
  const isDownloading = useSyncStatus(
    (status) => status.restoreProgress < 1 && status.failureCount === 0,
  );
  return isOnline && isDownloading;
}
